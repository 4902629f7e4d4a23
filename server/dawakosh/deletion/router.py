from dawakosh.auth.dependencies import CurrentUser, create_member_router
from dawakosh.core.dependencies import Transaction
from dawakosh.deletion import service

router = create_member_router("Profile and firms")


@router.delete("/me", summary="Delete my account and everything in it", status_code=204)
async def delete_account(user: CurrentUser, session: Transaction) -> None:
    await service.delete_account(session, user)
