"""The application factory, which the production, development and test entry points share."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.staticfiles import StaticFiles

from dawakosh.core.cache_control import NoStoreMiddleware
from dawakosh.core.database import create_database_engine, create_session_factory
from dawakosh.core.dependencies import AppContext
from dawakosh.core.error_handlers import register_error_handlers
from dawakosh.core.error_responses import declare_errors
from dawakosh.core.garbage_collection import raise_collection_threshold
from dawakosh.core.request_guards import (
    DEFAULT_MAX_BODY_BYTES,
    BodyLimitErrorMiddleware,
    NulQueryMiddleware,
)
from dawakosh.core.services import Services
from dawakosh.core.settings import ApiSettings
from dawakosh.pages.console import API_DESCRIPTION, OPENAPI_TAGS, add_console
from dawakosh.routers import ROUTERS

# Higher levels barely shrink JSON further, and compression runs on the event loop.
GZIP_LEVEL = 4


def create_app(settings: ApiSettings, services: Services) -> FastAPI:
    raise_collection_threshold()
    engine = create_database_engine(settings.database_url, settings.database_pool_size)

    @asynccontextmanager
    async def dispose_engine_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
        yield
        await engine.dispose()

    app = FastAPI(
        title="Dawakosh API",
        description=API_DESCRIPTION,
        openapi_tags=OPENAPI_TAGS,
        version=version("dawakosh"),
        lifespan=dispose_engine_on_shutdown,
        responses=declare_errors(400, 413, 422, 503),
        generate_unique_id_function=lambda route: route.name,
        docs_url=None,
        redoc_url=None,
        swagger_ui_oauth2_redirect_url=None,
    )
    app.state.context = AppContext(settings, services, create_session_factory(engine))
    register_error_handlers(app)
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(NulQueryMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    for router in ROUTERS:
        app.include_router(router, max_body_size=DEFAULT_MAX_BODY_BYTES)
    app.mount("/static", StaticFiles(packages=[("dawakosh.pages", "static")]))
    add_console(app)
    return app
