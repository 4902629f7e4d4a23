from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from starlette.websockets import WebSocketClose

from dawakosh.core.error_responses import build_error_response
from dawakosh.core.errors import ForbiddenError

HSTS_POLICY = "max-age=31536000; includeSubDomains"


class HttpsOnlyMiddleware:
    """Refuse plain HTTP and WebSocket connections, and send HSTS.

    A redirect would hide a misconfigured client, which has already sent its token unencrypted.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_hsts(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["Strict-Transport-Security"] = HSTS_POLICY
            await send(message)

        match scope.get("scheme"):
            case "http":
                error = ForbiddenError("Use https to reach Dawakosh.", code="https_required")
                await build_error_response(error)(scope, receive, send)
            case "ws":
                await WebSocketClose()(scope, receive, send)
            case _:
                await self.app(scope, receive, send_with_hsts)
