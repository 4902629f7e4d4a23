from typing import Annotated

from fastapi import Depends

from dawakosh.auth.dependencies import CurrentUser
from dawakosh.core.dependencies import Transaction
from dawakosh.firms import service
from dawakosh.firms.models import Firm


async def get_current_firm(user: CurrentUser, session: Transaction) -> Firm:
    return await service.get_own_firm(session, user.id)


# A route with this dependency answers 403 before Firm setup, and declares that status.
CurrentFirm = Annotated[Firm, Depends(get_current_firm)]
