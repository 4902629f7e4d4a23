import asyncio
from functools import partial

import pytest
from sqlalchemy import text

from tests.factories.accounts import create_member
from tests.firms.profile_requests import edit_firm, get_own_firm
from tests.verification.verification_requests import send_verification

IS_BLOCKING_ANOTHER_SESSION = text(
    "SELECT bool_or(pg_backend_pid() = ANY (pg_blocking_pids(pid))) FROM pg_locks WHERE NOT granted"
)


@pytest.fixture
async def applicant(session):
    return await create_member(session, verification="pending")


@pytest.fixture
def submit_decision(client, operator):
    return partial(send_verification, client, operator)


async def test_operator_verifies_pending_firm(client, applicant, submit_decision):
    await submit_decision(applicant)

    assert (await get_own_firm(client, applicant))["verification"] == "verified"


async def test_member_sees_reject_reason(client, applicant, submit_decision):
    await submit_decision(applicant, reject_reason="The licence has expired.")

    firm = await get_own_firm(client, applicant)
    assert (firm["verification"], firm["rejectReason"]) == ("rejected", "The licence has expired.")


async def test_rejection_needs_reason(applicant, submit_decision):
    response = await submit_decision(applicant, reject_reason=" ")

    assert list(response.json()["fields"]) == ["rejectReason"]


async def test_operator_revokes_verified_firm(client, member, submit_decision):
    await submit_decision(member, reject_reason="The licence was cancelled.")

    assert (await get_own_firm(client, member))["verification"] == "rejected"


async def test_rejected_firm_must_resubmit_before_verification(session, submit_decision):
    rejected_member = await create_member(session, verification="rejected")

    assert (await submit_decision(rejected_member)).status_code == 409


async def test_decision_on_changed_firm_is_conflict(client, clock, applicant, submit_decision):
    clock.advance(minutes=1)
    await edit_firm(client, applicant, licenceNumbers=["20B-999999"])

    assert (await submit_decision(applicant)).status_code == 409


async def test_decision_during_account_deletion_is_not_found(session, applicant, submit_decision):
    await session.refresh(applicant.user, with_for_update=True)
    decision = asyncio.create_task(submit_decision(applicant))
    while not (decision.done() or await session.scalar(IS_BLOCKING_ANOTHER_SESSION)):
        continue

    await session.delete(applicant.user)
    await session.commit()

    assert (await decision).status_code == 404


async def test_decision_is_audited(client, operator, applicant, submit_decision):
    await submit_decision(applicant)

    [entry] = (await client.get("/operator/audit-log", headers=operator.headers)).json()["items"]
    assert (entry["action"], entry["operatorId"], entry["firmId"]) == (
        "firm.verified",
        str(operator.user.id),
        str(applicant.firm.id),
    )
