from datetime import datetime

from dawakosh.auth.otp import delete_expired_challenges
from dawakosh.auth.service import delete_expired_login_sessions
from dawakosh.core.database import open_transaction
from dawakosh.core.rate_limits import delete_expired_usages
from dawakosh.deletion.service import complete_due_requests

CLEANUP_STEPS = [
    complete_due_requests,
    delete_expired_challenges,
    delete_expired_login_sessions,
    delete_expired_usages,
]


async def run_cleanup(database_url: str, now: datetime) -> None:
    """Run each step in a transaction of its own, so that row locks are brief."""
    for run_step in CLEANUP_STEPS:
        async with open_transaction(database_url) as session:
            await run_step(session, now)
