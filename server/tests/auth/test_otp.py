import asyncio
import itertools
import logging

import pytest
from pydantic import SecretStr
from sqlalchemy import select

from dawakosh.auth.models import OtpChallenge
from dawakosh.auth.otp import generate_random_otp
from tests.auth.otp_requests import PHONE, WRONG_CODE, request_code, verify_code
from tests.database_dump import dump_database
from tests.factories.accounts import build_bearer_headers


async def test_right_code_signs_in_new_user_without_firm(client, otp_outbox):
    await request_code(client)

    tokens = (await verify_code(client, otp_outbox.last_code)).json()

    profile = (await client.get("/me", headers=build_bearer_headers(tokens["accessToken"]))).json()
    assert (profile["phone"], profile["role"], profile["firm"]) == (PHONE, "member", None)


async def test_right_code_signs_in_existing_user(client, otp_outbox, member):
    await request_code(client, member.user.phone)

    tokens = (await verify_code(client, otp_outbox.last_code, member.user.phone)).json()

    profile = (await client.get("/me", headers=build_bearer_headers(tokens["accessToken"]))).json()
    assert profile["firm"]["id"] == str(member.firm.id)


@pytest.mark.parametrize(
    ("text", "expected_phone"),
    [
        ("+91 90000 00001", "+919000000001"),
        ("090000-00001", "+919000000001"),
        ("9190000001", "+919190000001"),
        ("6000000001", "+916000000001"),
    ],
)
async def test_phone_is_normalised(client, otp_outbox, text, expected_phone):
    await request_code(client, text)

    assert otp_outbox.messages[0].phone == expected_phone


@pytest.mark.parametrize(
    "text",
    [
        "90000000011",
        "900000001",
        "5000000001",
        "+1 900 000 0001",
        "90000ABCDE",
        "",
        "+91 009000000001",
    ],
)
async def test_invalid_phone_is_field_error(client, text):
    response = await request_code(client, text)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["phone"])


async def test_wrong_code_says_how_many_attempts_remain(client):
    await request_code(client)

    response = await verify_code(client, WRONG_CODE)

    assert response.status_code == 400
    assert response.json() == {"code": "wrong_code", "message": "Wrong code. 4 attempts left."}


async def test_code_works_once(client, otp_outbox):
    await request_code(client)
    await verify_code(client, otp_outbox.last_code)

    response = await verify_code(client, otp_outbox.last_code)

    assert response.status_code == 400


async def test_code_works_once_under_concurrent_verification(client, otp_outbox):
    await request_code(client)

    responses = await asyncio.gather(*(verify_code(client, otp_outbox.last_code) for _ in range(8)))

    assert sorted(response.status_code for response in responses) == [200] + [400] * 7


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(299, 200), (300, 400)])
async def test_code_expires_after_five_minutes(
    client, clock, otp_outbox, age_seconds, expected_status
):
    await request_code(client)
    clock.advance(seconds=age_seconds)

    response = await verify_code(client, otp_outbox.last_code)

    assert response.status_code == expected_status


async def test_code_fails_for_another_number(client, otp_outbox):
    await request_code(client, "+919000000002")
    await request_code(client)

    response = await verify_code(client, otp_outbox.last_code, "+919000000002")

    assert response.status_code == 400


async def test_resend_invalidates_previous_code(client, clock, otp_outbox):
    await request_code(client)
    clock.advance(seconds=30)
    await request_code(client)

    response = await verify_code(client, otp_outbox.messages[0].code)

    assert response.status_code == 400


async def test_request_answers_alike_for_known_and_unknown_numbers(client, member):
    known = await request_code(client, member.user.phone)
    unknown = await request_code(client)

    assert (known.status_code, known.json()) == (unknown.status_code, unknown.json())


async def test_database_holds_no_readable_code(client, session, otp_outbox):
    await request_code(client)

    dump = await dump_database(session)

    assert PHONE in dump
    assert otp_outbox.last_code not in dump
    assert otp_outbox.last_code.encode().hex() not in dump


async def test_database_holds_no_token(client, session, otp_outbox):
    await request_code(client)
    tokens = (await verify_code(client, otp_outbox.last_code)).json()

    dump = await dump_database(session)

    assert tokens["accessToken"] not in dump
    assert tokens["refreshToken"] not in dump


async def test_logs_hold_no_code_or_token(client, otp_outbox, caplog):
    caplog.set_level(logging.DEBUG)
    caplog.set_level(logging.INFO, "sqlalchemy.engine")

    await request_code(client)
    tokens = (await verify_code(client, otp_outbox.last_code)).json()

    secrets = [otp_outbox.last_code, *tokens.values()]
    assert [secret for secret in secrets if secret in caplog.text] == []


async def test_equal_codes_get_different_hashes(client, session, clock, otp_outbox):
    otp_outbox.codes = itertools.repeat("482719")
    await request_code(client)
    first_hash = await session.scalar(select(OtpChallenge.code_hash))
    clock.advance(seconds=30)

    (await request_code(client)).raise_for_status()

    assert await session.scalar(select(OtpChallenge.code_hash)) != first_hash


async def test_code_hash_depends_on_secret(client, settings, otp_outbox):
    await request_code(client)
    settings.otp_secret = SecretStr("another-otp-secret-0123456789abcdef")

    response = await verify_code(client, otp_outbox.last_code)

    assert response.json()["code"] == "wrong_code"


def test_random_codes_keep_leading_zeros():
    assert {len(generate_random_otp()) for _ in range(1000)} == {6}
