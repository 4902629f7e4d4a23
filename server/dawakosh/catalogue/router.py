from uuid import UUID

from dawakosh.auth.dependencies import create_member_router
from dawakosh.catalogue import service
from dawakosh.catalogue.schemas import CompanyOutput
from dawakosh.core.dependencies import Transaction
from dawakosh.core.error_responses import declare_errors

router = create_member_router("Companies")


@router.get(
    "/companies/{company_id}",
    summary="Get a company and its contacts",
    responses=declare_errors(404),
)
async def get_company(company_id: UUID, session: Transaction) -> CompanyOutput:
    return CompanyOutput.model_validate(await service.get_company(session, company_id))
