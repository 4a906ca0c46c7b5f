"""Errors that reach the client as `{code, detail}`."""

from typing import ClassVar

from fastapi import Request
from fastapi.responses import JSONResponse

from kadran.schemas import Schema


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


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, detail=error.detail)
    return JSONResponse(body.model_dump(), status_code=error.status_code, headers=error.headers)
