from uuid import UUID

from dawakosh.audit.dependencies import AuditLog
from dawakosh.auth.dependencies import create_operator_router
from dawakosh.core.dependencies import PageQuery, Transaction
from dawakosh.core.error_responses import declare_errors
from dawakosh.core.schemas import Page
from dawakosh.deletion import service
from dawakosh.deletion.schemas import DeletionRequestOutput

router = create_operator_router("deletion requests")


@router.get("/deletion-requests", summary="List open deletion requests, oldest first")
async def list_deletion_requests(
    page_request: PageQuery, session: Transaction
) -> Page[DeletionRequestOutput]:
    return await service.list_requests(session, page_request)


@router.post(
    "/deletion-requests/{request_id}/complete",
    summary="Delete the account of a request",
    status_code=204,
    responses=declare_errors(404),
)
async def complete_deletion_request(
    request_id: UUID, session: Transaction, audit_log: AuditLog
) -> None:
    """This cannot be undone. Anybody can file an unconfirmed request: check who asked first."""
    request = await service.get_request(session, request_id)
    details = {"isConfirmed": request.is_confirmed}
    audit_log.record_action("deletion_request.completed", target_id=request_id, details=details)
    await service.complete_request(session, request)


@router.post(
    "/deletion-requests/{request_id}/dismiss",
    summary="Close a request and keep the account",
    status_code=204,
    responses=declare_errors(404),
)
async def dismiss_deletion_request(
    request_id: UUID, session: Transaction, audit_log: AuditLog
) -> None:
    await service.dismiss_request(session, await service.get_request(session, request_id))
    audit_log.record_action("deletion_request.dismissed", target_id=request_id)
