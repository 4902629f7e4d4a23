from functools import partial

from starlette.types import ASGIApp

from dawakosh.app import create_app
from dawakosh.auth.otp import generate_random_otp
from dawakosh.core.services import Services, get_system_time
from dawakosh.jobs.broker import create_celery_app, enqueue_otp
from dawakosh.production.environment import ApiEnvironment
from dawakosh.production.https import HttpsOnlyMiddleware
from dawakosh.production.logs import RequestLogMiddleware


def create_production_app(settings: ApiEnvironment) -> ASGIApp:
    celery_app = create_celery_app(settings.redis_url.get_secret_value())
    services = Services(
        get_time=get_system_time,
        generate_otp=generate_random_otp,
        dispatch_otp=partial(enqueue_otp, celery_app),
    )
    # Wrapping, unlike `add_middleware`, also covers the 500 response.
    return RequestLogMiddleware(HttpsOnlyMiddleware(create_app(settings, services)))
