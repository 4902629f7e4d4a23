"""Route classes that authenticate before they accept a large request body.

FastAPI parses the body before it resolves dependencies, so a dependency would refuse an anonymous
upload only after the server had spooled all of it.
"""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer

from dawakosh.auth import service
from dawakosh.auth.models import User
from dawakosh.auth.tokens import TokenType, decode_token
from dawakosh.core.dependencies import get_context
from dawakosh.core.errors import UnauthorizedError

bearer_scheme = HTTPBearer(
    auto_error=False, description="The `accessToken` of POST /auth/otp/verify. It lasts 15 minutes."
)


class MemberRoute(APIRoute):
    """A route with a `max_body_size` of its own checks access before it reads the body."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()
        if self.max_body_size is None:
            return handle_request

        async def handle_large_request(request: Request) -> Response:
            await self.check_access(request)
            return await handle_request(request)

        return handle_large_request

    async def check_access(self, request: Request) -> None:
        await _authenticate_request(request)


class OperatorRoute(MemberRoute):
    async def check_access(self, request: Request) -> None:
        service.check_operator_role(await _authenticate_request(request))


async def _authenticate_request(request: Request) -> User:
    credentials = await bearer_scheme(request)
    if credentials is None:
        raise UnauthorizedError
    context = await get_context(request)
    secret, now = context.settings.token_secret, context.services.get_time()
    claims = decode_token(credentials.credentials, TokenType.ACCESS, secret, now)
    # A session of its own, so that a slow upload holds no pooled connection.
    async with context.session_factory() as session:
        return await service.get_signed_in_user(session, claims)
