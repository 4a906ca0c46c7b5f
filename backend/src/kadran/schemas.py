"""Base class of every request and response body, and the wire format of an instant."""

from datetime import UTC, datetime, timedelta
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, PlainSerializer, WithJsonSchema
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    """Uses camelCase on the wire and rejects unknown fields."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, extra="forbid", allow_inf_nan=False
    )


def normalize_instant(instant: datetime) -> datetime:
    """Convert to UTC and truncate to milliseconds."""
    if excess_microseconds := instant.microsecond % 1000:
        instant -= timedelta(microseconds=excess_microseconds)
    try:
        return instant.astimezone(UTC)
    except OverflowError:
        raise ValueError("instant must be within the years 1 to 9999 in UTC") from None


def format_instant(utc_instant: datetime) -> str:
    """Format like JavaScript's `Date.toISOString`, so that the app's instants round-trip unchanged."""
    return utc_instant.isoformat(timespec="milliseconds").replace("+00:00", "Z")


Instant = Annotated[
    AwareDatetime,
    AfterValidator(normalize_instant),
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
