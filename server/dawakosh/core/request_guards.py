"""ASGI middleware for requests that are refused before a route handles them."""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.responses import JSONResponse
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dawakosh.core.error_responses import build_error_response
from dawakosh.core.errors import InvalidInputError, PayloadTooLargeError
from dawakosh.core.schemas import NUL_CHARACTER_MESSAGE
from dawakosh.core.spreadsheets import MEGABYTE

KILOBYTE = 1024
DEFAULT_MAX_BODY_BYTES = 64 * KILOBYTE
# An upload route adds this to its file limit, for the multipart boundaries and part headers.
MULTIPART_OVERHEAD_BYTES = 16 * KILOBYTE


class NulQueryMiddleware:
    """Refuse a query string that contains NUL, which PostgreSQL text cannot hold."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and b"%00" in scope["query_string"]:
            error = InvalidInputError(NUL_CHARACTER_MESSAGE, field="query")
            await build_error_response(error)(scope, receive, send)
        else:
            await self.app(scope, receive, send)


class BodyLimitErrorMiddleware:
    """Replace the plain-text response of FastAPI's `max_body_size` with the common error body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if _is_body_limit_response(message):
                is_replaced = True
                await build_body_limit_response(scope)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


def build_body_limit_response(scope: Scope) -> JSONResponse:
    limit = _format_size(scope[MAX_BODY_SIZE_SCOPE_KEY])
    error = PayloadTooLargeError(f"This is too large to send. The limit is {limit}.")
    return build_error_response(error)


def _is_body_limit_response(message: Message) -> bool:
    if message.get("status") != HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        return False
    return Headers(raw=message["headers"])["content-type"].startswith("text/plain")


def _format_size(byte_count: int) -> str:
    if byte_count >= MEGABYTE:
        return f"{byte_count // MEGABYTE} MB"
    return f"{byte_count // KILOBYTE} KB"
