"""The settings that the production entry points read from environment variables."""

import sys
from typing import TypeVar

from pydantic import ValidationError
from pydantic_settings import BaseSettings

from dawakosh.core.settings import ApiSettings
from dawakosh.jobs.settings import BrokerSettings, WorkerSettings

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class ApiEnvironment(BaseSettings, ApiSettings, BrokerSettings):
    pass


class WorkerEnvironment(BaseSettings, WorkerSettings):
    pass


def read_environment(settings_type: type[SettingsT]) -> SettingsT:
    """Return the settings, or exit with the name of each missing or invalid variable."""
    try:
        return settings_type()
    except ValidationError as error:
        problems = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        sys.exit("\n".join(["Missing or invalid environment variables:", *problems]))
