from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from kadran.database import DatabaseSession
from kadran.errors import DatabaseUnavailableError, describe_errors
from kadran.schemas import Schema

router = APIRouter(prefix="/health", tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/live")
async def get_liveness() -> HealthResponse:
    """Report that the process is serving requests."""
    return HealthResponse(status="ok")


@router.get("/ready", responses=describe_errors(DatabaseUnavailableError))
async def get_readiness(session: DatabaseSession) -> HealthResponse:
    """Report whether the database answers a query."""
    await session.execute(select(1))
    return HealthResponse(status="ok")
