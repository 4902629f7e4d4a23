"""Typed settings. Only the entry points read them from the environment."""

from pydantic import BaseModel, Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseModel):
    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class DatabaseEnvironment(BaseSettings, DatabaseSettings):
    """DATABASE_URL, the only variable that migrations and commands need."""


class ApiSettings(DatabaseSettings):
    database_pool_size: PositiveInt = 10
    token_secret: SecretStr = Field(min_length=32)
    otp_secret: SecretStr = Field(min_length=32)
    sms_limit_per_number_per_day: PositiveInt = 10
    sms_limit_per_address_per_hour: PositiveInt = 200
    sms_limit_per_hour: PositiveInt = 5000
    operating_entity: str = Field(min_length=1)
    support_email: str = Field(min_length=1)
    support_phone: str = Field(min_length=1)
