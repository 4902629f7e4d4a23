from datetime import datetime
from uuid import UUID

from pydantic import Field

from dawakosh.catalogue.models import (
    MAX_COMPOSITION_LENGTH,
    MAX_LABEL_LENGTH,
    MAX_MRP_PAISE,
    MAX_NAME_LENGTH,
    MAX_RANK,
    Schedule,
)
from dawakosh.catalogue.schemas import MedicineOutput
from dawakosh.core.phone_numbers import BusinessNumber
from dawakosh.core.schemas import InputModel, OutputModel

MAX_CONTACT_COUNT = 50
MAX_LISTED_ERROR_COUNT = 10_000


class CompanyContactInput(InputModel):
    role: str = Field(min_length=1, max_length=MAX_LABEL_LENGTH, examples=["Regional depot"])
    phone: BusinessNumber


class CompanyInput(InputModel):
    name: str = Field(min_length=1, max_length=MAX_NAME_LENGTH, examples=["Nilgiri Remedies"])
    contacts: list[CompanyContactInput] | None = Field(
        default=None,
        max_length=MAX_CONTACT_COUNT,
        description="Replaces the stored contacts. When omitted, they are kept.",
    )


class MedicineInput(InputModel):
    """In an edit, an omitted optional field keeps its stored value."""

    name: str = Field(min_length=1, max_length=MAX_NAME_LENGTH, examples=["Pantavel DSR"])
    company_id: UUID
    pack: str = Field(min_length=1, max_length=MAX_LABEL_LENGTH, examples=["Strip of 10 capsules"])
    mrp_paise: int = Field(ge=1, le=MAX_MRP_PAISE, examples=[16450])
    composition: str = Field(
        min_length=1,
        max_length=MAX_COMPOSITION_LENGTH,
        description="Every salt with its strength, separated by `+`.",
        examples=["Pantoprazole 40 mg + Domperidone 30 mg"],
    )
    form: str | None = Field(
        default=None,
        max_length=MAX_LABEL_LENGTH,
        description="May include the route or release type. Derived from name and pack when empty.",
        examples=["capsule SR"],
    )
    strength: str | None = Field(
        default=None,
        max_length=MAX_COMPOSITION_LENGTH,
        description="Derived from the composition when empty.",
        examples=["40 mg + 30 mg"],
    )
    schedule: Schedule | None = Field(default=None, examples=["H"])
    active: bool = Field(default=True, description="False hides it from search and substitutes.")
    rank: int | None = Field(
        default=None,
        ge=0,
        le=MAX_RANK,
        description="Breaks search ties, lowest first. A new medicine ranks last by default.",
        examples=[100],
    )
    confirm_composition: bool = Field(
        default=False,
        description="Confirms that an unchanged composition, imported as incomplete, has every "
        "salt. It does not replace a missing strength or formulation.",
    )


class OperatorMedicineOutput(MedicineOutput):
    form: str = Field(description="As the operator stated it, or else as derived.")
    form_key: str
    composition_key: str | None
    is_composition_incomplete: bool
    schedule: Schedule | None
    active: bool
    rank: int
    mrp_updated_at: datetime


class CatalogueRowErrorOutput(OutputModel):
    row_number: int
    message: str


class CatalogueImportOutput(OutputModel):
    created_count: int
    updated_count: int
    unchanged_count: int
    skipped_count: int
    incomplete_composition_count: int
    warnings: list[str]
    errors: list[CatalogueRowErrorOutput] = Field(
        description=f"The first {MAX_LISTED_ERROR_COUNT:,} skipped rows."
    )
