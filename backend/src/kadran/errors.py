"""Errors that reach the client as `{code, detail}`."""

import logging
from typing import Any, ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc

from kadran.schemas import Schema

logger = logging.getLogger(__name__)


class ErrorResponse(Schema):
    code: str
    detail: str


class ApiError(Exception):
    """Subclasses set `status_code` and `code`; the app translates `code` for the user."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, detail: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(detail)
        self.detail = detail
        self.headers = headers


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument that lists a route's error codes in the OpenAPI document."""
    codes_by_status: dict[int, list[str]] = {}
    for error_type in error_types:
        codes_by_status.setdefault(error_type.status_code, []).append(error_type.code)
    return {
        status_code: {"model": ErrorResponse, "description": ", ".join(codes)}
        for status_code, codes in codes_by_status.items()
    }


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, detail=error.detail)
    return JSONResponse(body.model_dump(), status_code=error.status_code, headers=error.headers)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    """Name the first invalid field. FastAPI's handler echoes the input, which may not be encodable."""
    first_error = error.errors()[0]
    detail = f"{'.'.join(map(str, first_error['loc']))}: {first_error['msg']}"
    return await handle_api_error(request, InvalidRequestError(detail.encode(errors="replace").decode()))


async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
    logger.error("Database unavailable: %s", str(error).partition("\n")[0])
    return await handle_api_error(request, DatabaseUnavailableError("The database did not answer."))


def add_error_handlers(api: FastAPI) -> None:
    api.exception_handler(ApiError)(handle_api_error)
    api.exception_handler(RequestValidationError)(handle_validation_error)
    api.exception_handler(exc.OperationalError)(handle_database_outage)
    api.exception_handler(exc.TimeoutError)(handle_database_outage)
