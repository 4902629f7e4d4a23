from typing import Annotated
from uuid import UUID

from fastapi import Query

from dawakosh.auth.dependencies import CurrentUser, create_member_router
from dawakosh.catalogue.service import get_medicine
from dawakosh.core.dependencies import PageQuery, Transaction
from dawakosh.core.error_responses import declare_errors
from dawakosh.core.schemas import Page
from dawakosh.substitutes import service
from dawakosh.substitutes.schemas import FormGroup, MedicineDetailOutput, SubstituteOutput

router = create_member_router("Medicines")


@router.get(
    "/medicines/{medicine_id}",
    summary="Get a medicine with its first substitutes",
    responses=declare_errors(404),
)
async def get_medicine_detail(
    medicine_id: UUID, user: CurrentUser, session: Transaction
) -> MedicineDetailOutput:
    medicine = await get_medicine(session, medicine_id)
    return await service.get_medicine_detail(session, medicine, user.id)


@router.get(
    "/medicines/{medicine_id}/substitutes",
    summary="List medicines of the same composition, lowest MRP first",
    responses=declare_errors(404),
)
async def list_substitutes(
    medicine_id: UUID,
    page_request: PageQuery,
    user: CurrentUser,
    session: Transaction,
    form_group: Annotated[FormGroup, Query(alias="form")] = FormGroup.SAME,
    stocked_city_id: Annotated[
        UUID | None, Query(alias="stockedIn", description="Only those with a stockist in this city")
    ] = None,
) -> Page[SubstituteOutput]:
    return await service.list_substitutes(
        session,
        await get_medicine(session, medicine_id),
        page_request,
        user_id=user.id,
        form_group=form_group,
        stocked_city_id=stocked_city_id,
    )
