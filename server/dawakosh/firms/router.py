from uuid import UUID

from dawakosh.auth.dependencies import CurrentUser, create_member_router
from dawakosh.core.dependencies import Now, PageQuery, Transaction
from dawakosh.core.error_responses import declare_errors
from dawakosh.core.schemas import Page
from dawakosh.firms import profile, service
from dawakosh.firms.dependencies import CurrentFirm
from dawakosh.firms.schemas import FirmOutput, FirmSummaryOutput, ProfileInput, ProfileOutput

router = create_member_router("Profile and firms")


@router.get("/me", summary="Get my profile and firm")
async def get_profile(user: CurrentUser, session: Transaction) -> ProfileOutput:
    return await profile.get_profile(session, user)


@router.put("/me", summary="Set up or edit my profile and firm")
async def save_profile(
    body: ProfileInput, user: CurrentUser, session: Transaction, now: Now
) -> ProfileOutput:
    """A new licence number, firm name, type or city makes the firm pending again."""
    await profile.save_profile(session, user, body, now)
    return await profile.get_profile(session, user)


@router.get("/firms/{firm_id}", summary="Get a firm", responses=declare_errors(403, 404, 429))
async def get_firm(
    firm_id: UUID, viewer: CurrentFirm, session: Transaction, now: Now
) -> FirmOutput:
    return await service.look_up_firm(session, viewer, firm_id, now)


@router.get("/me/blocked-firms", summary="List the firms that I blocked")
async def list_blocked_firms(
    page_request: PageQuery, user: CurrentUser, session: Transaction
) -> Page[FirmSummaryOutput]:
    return await service.list_blocked_firms(session, user.id, page_request)


@router.put(
    "/me/blocked-firms/{firm_id}",
    summary="Block a firm",
    status_code=204,
    responses=declare_errors(404, 409),
)
async def block_firm(firm_id: UUID, user: CurrentUser, session: Transaction) -> None:
    await service.block_firm(session, user.id, firm_id)


@router.delete("/me/blocked-firms/{firm_id}", summary="Unblock a firm", status_code=204)
async def unblock_firm(firm_id: UUID, user: CurrentUser, session: Transaction) -> None:
    await service.unblock_firm(session, user.id, firm_id)
