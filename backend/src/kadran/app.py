"""Assembles the FastAPI application."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from kadran.auth.account_router import router as account_router
from kadran.auth.cleanup import CLEANUP_JOB
from kadran.auth.router import router as auth_router
from kadran.database import create_database_engine
from kadran.errors import InvalidRequestError, add_error_handlers, describe_errors
from kadran.health.router import router as health_router
from kadran.push.router import router as push_router
from kadran.scheduler import start_scheduler
from kadran.services import Services
from kadran.settings import Settings
from kadran.sources.football.refresh import create_source_jobs
from kadran.sources.router import router as sources_router
from kadran.sources.settings import SourceSettings
from kadran.sync.limits import MAX_REQUEST_BYTES
from kadran.sync.notifications import ChangeListener
from kadran.sync.router import router as sync_router
from kadran.sync.websocket import router as websocket_router


def create_api() -> FastAPI:
    """Create the routes and error handlers, which need no configuration."""
    api = FastAPI(
        title="Kadran API",
        version="1.0.0",
        lifespan=lifespan,
        responses=describe_errors(InvalidRequestError),
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
    )
    add_error_handlers(api)
    api.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_REQUEST_BYTES)
    api.include_router(sync_router)
    api.include_router(websocket_router)
    api.include_router(auth_router)
    api.include_router(account_router)
    api.include_router(push_router)
    api.include_router(sources_router)
    api.include_router(health_router)
    return api


def create_app(settings: Settings, services: Services, source_settings: SourceSettings) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    app.state.services = services
    app.state.source_settings = source_settings
    app.state.jobs = [CLEANUP_JOB, *create_source_jobs(source_settings)]
    app.state.engine = create_database_engine(settings.database_url)
    app.state.change_listener = ChangeListener(settings.database_url)
    return app


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    # Otherwise each full collection scans all imported modules and schemas, and blocks every request.
    gc.freeze()
    scheduler = start_scheduler(app.state.engine, app.state.jobs)
    async with app.state.change_listener.run_in_background():
        yield
    scheduler.shutdown()
    await app.state.engine.dispose()
