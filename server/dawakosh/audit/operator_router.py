from dawakosh.audit import service
from dawakosh.audit.schemas import AuditEntryOutput
from dawakosh.auth.dependencies import create_operator_router
from dawakosh.core.dependencies import PageQuery, Transaction
from dawakosh.core.schemas import Page

router = create_operator_router("audit log")


@router.get("/audit-log", summary="List operators' writes, newest first")
async def list_audit_entries(
    page_request: PageQuery, session: Transaction
) -> Page[AuditEntryOutput]:
    return await service.list_audit_entries(session, page_request)
