"""Production entry point of the API: `uvicorn dawakosh.main:app`."""

from dawakosh.production.app import create_production_app
from dawakosh.production.environment import ApiEnvironment, read_environment
from dawakosh.production.logs import configure_logging

configure_logging()
app = create_production_app(read_environment(ApiEnvironment))
