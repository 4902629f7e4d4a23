from uuid import UUID

from dawakosh.audit.dependencies import AuditLog
from dawakosh.auth.dependencies import create_operator_router
from dawakosh.core.dependencies import FilterQuery, Now, PageQuery, Transaction
from dawakosh.core.error_responses import declare_errors
from dawakosh.core.schemas import Page
from dawakosh.firms.models import Verification
from dawakosh.firms.schemas import OwnFirmOutput
from dawakosh.verification import service
from dawakosh.verification.schemas import FirmReviewOutput, VerificationInput

router = create_operator_router("licences")


@router.get("/firms", summary="List firms, oldest first")
async def list_firms(
    page_request: PageQuery,
    session: Transaction,
    verification: Verification | None = None,
    query: FilterQuery = "",
) -> Page[FirmReviewOutput]:
    """`verification=pending` is the licence queue.

    `q` is whole words of the firm name, a licence number or the owner's sign-in number.
    """
    return await service.list_firms(session, verification, query, page_request)


@router.put(
    "/firms/{firm_id}/verification",
    summary="Verify or reject a firm",
    responses=declare_errors(404, 409),
)
async def decide_verification(
    firm_id: UUID, body: VerificationInput, session: Transaction, audit_log: AuditLog, now: Now
) -> OwnFirmOutput:
    """Rejecting a verified firm revokes it. A firm that changed since `updatedAt` gives 409."""
    firm = await service.decide_verification(session, firm_id, body, now)
    audit_log.record_action(f"firm.{firm.verification}", firm_id=firm.id)
    return OwnFirmOutput.model_validate(firm)
