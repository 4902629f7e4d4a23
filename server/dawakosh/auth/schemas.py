from pydantic import Field

from dawakosh.core.phone_numbers import MobileNumber
from dawakosh.core.schemas import InputModel, OutputModel


class OtpRequestInput(InputModel):
    phone: MobileNumber


class OtpRequestOutput(OutputModel):
    resend_after: int = Field(description="Seconds until another code can be requested")


class OtpVerificationInput(InputModel):
    phone: MobileNumber
    code: str = Field(pattern=r"^[0-9]{6}$", examples=["482719"])


class RefreshTokenInput(InputModel):
    refresh_token: str = Field(max_length=1000)


class TokensOutput(OutputModel):
    access_token: str
    refresh_token: str
