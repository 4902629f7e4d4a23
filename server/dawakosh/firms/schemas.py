from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AliasPath, Field, field_validator

from dawakosh.auth.models import Role
from dawakosh.core.phone_numbers import BusinessNumber
from dawakosh.core.schemas import InputModel, OutputModel
from dawakosh.firms import identifiers
from dawakosh.firms.models import FirmType, Verification

# The patterns describe the normalised values. The app's forms read them from the OpenAPI file.
LicenceNumber = Annotated[
    str,
    Field(json_schema_extra={"pattern": identifiers.LICENCE_NUMBER_PATTERN}),
    AfterValidator(identifiers.parse_licence_number),
]
Gstin = Annotated[
    str,
    Field(json_schema_extra={"pattern": identifiers.GSTIN_PATTERN}),
    AfterValidator(identifiers.parse_gstin),
]
Pin = Annotated[
    str,
    Field(json_schema_extra={"pattern": identifiers.PIN_PATTERN}),
    AfterValidator(identifiers.parse_pin),
]


class FirmInput(InputModel):
    name: str = Field(min_length=1, max_length=120)
    type: FirmType
    address: str = Field(min_length=1, max_length=200)
    area: str | None = Field(default=None, max_length=60)
    city_id: UUID
    pin: Pin
    licence_numbers: list[LicenceNumber] = Field(max_length=3, json_schema_extra={"minItems": 1})
    gstin: Gstin | None = None
    phone: BusinessNumber | None = Field(default=None, description="Defaults to the sign-in number")

    @field_validator("area", "gstin", "phone", mode="before")
    @classmethod
    def convert_blank_to_none(cls, value: object) -> object:
        return None if isinstance(value, str) and not value.strip() else value

    @field_validator("licence_numbers")
    @classmethod
    def deduplicate_licence_numbers(cls, licence_numbers: list[str]) -> list[str]:
        if not licence_numbers:
            raise ValueError("Licence number required")
        return list(dict.fromkeys(licence_numbers))


class ProfileInput(InputModel):
    name: str = Field(min_length=1, max_length=100)
    consent: bool = Field(description="The user agrees to: I am a licensed trade business")
    firm: FirmInput

    @field_validator("consent")
    @classmethod
    def require_consent(cls, consent: bool) -> bool:
        if not consent:
            raise ValueError("Confirm that you are a licensed trade business")
        return consent


class FirmSummaryOutput(OutputModel):
    id: UUID
    name: str
    type: FirmType
    verified: bool


class FirmContactOutput(FirmSummaryOutput):
    """What other members may see: no licence numbers, GSTIN or person's name."""

    address: str
    area: str | None
    city: str = Field(validation_alias=AliasPath("city", "name"))
    state: str = Field(validation_alias=AliasPath("city", "state"))
    pin: str
    phone: str


class FirmOutput(FirmContactOutput):
    is_blocked: bool


class OwnFirmOutput(FirmContactOutput):
    city_id: UUID
    licence_numbers: list[str]
    gstin: str | None
    verification: Verification
    reject_reason: str | None
    updated_at: datetime


class NotificationPrefsOutput(OutputModel):
    comments: bool
    feed: bool


class ProfileOutput(OutputModel):
    id: UUID
    phone: str
    name: str | None
    role: Role
    firm: OwnFirmOutput | None = Field(description="Null before Firm setup")
    notification_prefs: NotificationPrefsOutput
