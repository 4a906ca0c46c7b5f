from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from kadran.database import DatabaseSession
from kadran.errors import ApiError, ErrorResponse
from kadran.schemas import Schema

router = APIRouter(prefix="/health", tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"


@router.get("/live")
async def get_liveness() -> HealthResponse:
    """Report that the process is serving requests."""
    return HealthResponse(status="ok")


@router.get("/ready", responses={503: {"model": ErrorResponse}})
async def get_readiness(session: DatabaseSession) -> HealthResponse:
    """Report whether the database answers a query."""
    try:
        await session.execute(select(1))
    except SQLAlchemyError as error:
        raise DatabaseUnavailableError("The database at DATABASE_URL did not answer.") from error
    return HealthResponse(status="ok")
