"""Signed access and refresh tokens. The database stores neither."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

import jwt
from pydantic import SecretStr

from dawakosh.auth.models import LoginSession
from dawakosh.auth.schemas import TokensOutput
from dawakosh.core.errors import UnauthorizedError

SIGNING_ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=90)


class TokenType(StrEnum):
    ACCESS = "access"
    REFRESH = "refresh"


@dataclass(frozen=True)
class TokenClaims:
    login_session_id: UUID
    generation: int
    expires_at: datetime


def issue_tokens(login_session: LoginSession, secret: SecretStr, now: datetime) -> TokensOutput:
    def encode_token(token_type: TokenType, lifetime: timedelta) -> str:
        payload = {
            "type": token_type,
            "sub": str(login_session.user_id),
            "sid": str(login_session.id),
            "generation": login_session.used_generation + 1,
            "exp": now + lifetime,
        }
        return jwt.encode(payload, _load_key(secret), SIGNING_ALGORITHM)

    return TokensOutput(
        access_token=encode_token(TokenType.ACCESS, ACCESS_TOKEN_LIFETIME),
        refresh_token=encode_token(TokenType.REFRESH, REFRESH_TOKEN_LIFETIME),
    )


def decode_token(
    token: str, expected_type: TokenType, secret: SecretStr, now: datetime
) -> TokenClaims:
    """Return the claims of a valid token of `expected_type`, or raise UnauthorizedError."""
    try:
        # PyJWT would compare `exp` with the system time instead of `now`.
        payload = jwt.decode(
            token, _load_key(secret), [SIGNING_ALGORITHM], options={"verify_exp": False}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error

    expires_at = datetime.fromtimestamp(payload["exp"], now.tzinfo)
    if payload["type"] != expected_type or expires_at <= now:
        raise UnauthorizedError
    return TokenClaims(UUID(payload["sid"]), payload["generation"], expires_at)


def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), SIGNING_ALGORITHM)
