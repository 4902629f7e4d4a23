from tests.auth.otp_requests import PHONE, WRONG_CODE
from tests.deletion.deletion_requests import (
    file_confirmed_request,
    file_unconfirmed_request,
    has_account,
    list_requests,
    submit_page,
)


async def test_confirmed_request_reaches_queue_with_deadline(client, otp_outbox, member, operator):
    await file_confirmed_request(client, otp_outbox, member.user.phone)

    [request] = await list_requests(client, operator)
    assert (request["isConfirmed"], request["deadline"]) == (True, "2027-02-03T04:30:00Z")


async def test_repeated_confirmation_files_one_request(client, otp_outbox, member, operator):
    await file_confirmed_request(client, otp_outbox, member.user.phone)

    await file_confirmed_request(client, otp_outbox, member.user.phone)

    assert len(await list_requests(client, operator)) == 1


async def test_wrong_code_files_no_request(client, member, operator):
    await submit_page(client, "send_code", member.user.phone)

    await submit_page(client, "confirm_code", member.user.phone, code=WRONG_CODE)

    assert await list_requests(client, operator) == []


async def test_fifth_wrong_code_on_page_locks_number(client):
    await submit_page(client, "send_code", PHONE)

    responses = [
        await submit_page(client, "confirm_code", PHONE, code=WRONG_CODE) for _ in range(5)
    ]

    assert "This number is locked" in responses[-1].text


async def test_unconfirmed_request_reaches_queue_with_contact(client, member, operator):
    await file_unconfirmed_request(client, member.user.phone)

    [request] = await list_requests(client, operator)
    assert (request["isConfirmed"], request["contact"]) == (False, "meera@example.com")


async def test_unconfirmed_request_deletes_nothing(client, member):
    await file_unconfirmed_request(client, member.user.phone)

    assert await has_account(client, member)


async def test_unconfirmed_requests_are_limited_per_number(client):
    responses = [await file_unconfirmed_request(client, PHONE) for _ in range(4)]

    assert [response.status_code for response in responses] == [200, 200, 200, 429]


async def test_confirmed_request_answers_alike_for_unknown_number(client, otp_outbox, member):
    known = await file_confirmed_request(client, otp_outbox, member.user.phone)
    unknown = await file_confirmed_request(client, otp_outbox, PHONE)

    assert (known.status_code, known.text) == (unknown.status_code, unknown.text)


async def test_unconfirmed_request_answers_alike_for_unknown_number(client, member):
    known = await file_unconfirmed_request(client, member.user.phone)
    unknown = await file_unconfirmed_request(client, PHONE)

    assert (known.status_code, known.text) == (unknown.status_code, unknown.text)


async def test_invalid_number_keeps_typed_contact(client):
    response = await file_unconfirmed_request(client, "12345")

    assert "Enter a 10-digit mobile number" in response.text
    assert 'value="meera@example.com"' in response.text


async def test_typed_markup_stays_text(client):
    response = await submit_page(client, "send_code", '"><b>9')

    assert 'value="&#34;&gt;&lt;b&gt;9"' in response.text
