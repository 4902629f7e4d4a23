from typing import Annotated

from fastapi import APIRouter, Depends, Request
from fastapi.security import HTTPAuthorizationCredentials

from dawakosh.auth import service
from dawakosh.auth.models import User
from dawakosh.auth.routes import MemberRoute, OperatorRoute, bearer_scheme
from dawakosh.auth.tokens import TokenClaims, TokenType, decode_token
from dawakosh.core.dependencies import Context, Now, Transaction
from dawakosh.core.error_responses import declare_errors
from dawakosh.core.errors import UnauthorizedError


async def get_access_claims(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    context: Context,
    now: Now,
) -> TokenClaims:
    if credentials is None:
        raise UnauthorizedError
    return decode_token(
        credentials.credentials, TokenType.ACCESS, context.settings.token_secret, now
    )


# The claims alone do not prove that the login session still exists; CurrentUser does.
AccessClaims = Annotated[TokenClaims, Depends(get_access_claims)]


async def get_current_user(claims: AccessClaims, session: Transaction) -> User:
    return await service.get_signed_in_user(session, claims)


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_operator(user: CurrentUser) -> User:
    service.check_operator_role(user)
    return user


CurrentOperator = Annotated[User, Depends(get_current_operator)]


async def get_client_address(request: Request) -> str:
    """Return the client's IP address. A request over a Unix socket has none."""
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]


def create_member_router(tag: str) -> APIRouter:
    """Create a router whose every route requires a signed-in user."""
    return APIRouter(
        tags=[tag],
        dependencies=[Depends(get_current_user)],
        responses=declare_errors(401),
        route_class=MemberRoute,
    )


def create_operator_router(tag: str) -> APIRouter:
    """Create a router under /operator whose every route requires the operator role."""
    return APIRouter(
        prefix="/operator",
        tags=[f"Operator: {tag}"],
        dependencies=[Depends(get_current_operator)],
        responses=declare_errors(401, 403),
        route_class=OperatorRoute,
    )
