"""Conversion of every exception to a `{code, message}` response."""

from collections.abc import Mapping

import sqlalchemy.exc
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from hoistwise.errors import (
    ApiError,
    InvalidRequestError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)

MAX_REPORTED_VALIDATION_ERRORS = 5
HTTP_ERROR_CODES = {404: "not_found", 405: "method_not_allowed", 413: PayloadTooLargeError.code}

logger = structlog.get_logger()


def create_error_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None
) -> JSONResponse:
    # A validator can quote its input, and a lone surrogate has no UTF-8 encoding.
    encodable_message = message.encode(errors="replace").decode()
    return JSONResponse({"code": code, "message": encodable_message}, status_code, headers)


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return create_error_response(error.status_code, error.code, error.message, error.headers)


async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    code = HTTP_ERROR_CODES.get(error.status_code, "bad_request")
    return create_error_response(error.status_code, code, error.detail, error.headers)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    message = "; ".join(
        f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
        for detail in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
    )
    return await handle_api_error(request, InvalidRequestError(message))


async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
    logger.error("database_unavailable", exc_info=error)
    return await handle_api_error(request, ServiceUnavailableError("The database is unavailable."))


async def handle_unexpected_error(request: Request, _error: Exception) -> JSONResponse:
    # Starlette re-raises the exception after this response, and uvicorn logs it.
    return await handle_api_error(request, ApiError())


def add_exception_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(sqlalchemy.exc.OperationalError)(handle_database_outage)
    app.exception_handler(sqlalchemy.exc.InterfaceError)(handle_database_outage)
    app.exception_handler(sqlalchemy.exc.TimeoutError)(handle_database_outage)
    app.exception_handler(Exception)(handle_unexpected_error)
