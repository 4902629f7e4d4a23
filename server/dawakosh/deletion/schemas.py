from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from dawakosh.core.phone_numbers import MobileNumber
from dawakosh.core.schemas import InputModel, OutputModel


class DeletionFormInput(InputModel):
    """The page's fields as typed. Each step validates its own, so that errors show on the page."""

    step: Literal["send_code", "confirm_code", "lost_sim"]
    phone: str = ""
    code: str = ""
    contact: str = ""


class LostSimInput(InputModel):
    phone: MobileNumber
    contact: str = Field(min_length=5, max_length=200)


class DeletionRequestOutput(OutputModel):
    id: UUID
    phone: str
    firm_name: str | None
    is_confirmed: bool = Field(description="Whether the requester entered the number's OTP")
    contact: str | None = Field(description="How to reach a requester who lost the SIM")
    created_at: datetime
    deadline: datetime
