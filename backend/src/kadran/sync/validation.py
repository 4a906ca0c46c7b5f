"""Validates and normalizes the records of a push, each on its own."""

from collections.abc import Iterable
from datetime import datetime
from typing import NamedTuple

from pydantic import TypeAdapter
from pydantic_core import to_json

from kadran.records.collections import SyncRecord
from kadran.sync.limits import MAX_CLOCK_SKEW, MAX_RECORD_BYTES
from kadran.sync.schemas import RejectedRecord, RejectionCode

record_adapter: TypeAdapter[SyncRecord] = TypeAdapter(SyncRecord)


class ValidRecord(NamedTuple):
    collection: str
    id: str
    version: tuple[datetime, str]
    deleted: bool
    normalized_json: bytes


def validate_batch(
    raw_records: Iterable[object], now: datetime
) -> tuple[list[ValidRecord], list[RejectedRecord]]:
    """Return the newest valid version of each record, and the rejections."""
    record_by_key: dict[tuple[str, str], ValidRecord] = {}
    rejected = []
    max_updated_at = now + MAX_CLOCK_SKEW
    for raw_record in raw_records:
        result = validate_record(raw_record, max_updated_at)
        if isinstance(result, str):
            collection, record_id = get_text(raw_record, "collection"), get_text(raw_record, "id")
            rejected.append(RejectedRecord(collection=collection, id=record_id, code=result))
            continue
        key = (result.collection, result.id)
        if key not in record_by_key or result.version > record_by_key[key].version:
            record_by_key[key] = result
    return list(record_by_key.values()), rejected


def validate_record(raw_record: object, max_updated_at: datetime) -> ValidRecord | RejectionCode:
    try:
        # Strict validation reads dates from strings only in JSON mode. Encoding fails on a lone surrogate.
        raw_json = to_json(raw_record)
        if len(raw_json) > MAX_RECORD_BYTES:
            return "record_too_large"
        record = record_adapter.validate_json(raw_json, strict=True, by_name=False)
    except ValueError:
        return "invalid_record"
    if record.deleted:
        record.data = None
    elif record.data is None:
        return "invalid_record"
    if record.updated_at > max_updated_at:
        return "future_timestamp"
    normalized_json = to_json(record, by_alias=True)
    if contains_nul(normalized_json):
        return "invalid_record"
    version = (record.updated_at, record.device_id)
    return ValidRecord(record.collection, record.id, version, record.deleted, normalized_json)


def contains_nul(json_bytes: bytes) -> bool:
    """PostgreSQL cannot store U+0000. An escaped backslash before `u0000` is ordinary text."""
    return rb"\u0000" in json_bytes.replace(rb"\\", b"")


def get_text(raw_record: object, field_name: str) -> str:
    """Return a field of an invalid record in encodable form; empty unless it is a string."""
    value = raw_record.get(field_name) if isinstance(raw_record, dict) else None
    return value.encode(errors="replace").decode() if isinstance(value, str) else ""
