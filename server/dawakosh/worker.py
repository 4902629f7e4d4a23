"""Production entry point of background jobs: `celery -A dawakosh.worker worker`, and `beat`."""

from celery.signals import setup_logging

from dawakosh.core.services import get_system_time
from dawakosh.jobs.tasks import create_worker_app
from dawakosh.production.environment import WorkerEnvironment, read_environment
from dawakosh.production.logs import configure_logging


@setup_logging.connect
def replace_celery_logging(**signal_arguments: object) -> None:
    configure_logging()


app = create_worker_app(read_environment(WorkerEnvironment), get_system_time)
