from datetime import datetime
from typing import Any
from uuid import UUID

from dawakosh.core.schemas import OutputModel


class AuditEntryOutput(OutputModel):
    id: UUID
    operator_id: UUID | None
    action: str
    target_id: UUID | None
    firm_id: UUID | None
    details: dict[str, Any]
    created_at: datetime
