"""Assembles the FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from kadran.database import create_database_engine
from kadran.errors import ApiError, handle_api_error
from kadran.health.router import router as health_router
from kadran.settings import Settings
from kadran.sources.router import router as sources_router


def create_api() -> FastAPI:
    """Create the routes and error handlers, which need no configuration."""
    api = FastAPI(
        title="Kadran API",
        version="1.0.0",
        lifespan=lifespan,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
    )
    api.exception_handler(ApiError)(handle_api_error)
    api.include_router(health_router)
    api.include_router(sources_router)
    return api


def create_app(settings: Settings) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    app.state.engine = create_database_engine(settings.database_url)
    return app


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.engine.dispose()
