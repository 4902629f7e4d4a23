"""Refusals that services raise. The app shows `message`, so it is in the user's words."""

import math
from datetime import timedelta
from http import HTTPStatus


class ApiError(Exception):
    status: HTTPStatus
    code: str
    fields: dict[str, str] | None = None
    retry_after_seconds: int | None = None

    def __init__(self, message: str, *, code: str | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.code


class BadRequestError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "bad_request"


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"

    def __init__(self) -> None:
        super().__init__("Please sign in again.")


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "forbidden"


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "conflict"


class PayloadTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payload_too_large"


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_input"

    def __init__(self, message: str, *, field: str) -> None:
        """`field` is the input's dotted camelCase path, such as `firm.cityId`."""
        super().__init__(message)
        self.fields = {field: message}


class TooManyRequestsError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"

    def __init__(self, message: str, *, retry_after: timedelta, code: str | None = None) -> None:
        super().__init__(message, code=code)
        self.retry_after_seconds = math.ceil(retry_after.total_seconds())


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "unavailable"

    def __init__(self) -> None:
        super().__init__("Dawakosh is not available right now. Try again in a minute.")
