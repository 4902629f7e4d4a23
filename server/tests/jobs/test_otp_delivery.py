import logging
import queue
from datetime import timedelta

import pytest
from celery.contrib.testing.worker import start_worker
from celery.worker.state import active_requests

from dawakosh.core.services import OtpMessage
from dawakosh.jobs.broker import DELIVER_OTP_TASK, enqueue_otp
from tests.support import START_TIME

MESSAGE = OtpMessage("+919000000001", "048271", START_TIME + timedelta(minutes=5))
DELIVERY_TIMEOUT_SECONDS = 30


def deliver_message(worker_app):
    """Run the task in this thread, where Celery retries without a delay."""
    arguments = (MESSAGE.phone, MESSAGE.code, MESSAGE.expires_at)
    return worker_app.tasks[DELIVER_OTP_TASK].apply(arguments)


def test_sms_follows_gateway_contract(worker_app, gateway):
    deliver_message(worker_app)

    request = gateway.requests.get_nowait()
    assert request.text == "048271 is your Dawakosh code."
    assert {name: value for name, value in request.headers.items() if "Kannel" in name} == {
        "X-Kannel-Username": "dawakosh",
        "X-Kannel-Password": "gateway-password",
        "X-Kannel-From": "DWKOSH",
        "X-Kannel-To": "919000000001",
        "X-Kannel-Validity": "5",
        "X-Kannel-Meta-Data": "?smpp?dlt_entity_id=1101&dlt_template_id=1107",
    }


def test_sms_survives_gateway_outage(worker_app, gateway):
    statuses = iter([None, 503, None, 503, 202])
    gateway.get_status = lambda: next(statuses)

    result = deliver_message(worker_app)

    assert (result.state, gateway.requests.qsize()) == ("SUCCESS", 5)


def test_sms_is_dropped_when_its_code_expires(worker_app, gateway, clock):
    def fail_after_one_minute():
        clock.advance(minutes=1)
        return 503

    gateway.get_status = fail_after_one_minute

    deliver_message(worker_app)

    assert gateway.requests.qsize() == 5


@pytest.mark.parametrize("status", [400, 403, 404])
def test_permanent_refusal_is_not_retried(worker_app, gateway, status):
    gateway.get_status = lambda: status

    result = deliver_message(worker_app)

    assert (result.state, gateway.requests.qsize()) == ("FAILURE", 1)


async def test_sms_queued_while_worker_is_stopped_is_delivered(worker_app, gateway):
    await enqueue_otp(worker_app, MESSAGE)

    with start_worker(worker_app, perform_ping_check=False):
        request = gateway.requests.get(timeout=DELIVERY_TIMEOUT_SECONDS)

    assert MESSAGE.code in request.text


async def test_sms_stays_in_broker_while_worker_delivers_it(worker_app, gateway):
    acknowledgements = queue.Queue()

    def record_acknowledgement():
        acknowledgements.put([request.acknowledged for request in active_requests])
        return 202

    gateway.get_status = record_acknowledgement
    await enqueue_otp(worker_app, MESSAGE)

    with start_worker(worker_app, perform_ping_check=False):
        assert acknowledgements.get(timeout=DELIVERY_TIMEOUT_SECONDS) == [False]


async def test_worker_log_holds_no_code_or_number(worker_app, gateway, caplog):
    caplog.set_level(logging.INFO, "celery")
    await enqueue_otp(worker_app, MESSAGE)

    with start_worker(worker_app, perform_ping_check=False, loglevel=logging.INFO):
        gateway.requests.get(timeout=DELIVERY_TIMEOUT_SECONDS)

    assert DELIVER_OTP_TASK in caplog.text
    assert [secret for secret in (MESSAGE.code, MESSAGE.phone) if secret in caplog.text] == []
