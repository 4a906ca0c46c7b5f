"""Reads and writes a user's records. Record lists are returned as JSON text, ready to send."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kadran.auth.models import User
from kadran.auth.sessions import AuthenticatedUser, InvalidSessionError
from kadran.sync.limits import MAX_PAGE_BYTES
from kadran.sync.notifications import publish_change
from kadran.sync.queries import SELECT_PAGE, SELECT_SUPERSEDING, UPSERT_RECORDS
from kadran.sync.schemas import RejectedRecord
from kadran.sync.validation import ValidRecord

LOCK_USER = (
    select(User.revision, User.storage_bytes)
    .where(User.id == bindparam("user_id"))
    .with_for_update(key_share=True)
)


@dataclass
class PushResult:
    has_changes: bool = False
    superseded_json: str = "[]"
    rejected: list[RejectedRecord] = field(default_factory=list)


async def read_page(
    session: AsyncSession, user: AuthenticatedUser, since_revision: int, limit: int
) -> tuple[str, int]:
    """Return the next records after `since_revision`, and the revision to continue from."""
    if since_revision == user.revision:
        return "[]", user.revision
    parameters = {
        "user_id": user.id,
        "since_revision": since_revision,
        "until_revision": user.revision,
        "limit": limit,
        "max_bytes": MAX_PAGE_BYTES,
    }
    records_json, last_revision = (await session.execute(SELECT_PAGE, parameters)).one()
    return records_json, last_revision or user.revision


async def store_records(
    session: AsyncSession, user_id: UUID, records: list[ValidRecord], quota_bytes: int
) -> PushResult:
    """Merge `records`. If they exceed the quota, only their tombstones are stored, which free space."""
    if result := await merge_within_quota(session, user_id, records, quota_bytes):
        return result
    tombstones = [record for record in records if record.deleted]
    result = await merge_within_quota(session, user_id, tombstones, quota_bytes)
    rejected = [
        RejectedRecord(collection=record.collection, id=record.id, code="quota_exceeded")
        for record in records
        if result is None or not record.deleted
    ]
    result = result or PushResult()
    result.rejected = rejected
    return result


async def merge_within_quota(
    session: AsyncSession, user_id: UUID, records: list[ValidRecord], quota_bytes: int
) -> PushResult | None:
    """Commit the last-write-wins merge, or roll it back and return None if it grows past the quota."""
    # The row lock lasts until the commit, so revisions become visible in order and a pull cannot skip one.
    user = (await session.execute(LOCK_USER, {"user_id": user_id})).one_or_none()
    if user is None:
        raise InvalidSessionError
    parameters = {
        "user_id": user_id,
        "base_revision": user.revision,
        "records": (b"[%b]" % b",".join(record.normalized_json for record in records)).decode(),
        "sizes": [len(record.normalized_json) for record in records],
        "max_bytes": MAX_PAGE_BYTES,
    }
    written_count, revision, added_bytes = (await session.execute(UPSERT_RECORDS, parameters)).one()
    storage_bytes = user.storage_bytes + added_bytes
    if added_bytes > 0 and storage_bytes > quota_bytes:
        await session.rollback()
        return None
    result = PushResult(has_changes=written_count > 0)
    if written_count < len(records):
        result.superseded_json = (await session.scalars(SELECT_SUPERSEDING, parameters)).one()
    if result.has_changes:
        await session.execute(
            update(User).where(User.id == user_id).values(revision=revision, storage_bytes=storage_bytes)
        )
        await publish_change(session, user_id)
    await session.commit()
    return result
