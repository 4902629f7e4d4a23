from fastapi import APIRouter

from dawakosh.auth import otp, service
from dawakosh.auth.dependencies import ClientAddress
from dawakosh.auth.schemas import (
    OtpRequestInput,
    OtpRequestOutput,
    OtpVerificationInput,
    RefreshTokenInput,
    TokensOutput,
)
from dawakosh.auth.tokens import TokenType, decode_token, issue_tokens
from dawakosh.core.dependencies import Context, Now, Transaction
from dawakosh.core.error_responses import declare_errors
from dawakosh.core.errors import UnauthorizedError

router = APIRouter(prefix="/auth", tags=["Sign-in"])


@router.post("/otp/request", summary="Send a sign-in code by SMS", responses=declare_errors(429))
async def request_otp(
    body: OtpRequestInput,
    client_address: ClientAddress,
    session: Transaction,
    context: Context,
    now: Now,
) -> OtpRequestOutput:
    await otp.send_otp(
        session,
        context.settings,
        context.services,
        phone=body.phone,
        client_address=client_address,
        now=now,
    )
    return OtpRequestOutput(resend_after=otp.RESEND_DELAY.seconds)


@router.post("/otp/verify", summary="Exchange the code for tokens", responses=declare_errors(429))
async def verify_otp(
    body: OtpVerificationInput, session: Transaction, context: Context, now: Now
) -> TokensOutput:
    refusal = await otp.consume_otp(
        session, context.settings, phone=body.phone, code=body.code, now=now
    )
    if refusal:
        await session.commit()
        raise refusal

    user = await service.get_or_create_user(session, body.phone, now)
    login_session = await service.start_login_session(session, user, now)
    return issue_tokens(login_session, context.settings.token_secret, now)


@router.post("/refresh", summary="Renew both tokens", responses=declare_errors(401))
async def refresh_tokens(
    body: RefreshTokenInput, session: Transaction, context: Context, now: Now
) -> TokensOutput:
    claims = decode_token(body.refresh_token, TokenType.REFRESH, context.settings.token_secret, now)
    login_session = await service.rotate_login_session(session, claims, now)
    if login_session is None:
        # Raising rolls back, and the revocation of a replayed token must stand.
        await session.commit()
        raise UnauthorizedError
    return issue_tokens(login_session, context.settings.token_secret, now)


@router.post("/sign-out", summary="End this login", status_code=204, responses=declare_errors(401))
async def sign_out(
    body: RefreshTokenInput, session: Transaction, context: Context, now: Now
) -> None:
    claims = decode_token(body.refresh_token, TokenType.REFRESH, context.settings.token_secret, now)
    await service.end_login_session(session, claims)
