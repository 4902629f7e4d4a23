import asyncio
from collections import Counter

import pytest

from dawakosh.app import create_app
from tests.auth.otp_requests import WRONG_CODE, request_code, submit_wrong_codes, verify_code
from tests.support import create_client


@pytest.fixture(autouse=True)
async def outstanding_code(client):
    await request_code(client)


async def test_fifth_wrong_code_locks_number(client):
    responses = await submit_wrong_codes(client, 5)

    assert [response.status_code for response in responses] == [400, 400, 400, 400, 429]


async def test_lock_reports_fifteen_minutes_in_body_and_header(client):
    *_, response = await submit_wrong_codes(client, 5)

    assert (response.json()["retryAfter"], response.headers["Retry-After"]) == (900, "900")


async def test_lock_refuses_right_code(client, otp_outbox):
    await submit_wrong_codes(client, 5)

    response = await verify_code(client, otp_outbox.last_code)

    assert response.json()["code"] == "number_locked"


async def test_lock_refuses_resend_until_its_last_second(client, clock):
    await submit_wrong_codes(client, 5)
    clock.advance(seconds=899)

    response = await request_code(client)

    assert (response.json()["code"], response.json()["retryAfter"]) == ("number_locked", 1)


async def test_number_signs_in_after_lock(client, clock, otp_outbox):
    await submit_wrong_codes(client, 5)
    clock.advance(minutes=15)
    await request_code(client)

    response = await verify_code(client, otp_outbox.last_code)

    assert response.status_code == 200


async def test_wrong_code_count_survives_resend(client, clock):
    await submit_wrong_codes(client, 4)
    clock.advance(seconds=30)
    await request_code(client)

    response = await verify_code(client, WRONG_CODE)

    assert response.status_code == 429


async def test_wrong_code_count_survives_restart(client, settings, services):
    await submit_wrong_codes(client, 4)
    new_app = create_app(settings, services)

    async with new_app.router.lifespan_context(new_app), create_client(new_app) as new_client:
        response = await verify_code(new_client, WRONG_CODE)

    assert response.status_code == 429


async def test_twenty_concurrent_guesses_get_five_comparisons(client):
    responses = await asyncio.gather(*(verify_code(client, f"{n:06d}") for n in range(20)))

    error_codes = Counter(response.json()["code"] for response in responses)
    assert error_codes == {"wrong_code": 4, "number_locked": 16}
