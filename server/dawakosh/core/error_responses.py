"""The common error body: its schema, its OpenAPI declaration and its response."""

from typing import Any

from fastapi.responses import JSONResponse

from dawakosh.core.errors import ApiError, UnauthorizedError
from dawakosh.core.schemas import OutputModel


class ErrorOutput(OutputModel):
    code: str
    message: str
    fields: dict[str, str] | None = None
    retry_after: int | None = None


def declare_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument of a route or router."""
    return {status_code: {"model": ErrorOutput} for status_code in status_codes}


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorOutput(
        code=error.code,
        message=error.message,
        fields=error.fields,
        retry_after=error.retry_after_seconds,
    )
    response = JSONResponse(body.model_dump(by_alias=True, exclude_none=True), error.status)
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    if isinstance(error, UnauthorizedError):
        response.headers["WWW-Authenticate"] = "Bearer"
    return response
