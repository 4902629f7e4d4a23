from tests.deletion.deletion_requests import file_unconfirmed_request
from tests.factories.accounts import create_member
from tests.factories.feed import create_post, hide_post


async def test_mail_lists_each_waiting_queue(client, session, member, run_task, mailbox):
    await create_member(session, verification="pending")
    await hide_post(session, await create_post(session, member))
    await file_unconfirmed_request(client, member.user.phone)

    await run_task("remind_operators")

    [mail] = mailbox
    assert mail["To"] == "operators@dawakosh.example"
    assert mail.get_payload().splitlines() == [
        "Licences to verify: 1",
        "Reports to review: 3",
        "Deletion requests: 1",
    ]


async def test_empty_queues_send_no_mail(member, run_task, mailbox):
    await run_task("remind_operators")

    assert len(mailbox) == 0
