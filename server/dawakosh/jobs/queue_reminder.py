"""The mail that tells operators which of their queues are not empty."""

from sqlalchemy import func, select

from dawakosh.adapters.smtp import send_operator_mail
from dawakosh.core.database import open_transaction
from dawakosh.deletion.models import DeletionRequest
from dawakosh.feed.models import Report
from dawakosh.firms.models import Firm, Verification
from dawakosh.jobs.settings import WorkerSettings

QUEUE_COUNT_STATEMENTS = {
    "Licences to verify": select(func.count()).where(Firm.verification == Verification.PENDING),
    "Reports to review": select(func.count()).where(~Report.dismissed),
    "Deletion requests": select(func.count(DeletionRequest.id)),
}


async def send_queue_reminder(settings: WorkerSettings) -> None:
    """Mail the length of each non-empty queue. The mail holds no member's details."""
    async with open_transaction(settings.database_url) as session:
        lines = [
            f"{queue_name}: {item_count}"
            for queue_name, statement in QUEUE_COUNT_STATEMENTS.items()
            if (item_count := await session.scalar(statement))
        ]
    if lines:
        send_operator_mail(
            settings, "Dawakosh: items are waiting for an operator", "\n".join(lines)
        )
