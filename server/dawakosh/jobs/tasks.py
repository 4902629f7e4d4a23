"""The worker's tasks and their schedule."""

import asyncio
import logging
from collections.abc import Callable
from datetime import datetime

from celery import Celery
from celery.schedules import crontab

from dawakosh.adapters.kannel import RetryableSmsError, send_otp_sms
from dawakosh.core.services import OtpMessage
from dawakosh.jobs.broker import DELIVER_OTP_TASK, create_celery_app
from dawakosh.jobs.cleanup import run_cleanup
from dawakosh.jobs.queue_reminder import send_queue_reminder
from dawakosh.jobs.settings import WorkerSettings

MAX_RETRY_DELAY_SECONDS = 10

logger = logging.getLogger(__name__)


def create_worker_app(settings: WorkerSettings, get_time: Callable[[], datetime]) -> Celery:
    celery_app = create_celery_app(settings.redis_url.get_secret_value())

    # Acknowledged after it ran, so that a delivery survives the loss of its worker.
    @celery_app.task(
        name=DELIVER_OTP_TASK,
        shared=False,
        acks_late=True,
        reject_on_worker_lost=True,
        autoretry_for=(RetryableSmsError,),
        retry_backoff=True,
        retry_backoff_max=MAX_RETRY_DELAY_SECONDS,
        max_retries=None,
    )
    def deliver_otp(phone: str, code: str, expires_at: datetime) -> None:
        now = get_time()
        if now >= expires_at:
            logger.warning("Dropped an SMS whose code expired at %s", expires_at)
            return
        send_otp_sms(settings, OtpMessage(phone, code, expires_at), validity=expires_at - now)

    @celery_app.task(name="remind_operators", shared=False)
    def remind_operators() -> None:
        asyncio.run(send_queue_reminder(settings))

    @celery_app.task(name="clean_up_database", shared=False)
    def clean_up_database() -> None:
        asyncio.run(run_cleanup(settings.database_url, get_time()))

    celery_app.conf.beat_schedule = {
        task.name: {"task": task.name, "schedule": crontab(minute=0)}
        for task in (remind_operators, clean_up_database)
    }
    return celery_app
