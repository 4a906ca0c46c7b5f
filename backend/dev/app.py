"""The application with development fakes handed in."""

import os
from typing import Any

import email_validator
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.fakes import create_fake_services
from dev.feeds.router import create_feeds_router
from dev.feeds.server import DevFeeds
from dev.router import router as dev_router
from kadran.app import create_app
from kadran.services import Services
from kadran.settings import Settings
from kadran.sources.settings import SourceSettings

# The environment overrides these. The limits let test suites sign in many users from one client.
DEV_DEFAULTS: dict[str, Any] = {
    "session_secret": "kadran-development-secret-0123456789",
    "codes_per_address_per_hour": 1000,
    "codes_per_client_per_hour": 1_000_000,
    "sign_ins_per_client_per_hour": 1_000_000,
}

# Accepts addresses in the reserved `.test` domain.
email_validator.TEST_ENVIRONMENT = True


def create_dev_app(
    database_url: str, services: Services | None = None, feeds: DevFeeds | None = None, **overrides: Any
) -> FastAPI:
    defaults = {name: value for name, value in DEV_DEFAULTS.items() if not os.environ.get(name.upper())}
    settings = Settings(**{**defaults, **overrides, "database_url": database_url})
    source_settings = feeds.build_settings() if feeds else SourceSettings()
    app = create_app(settings, services or create_fake_services(), source_settings)
    if feeds:
        app.include_router(create_feeds_router(feeds))
    app.include_router(dev_router)
    # The browser preview is served from another origin; phones send no Origin header.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
