import pytest

from tests.deletion.deletion_requests import file_unconfirmed_request, has_account, list_requests


@pytest.fixture
async def request_path(client, member, operator):
    await file_unconfirmed_request(client, member.user.phone)
    [request] = await list_requests(client, operator)
    return f"/operator/deletion-requests/{request['id']}"


async def test_completing_request_deletes_account(client, member, operator, request_path):
    await client.post(f"{request_path}/complete", headers=operator.headers)

    assert not await has_account(client, member)


async def test_dismissing_request_keeps_account(client, member, operator, request_path):
    await client.post(f"{request_path}/dismiss", headers=operator.headers)

    assert await has_account(client, member)


async def test_dismissed_request_cannot_be_completed(client, operator, request_path):
    await client.post(f"{request_path}/dismiss", headers=operator.headers)

    response = await client.post(f"{request_path}/complete", headers=operator.headers)

    assert response.status_code == 404


async def test_completion_is_audited(client, operator, request_path):
    await client.post(f"{request_path}/complete", headers=operator.headers)

    [entry] = (await client.get("/operator/audit-log", headers=operator.headers)).json()["items"]
    assert entry["action"] == "deletion_request.completed"
