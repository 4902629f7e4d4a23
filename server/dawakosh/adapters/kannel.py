"""Sends sign-in codes through the sendsms interface of a Kannel gateway."""

import math
from datetime import timedelta
from urllib.parse import urlencode

import httpx
from pydantic import BaseModel, Field, HttpUrl, SecretStr

from dawakosh.core.services import OtpMessage

GATEWAY_TIMEOUT_SECONDS = 5
CODE_PLACEHOLDER = "{code}"


class KannelSettings(BaseModel):
    kannel_url: HttpUrl
    kannel_username: str = Field(min_length=1)
    kannel_password: SecretStr = Field(min_length=1)
    sms_sender_id: str = Field(min_length=1)
    # Carriers drop a text that differs from the template registered under `sms_dlt_template_id`.
    sms_template: str = Field(pattern=r"\{code\}")
    sms_dlt_entity_id: str = Field(min_length=1)
    sms_dlt_template_id: str = Field(min_length=1)


class RetryableSmsError(Exception):
    """The gateway is unreachable or overloaded."""


class PermanentSmsError(Exception):
    """The gateway refused the request, and would refuse it again."""


def send_otp_sms(settings: KannelSettings, message: OtpMessage, validity: timedelta) -> None:
    """Hand `message` to the gateway, which discards it after `validity`."""
    dlt_ids = {
        "dlt_entity_id": settings.sms_dlt_entity_id,
        "dlt_template_id": settings.sms_dlt_template_id,
    }
    headers = {
        "Content-Type": "text/plain",
        "X-Kannel-Username": settings.kannel_username,
        "X-Kannel-Password": settings.kannel_password.get_secret_value(),
        "X-Kannel-From": settings.sms_sender_id,
        "X-Kannel-To": message.phone.removeprefix("+"),
        "X-Kannel-Validity": str(math.ceil(validity / timedelta(minutes=1))),
        "X-Kannel-Meta-Data": f"?smpp?{urlencode(dlt_ids)}",
    }
    text = settings.sms_template.replace(CODE_PLACEHOLDER, message.code)
    try:
        response = httpx.post(
            str(settings.kannel_url), content=text, headers=headers, timeout=GATEWAY_TIMEOUT_SECONDS
        )
    except httpx.TransportError as error:
        raise RetryableSmsError(f"Kannel is unreachable: {type(error).__name__}") from error

    if not response.is_success:
        error_type = RetryableSmsError if response.is_server_error else PermanentSmsError
        raise error_type(f"Kannel answered {response.status_code}: {response.text}")
