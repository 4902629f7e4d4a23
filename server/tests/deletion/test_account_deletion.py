import pytest

from tests.auth.otp_requests import request_code
from tests.database_dump import dump_database
from tests.factories.accounts import create_member
from tests.factories.catalogue import create_medicine
from tests.factories.feed import create_post
from tests.factories.stock import create_listings
from tests.feed.feed_requests import fetch_feed, send_comment, send_post, send_report
from tests.firms.profile_requests import block_firm
from tests.verification.verification_requests import decide_verification


@pytest.fixture
async def active_member(client, session, member, operator):
    """A member who has used every feature, beside `member` in the same city."""
    account = await create_member(
        session, name="Departing Pharma", type="wholesaler", verification="pending"
    )
    medicine = await create_medicine(session)
    other_post = await create_post(session, member)
    mappings = {"mappings": [{"text": "departing item", "medicineId": str(medicine.id)}]}
    device = {"token": "departing-device", "platform": "android"}
    lost_sim = {"step": "lost_sim", "phone": account.user.phone, "contact": "departing@example.com"}

    await decide_verification(client, operator, account)
    await create_listings(session, account.firm, medicine)
    responses = [
        await send_post(client, account, text="Departing post"),
        await send_comment(client, account, other_post, text="Departing comment"),
        await send_report(client, account, other_post, reason="Departing report"),
        await client.post("/me/stock/import-mappings", json=mappings, headers=account.headers),
        await client.put("/me/device-token", json=device, headers=account.headers),
        await client.post("/delete-account", data=lost_sim),
        await request_code(client, account.user.phone),
    ]
    for response in responses:
        response.raise_for_status()
    await block_firm(client, account, member)
    await block_firm(client, member, account)
    return account


async def test_deletion_leaves_no_trace_of_member(client, session, active_member):
    user, firm = active_member.user, active_member.firm

    await client.delete("/me", headers=active_member.headers)

    dump = (await dump_database(session)).lower()
    traces = [str(user.id), str(firm.id), user.phone.removeprefix("+91"), "departing"]
    assert [trace for trace in traces if trace in dump] == []


async def test_deletion_keeps_other_posts_with_right_comment_count(client, member, active_member):
    await client.delete("/me", headers=active_member.headers)

    [post] = (await fetch_feed(client, member))["items"]
    assert (post["authorFirm"]["id"], post["commentCount"]) == (str(member.firm.id), 0)


async def test_deletion_ends_access_token(client, member):
    await client.delete("/me", headers=member.headers)

    assert (await client.get("/me", headers=member.headers)).status_code == 401


async def test_deletion_ends_refresh_token(client, member):
    await client.delete("/me", headers=member.headers)

    body = {"refreshToken": member.tokens.refresh_token}
    assert (await client.post("/auth/refresh", json=body)).status_code == 401
