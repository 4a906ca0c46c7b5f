import pytest

from dev.api_client import build_project


@pytest.mark.parametrize(("end_page", "expected_codes"), [(39, ["invalid_record"]), (40, [])])
def test_end_page_must_not_be_less_than_start_page(account, end_page, expected_codes):
    data = {
        "itemId": "read",
        "occurrenceDate": None,
        "startedAt": "2025-03-08T09:00:00.000Z",
        "bookTitle": "",
        "startPage": 40,
        "endPage": end_page,
    }

    reply = account.push_records(build_project("read", collection="readingLog", data=data))

    assert [rejection["code"] for rejection in reply["rejected"]] == expected_codes
