"""JSON log lines with request IDs, and without tokens or full phone numbers."""

import logging
import re
import time
from http import HTTPStatus
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import EventDict, Processor, WrappedLogger

TOKEN_PATTERN = re.compile(r"eyJ[\w-]+\.[\w-]+\.[\w-]*")
PHONE_PATTERN = re.compile(r"\b\d{6,8}(\d{4})\b")

logger = structlog.get_logger(__name__)


def configure_logging() -> None:
    """Write this project's records and every library's to standard error as JSON."""
    common_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
    ]
    structlog.configure(
        processors=[*common_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=common_processors,
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.format_exc_info,
                _redact_event,
                structlog.processors.JSONRenderer(),
            ],
        )
    )
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    # Uvicorn's access log holds query strings and client addresses.
    logging.getLogger("uvicorn.access").disabled = True


class RequestLogMiddleware:
    """Log one line a request, and add its ID to the response and to every line that it causes."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        status: int = HTTPStatus.INTERNAL_SERVER_ERROR
        start_time = time.perf_counter()

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message)["X-Request-ID"] = request_id
            await send(message)

        # Each request runs in its own task, so the binding needs no reset and still applies when
        # Uvicorn logs an unhandled exception.
        structlog.contextvars.bind_contextvars(request_id=request_id)
        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                path=scope["path"],
                status=status,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )


def _redact_event(logger: WrappedLogger, method_name: str, event: EventDict) -> EventDict:
    """Mask what a library can put into a message, such as a key in a constraint violation."""
    return {
        name: _redact_text(value) if isinstance(value, str) else value
        for name, value in event.items()
    }


def _redact_text(text: str) -> str:
    return PHONE_PATTERN.sub(r"******\1", TOKEN_PATTERN.sub("[token]", text))
