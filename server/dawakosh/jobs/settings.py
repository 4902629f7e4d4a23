from pydantic import BaseModel, Field, SecretStr

from dawakosh.adapters.kannel import KannelSettings
from dawakosh.adapters.smtp import SmtpSettings
from dawakosh.core.settings import DatabaseSettings


class BrokerSettings(BaseModel):
    redis_url: SecretStr = Field(min_length=1)


class WorkerSettings(DatabaseSettings, BrokerSettings, KannelSettings, SmtpSettings):
    """The worker does not receive the token and OTP secrets."""
