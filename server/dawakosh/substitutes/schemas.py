from datetime import datetime
from enum import StrEnum

from pydantic import Field

from dawakosh.catalogue.models import Schedule
from dawakosh.catalogue.packs import PackUnit
from dawakosh.catalogue.schemas import MedicineOutput
from dawakosh.core.schemas import OutputModel, Page


class FormGroup(StrEnum):
    """`same` has the medicine's form, route and release type; `other` has the rest."""

    SAME = "same"
    OTHER = "other"


class UnitPriceOutput(OutputModel):
    paise: int
    unit: PackUnit


class SubstituteOutput(MedicineOutput):
    unit_price: UnitPriceOutput | None
    stockist_count: int = Field(description="In the `stockedIn` city, or else in the user's city.")


class MedicineDetailOutput(MedicineOutput):
    schedule: Schedule | None
    active: bool
    mrp_updated_at: datetime
    is_composition_incomplete: bool
    unit_price: UnitPriceOutput | None
    substitutes: Page[SubstituteOutput] = Field(description="The first page of the same form.")
    substitute_count: int
    other_form_count: int
