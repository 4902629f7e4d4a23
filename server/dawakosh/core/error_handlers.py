"""Central translation of exceptions into the common error body."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import ForeignKeyViolation
from pydantic_core import ErrorDetails
from sqlalchemy.exc import DataError, IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from dawakosh.core.error_responses import build_error_response
from dawakosh.core.errors import (
    ApiError,
    BadRequestError,
    ConflictError,
    InvalidInputError,
    ServiceUnavailableError,
)
from dawakosh.core.request_guards import build_body_limit_response

logger = logging.getLogger(__name__)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(DataError)(handle_data_error)
    app.exception_handler(IntegrityError)(handle_integrity_error)
    app.exception_handler(OperationalError)(handle_database_outage)
    app.exception_handler(PoolTimeoutError)(handle_database_outage)
    app.exception_handler(Exception)(handle_unexpected_error)


async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
    return build_error_response(error)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    fields = {_get_field_path(details): get_field_message(details) for details in error.errors()}
    first_field, first_message = next(iter(fields.items()))
    refusal = InvalidInputError(first_message, field=first_field)
    refusal.fields = fields
    return build_error_response(refusal)


async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
    if error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        return build_body_limit_response(request.scope)
    body = {"code": f"http_{error.status_code}", "message": error.detail}
    return JSONResponse(body, error.status_code, error.headers)


async def handle_data_error(request: Request, error: DataError) -> JSONResponse:
    """Refuse a value that its column type cannot hold, such as a number in a forged cursor."""
    return build_error_response(BadRequestError("A value in this request is out of range."))


async def handle_integrity_error(request: Request, error: IntegrityError) -> JSONResponse:
    """Refuse a write whose parent row a concurrent request has deleted."""
    if not isinstance(error.orig, ForeignKeyViolation):
        raise error
    return build_error_response(ConflictError("This was just removed. Refresh and try again."))


async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
    logger.error("Database unavailable: %s", error)
    return build_error_response(ServiceUnavailableError())


async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    """Starlette raises `error` again after this response, so the ASGI server logs it."""
    body = {"code": "internal_error", "message": "Something went wrong. Please try again."}
    return JSONResponse(body, HTTPStatus.INTERNAL_SERVER_ERROR)


def _get_field_path(details: ErrorDetails) -> str:
    source, *path = details["loc"]
    if not path or details["type"] == "json_invalid":
        return str(source)
    return ".".join(map(str, path))


def get_field_message(details: ErrorDetails) -> str:
    match details["type"]:
        case "value_error":
            return str(details["ctx"]["error"])
        case "string_too_short" if details["ctx"]["min_length"] == 1:
            return "This cannot be empty"
        case "string_too_short":
            return f"Use at least {details['ctx']['min_length']} characters"
        case "string_too_long":
            return f"Use at most {details['ctx']['max_length']} characters"
        case "string_pattern_mismatch":
            return "This is not in the right format"
        case _:
            return details["msg"]
