from typing import Literal

from pydantic import AwareDatetime, Field

from dawakosh.core.schemas import InputModel
from dawakosh.firms.schemas import OwnFirmOutput


class VerificationInput(InputModel):
    verification: Literal["verified", "rejected"]
    reject_reason: str | None = Field(
        default=None,
        max_length=300,
        description="Required for a rejection. The member reads it.",
        examples=["This licence number is not in the state register."],
    )
    updated_at: AwareDatetime = Field(description="The firm's `updatedAt` as it was reviewed")


class FirmReviewOutput(OwnFirmOutput):
    owner_name: str | None
    owner_phone: str
    duplicate_licence_numbers: list[str] = Field(
        description="This firm's licence numbers that another firm also uses"
    )
