from typing import Annotated

from fastapi import Depends

from dawakosh.audit.service import AuditRecorder
from dawakosh.auth.dependencies import CurrentOperator
from dawakosh.core.dependencies import Now, Transaction


async def get_audit_recorder(
    operator: CurrentOperator, session: Transaction, now: Now
) -> AuditRecorder:
    return AuditRecorder(session, operator.id, now)


AuditLog = Annotated[AuditRecorder, Depends(get_audit_recorder)]
