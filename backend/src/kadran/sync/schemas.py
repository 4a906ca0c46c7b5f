from typing import Literal

from pydantic import Field, SkipValidation

from kadran.records.collections import SyncRecord
from kadran.schemas import Instant, Schema
from kadran.sync.limits import MAX_PUSH_RECORD_COUNT

RejectionCode = Literal["invalid_record", "record_too_large", "future_timestamp", "quota_exceeded"]


class PullResponse(Schema):
    records: list[SyncRecord]
    cursor: str
    has_more: bool
    server_time: Instant


class PushRequest(Schema):
    # `validate_batch` checks the records one by one, so that an invalid one is rejected alone.
    records: list[SkipValidation[SyncRecord]] = Field(max_length=MAX_PUSH_RECORD_COUNT)


class RejectedRecord(Schema):
    collection: str
    id: str
    code: RejectionCode


class PushResponse(Schema):
    superseded: list[SyncRecord] = Field(description="The stored versions that beat pushed records.")
    rejected: list[RejectedRecord]
    server_time: Instant
