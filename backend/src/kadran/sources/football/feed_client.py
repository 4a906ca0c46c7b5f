"""Downloads and parses one feed."""

import asyncio
from codecs import BOM_UTF8
from datetime import timedelta
from zoneinfo import ZoneInfo

import httpx
from pydantic import ValidationError

from kadran.sources.football.fixtures import Fixture, clear_placeholder_kickoffs
from kadran.sources.football.football_json import parse_football_json
from kadran.sources.football.football_txt import parse_football_txt
from kadran.sources.football.openligadb import parse_openligadb
from kadran.sources.settings import FeedFormat

DOWNLOAD_TIMEOUT_SEC = 20
MAX_BODY_BYTES = 10_000_000
MAX_RETRY_AFTER_SEC = 24 * 3600

PARSERS = {
    "openligadb": parse_openligadb,
    "football_json": parse_football_json,
    "football_txt": parse_football_txt,
}


class FeedError(Exception):
    """The feed gave no usable matches. The message omits the URL, which may contain a key."""

    def __init__(self, message: str, retry_after: timedelta = timedelta()) -> None:
        super().__init__(message)
        self.retry_after = retry_after


def parse_retry_after(response: httpx.Response) -> timedelta:
    try:
        return timedelta(seconds=min(int(response.headers.get("Retry-After", "0")), MAX_RETRY_AFTER_SEC))
    except (ValueError, OverflowError):
        return timedelta()


async def download_feed(client: httpx.AsyncClient, url: str) -> bytes:
    body = bytearray()
    try:
        async with asyncio.timeout(DOWNLOAD_TIMEOUT_SEC), client.stream("GET", url) as response:
            if not response.is_success:
                raise FeedError(f"HTTP status {response.status_code}", parse_retry_after(response))
            async for chunk in response.aiter_bytes():
                body += chunk
                if len(body) > MAX_BODY_BYTES:
                    raise FeedError(f"the body exceeds {MAX_BODY_BYTES} bytes")
    except (httpx.HTTPError, TimeoutError) as error:
        raise FeedError(f"the request failed with {type(error).__name__}") from error
    return bytes(body)


def parse_feed(body: bytes, feed_format: FeedFormat, time_zone: ZoneInfo) -> list[Fixture]:
    """Return at least one fixture, or raise FeedError."""
    try:
        fixtures = PARSERS[feed_format](body.removeprefix(BOM_UTF8), time_zone)
    except ValidationError as error:
        raise FeedError(f"the body is not in format {feed_format}: {error.errors()[0]['msg']}") from error
    if not fixtures:
        raise FeedError("the body contains no valid match")
    return clear_placeholder_kickoffs(fixtures)
