import asyncio

from dawakosh.core.errors import ServiceUnavailableError
from tests.auth.otp_requests import request_code
from tests.support import create_client


async def request_code_from(app, client_address, phone):
    async with create_client(app, client_address) as client:
        return (await request_code(client, phone)).status_code


async def test_resend_within_thirty_seconds_is_refused(client, clock):
    await request_code(client)
    clock.advance(seconds=29)

    response = await request_code(client)

    assert (response.status_code, response.json()["retryAfter"]) == (429, 1)


async def test_refused_resend_sends_nothing(client, clock, otp_outbox):
    await request_code(client)
    clock.advance(seconds=29)

    await request_code(client)

    assert len(otp_outbox.messages) == 1


async def test_concurrent_requests_send_one_sms(client, otp_outbox):
    await asyncio.gather(*(request_code(client) for _ in range(5)))

    assert len(otp_outbox.messages) == 1


async def test_resend_after_thirty_seconds_is_allowed(client, clock):
    await request_code(client)
    clock.advance(seconds=30)

    response = await request_code(client)

    assert response.json() == {"resendAfter": 30}


async def test_sms_is_capped_per_number_for_one_day(client, clock, settings):
    settings.sms_limit_per_number_per_day = 1
    await request_code(client)
    clock.advance(hours=23)

    response = await request_code(client)

    assert (response.status_code, response.json()["retryAfter"]) == (429, 3600)


async def test_sms_is_capped_per_client_address(app, settings):
    settings.sms_limit_per_address_per_hour = 1

    statuses = [
        await request_code_from(app, "127.0.0.1", "9000000001"),
        await request_code_from(app, "127.0.0.1", "9000000002"),
        await request_code_from(app, "127.0.0.2", "9000000003"),
    ]

    assert statuses == [200, 429, 200]


async def test_sms_is_capped_overall(app, settings):
    settings.sms_limit_per_hour = 1

    statuses = [
        await request_code_from(app, "127.0.0.1", "9000000001"),
        await request_code_from(app, "127.0.0.2", "9000000002"),
    ]

    assert statuses == [200, 429]


async def test_failed_dispatch_uses_up_no_resend(client, settings, otp_outbox):
    settings.sms_limit_per_number_per_day = 1
    otp_outbox.error = ServiceUnavailableError()
    failed_response = await request_code(client)
    otp_outbox.error = None

    response = await request_code(client)

    assert (failed_response.status_code, response.status_code) == (503, 200)
