import pytest

from tests.auth.otp_requests import verify_code
from tests.feed.feed_requests import send_post

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_oversized_body_gets_common_error_body(client):
    response = await client.post("/auth/otp/request", json={"phone": "9" * 70_000})

    assert response.status_code == 413
    assert response.json() == {
        "code": "payload_too_large",
        "message": "This is too large to send. The limit is 64 KB.",
    }


async def test_unbounded_chunked_body_is_refused(client):
    async def generate_chunks():
        while True:
            yield b" " * 10_000

    response = await client.post("/auth/refresh", content=generate_chunks(), headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


@pytest.mark.parametrize("content", [b"{", b"[]", b"\xff\xfe\xfa", rb'{"refreshToken": "\ud800"}'])
async def test_malformed_json_gets_common_error_body(client, content):
    response = await client.post("/auth/refresh", content=content, headers=JSON_HEADERS)

    assert response.is_client_error
    assert {"code", "message"} <= response.json().keys()


async def test_malformed_id_is_refused(client, member):
    assert (await client.get("/firms/42", headers=member.headers)).status_code == 422


async def test_nul_in_query_is_refused(client, member):
    assert (await client.get("/cities?q=Pu%00ne", headers=member.headers)).status_code == 422


async def test_unknown_path_gets_common_error_body(client):
    assert (await client.get("/unknown")).json() == {"code": "http_404", "message": "Not Found"}


@pytest.mark.parametrize("text", ["\u200b", " \ufeff\n", "\x1f"])
async def test_invisible_text_counts_as_empty(client, member, text):
    response = await send_post(client, member, text=text)

    assert response.json()["fields"] == {"text": "This cannot be empty"}


async def test_format_error_does_not_show_its_pattern(client):
    response = await verify_code(client, "12345")

    assert response.json()["fields"] == {"code": "This is not in the right format"}
