"""The job queue as the API and the worker both see it."""

import asyncio
import logging

from celery import Celery
from kombu.exceptions import OperationalError

from dawakosh.core.errors import ServiceUnavailableError
from dawakosh.core.services import OtpMessage

DELIVER_OTP_TASK = "deliver_otp"
BROKER_TIMEOUT_SECONDS = 2
# A job that a dead worker held returns to the queue after this time. The default, one hour,
# would outlast the code. It must exceed the longest retry delay plus the gateway timeouts.
VISIBILITY_TIMEOUT_SECONDS = 30

logger = logging.getLogger(__name__)


def create_celery_app(broker_url: str) -> Celery:
    celery_app = Celery("dawakosh", broker=broker_url)
    celery_app.conf.update(
        task_ignore_result=True,
        broker_transport_options={
            "visibility_timeout": VISIBILITY_TIMEOUT_SECONDS,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
        # One immediate retry replaces a stale connection; an outage must fail before the app's
        # 10 s timeout.
        task_publish_retry_policy={"max_retries": 1, "interval_start": 0, "interval_step": 0},
    )
    return celery_app


async def enqueue_otp(celery_app: Celery, message: OtpMessage) -> None:
    """Queue `message` for delivery, or raise ServiceUnavailableError."""
    try:
        await asyncio.to_thread(
            celery_app.send_task,
            DELIVER_OTP_TASK,
            args=(message.phone, message.code, message.expires_at),
            # Celery logs this text in place of the arguments.
            argsrepr="(redacted)",
        )
    except OperationalError as error:
        logger.error("Broker unavailable: %s", error)
        raise ServiceUnavailableError from error
