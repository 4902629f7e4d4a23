import re
from uuid import uuid4

from tests.auth.token_requests import sign_out

PUBLIC_PATH_PATTERN = re.compile(r"/auth/.*|/health|/privacy|/terms|/delete-account")


def list_operations(app):
    return [
        (method, path) for path, methods in app.openapi()["paths"].items() for method in methods
    ]


async def get_statuses(client, operations, headers=None):
    statuses = {}
    for method, path in operations:
        url = re.sub(r"\{\w+\}", str(uuid4()), path)
        statuses[method, path] = (await client.request(method, url, headers=headers)).status_code
    return statuses


async def send_unreadable_upload(client, path, headers):
    """A server that reads this body answers 400, because it is not valid multipart data."""
    content_type = {"Content-Type": "multipart/form-data; boundary=boundary"}
    return await client.post(path, content=b"--boundary\r\n\0", headers=headers | content_type)


async def test_every_private_route_needs_token(app, client):
    operations = [
        (method, path)
        for method, path in list_operations(app)
        if not PUBLIC_PATH_PATTERN.fullmatch(path)
    ]

    statuses = await get_statuses(client, operations)

    assert set(statuses.values()) == {401}, statuses


async def test_every_operator_route_refuses_member(app, client, member):
    operations = [
        (method, path) for method, path in list_operations(app) if path.startswith("/operator")
    ]

    statuses = await get_statuses(client, operations, member.headers)

    assert set(statuses.values()) == {403}, statuses


async def test_large_body_of_member_is_read(client, member):
    response = await send_unreadable_upload(client, "/me/stock/import-preview", member.headers)

    assert response.status_code == 400


async def test_large_body_of_anonymous_client_is_not_read(client):
    response = await send_unreadable_upload(client, "/me/stock/import-preview", headers={})

    assert response.status_code == 401


async def test_large_body_of_ended_login_is_not_read(client, member):
    await sign_out(client, member)

    response = await send_unreadable_upload(client, "/me/stock/import-preview", member.headers)

    assert response.status_code == 401


async def test_catalogue_upload_of_member_is_not_read(client, member):
    response = await send_unreadable_upload(client, "/operator/catalogue-imports", member.headers)

    assert response.status_code == 403
