"""The application with development fakes handed in."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import PostgresDsn

from kadran.app import create_app
from kadran.settings import Settings


def create_dev_app(database_url: str) -> FastAPI:
    app = create_app(Settings(database_url=PostgresDsn(database_url)))
    # The browser preview is served from another origin; phones send no Origin header.
    app.add_middleware(CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])
    return app
