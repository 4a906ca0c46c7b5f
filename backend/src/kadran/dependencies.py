"""Route parameters for what `create_app` received."""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from kadran.services import Services
from kadran.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


AppSettings = Annotated[Settings, Depends(get_settings)]
AppServices = Annotated[Services, Depends(get_services)]
