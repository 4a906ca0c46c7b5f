"""Configuration of the football feeds, read from environment variables. No feed is set by default."""

from typing import Literal

from pydantic import BaseModel, ConfigDict, Field, HttpUrl, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from kadran.sources.football.catalog import get_leagues

FeedFormat = Literal["openligadb", "football_json", "football_txt"]


def expand_url(url_template: str, season_year: int) -> str:
    """Replace `{year}` with 2026 and `{season}` with 2026-27, for `season_year` 2026."""
    season = f"{season_year}-{(season_year + 1) % 100:02}"
    return url_template.replace("{year}", str(season_year)).replace("{season}", season)


class FeedSettings(BaseModel):
    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True)

    format: FeedFormat
    url: str
    attribution: str | None = None

    @property
    def is_live(self) -> bool:
        return self.format == "openligadb"

    @field_validator("url")
    @classmethod
    def validate_url(cls, url: str) -> str:
        expanded_url = expand_url(url, season_year=2000)
        if "{" in expanded_url:
            raise ValueError("url supports only the placeholders {year} and {season}")
        HttpUrl(expanded_url)
        return url


class SourceSettings(BaseSettings):
    model_config = SettingsConfigDict(env_nested_delimiter="__")

    football_feeds: dict[str, FeedSettings] = {}
    football_user_agent: str = Field(default="Kadran/1.0", pattern=r"^[!-~]([ -~]*[!-~])?$")

    @field_validator("football_feeds")
    @classmethod
    def validate_league_ids(cls, feeds: dict[str, FeedSettings]) -> dict[str, FeedSettings]:
        if unknown_ids := sorted(feeds.keys() - get_leagues().keys()):
            raise ValueError(f"unknown league ids {unknown_ids}; expected any of {list(get_leagues())}")
        return feeds
