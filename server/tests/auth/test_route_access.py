import re
from uuid import uuid4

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
