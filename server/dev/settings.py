"""Settings for development. None of these secrets protects anything."""

from pydantic import SecretStr
from pydantic_settings import BaseSettings

from dawakosh.core.settings import ApiSettings

RAISED_SMS_LIMIT = 1_000_000


class DevSettings(BaseSettings, ApiSettings):
    database_url: str = "postgresql:///dawakosh_dev"
    token_secret: SecretStr = SecretStr("development-only-token-secret-0000")
    otp_secret: SecretStr = SecretStr("development-only-otp-secret-000000")
    sms_limit_per_number_per_day: int = RAISED_SMS_LIMIT
    sms_limit_per_address_per_hour: int = RAISED_SMS_LIMIT
    sms_limit_per_hour: int = RAISED_SMS_LIMIT
    operating_entity: str = "Dawakosh Trade Services"
    support_email: str = "support@dawakosh.example"
    support_phone: str = "+919000000099"
