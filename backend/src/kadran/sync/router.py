from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Query, Response
from pydantic_core import to_json

from kadran.auth.sessions import CurrentUser, InvalidSessionError
from kadran.database import DatabaseSession
from kadran.dependencies import AppServices, AppSettings
from kadran.errors import describe_errors
from kadran.schemas import format_instant
from kadran.sync.cursor import InvalidCursorError, format_cursor, parse_cursor
from kadran.sync.limits import MAX_PAGE_RECORD_COUNT
from kadran.sync.schemas import PullResponse, PushRequest, PushResponse
from kadran.sync.service import read_page, store_records
from kadran.sync.validation import validate_batch

router = APIRouter(prefix="/sync", tags=["sync"], responses=describe_errors(InvalidSessionError))


def build_response(records_key: str, records_json: str, fields: dict[str, object]) -> Response:
    """Build a JSON object from `fields`, `serverTime` and a record list that PostgreSQL has serialized."""
    fields_json = to_json({**fields, "serverTime": format_instant(datetime.now(UTC))}, by_alias=True)
    body = b'{"%b":%b,%b' % (records_key.encode(), records_json.encode(), fields_json.removeprefix(b"{"))
    return Response(body, media_type="application/json", headers={"Cache-Control": "no-store"})


@router.get("", response_model=PullResponse, responses=describe_errors(InvalidCursorError))
async def pull_records(
    user: CurrentUser,
    session: DatabaseSession,
    since: Annotated[str, Query(description="The cursor of the previous pull; empty for all records.")] = "",
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_RECORD_COUNT)] = MAX_PAGE_RECORD_COUNT,
) -> Response:
    """Return the records that changed after `since`."""
    records_json, revision = await read_page(session, user, parse_cursor(user, since), limit)
    fields = {"cursor": format_cursor(user, revision), "hasMore": revision < user.revision}
    return build_response("records", records_json, fields)


@router.post("", response_model=PushResponse)
async def push_records(
    body: PushRequest,
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
    services: AppServices,
    background_tasks: BackgroundTasks,
) -> Response:
    """Merge records by last write wins on `(updatedAt, deviceId)`. Repeating a push changes nothing."""
    records, rejected = validate_batch(body.records, datetime.now(UTC))
    result = await store_records(session, user.id, records, settings.storage_quota_bytes)
    if result.has_changes and services.push_gateway:
        background_tasks.add_task(services.push_gateway.send_message, user.id, {"type": "sync"})
    return build_response("superseded", result.superseded_json, {"rejected": rejected + result.rejected})
