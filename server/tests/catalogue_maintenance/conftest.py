import pytest


@pytest.fixture
def operator_client(client, operator):
    client.headers.update(operator.headers)
    return client


@pytest.fixture
def upload_file(operator_client):
    async def post_file(content, **params):
        return await operator_client.post(
            "/operator/catalogue-imports", params=params, files={"file": ("catalogue", content)}
        )

    return post_file


@pytest.fixture
def get_medicines_by_name(operator_client):
    async def request_medicines():
        response = await operator_client.get("/operator/medicines")
        return {medicine["name"]: medicine for medicine in response.json()["items"]}

    return request_medicines
