from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.audit.models import AuditEntry
from dawakosh.audit.schemas import AuditEntryOutput
from dawakosh.core.pagination import PageRequest, fetch_page
from dawakosh.core.schemas import Page


@dataclass(frozen=True)
class AuditRecorder:
    """Records one operator's writes in the transaction that makes them."""

    session: AsyncSession
    operator_id: UUID
    now: datetime

    def record_action(
        self,
        action: str,
        *,
        target_id: UUID | None = None,
        firm_id: UUID | None = None,
        details: Mapping[str, JsonValue] | None = None,
    ) -> None:
        """Add an entry.

        Account deletion clears only `firm_id`, so `target_id` and `details` must not hold a
        member's ID, number or text.
        """
        self.session.add(
            AuditEntry(
                operator_id=self.operator_id,
                action=action,
                target_id=target_id,
                firm_id=firm_id,
                details=dict(details or {}),
                created_at=self.now,
            )
        )


async def list_audit_entries(
    session: AsyncSession, page_request: PageRequest
) -> Page[AuditEntryOutput]:
    return await fetch_page(
        session,
        select(AuditEntry),
        page_request,
        sort_columns=[AuditEntry.created_at, AuditEntry.id],
        build_item=AuditEntryOutput.model_validate,
        descending=True,
    )
