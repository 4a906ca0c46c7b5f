from pydantic import Field

from kadran.records.fields import ActivityLog


class ReadingLog(ActivityLog):
    book_title: str = Field(max_length=120)
    start_page: int = Field(ge=0, le=100_000)
    end_page: int = Field(ge=0, le=100_000)
