from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from dawakosh.catalogue.schemas import MedicineOutput
from dawakosh.core.schemas import InputModel, OutputModel, Page
from dawakosh.firms.schemas import FirmSummaryOutput

MAX_MEDICINE_ID_COUNT = 50_000

MedicineIds = Annotated[list[UUID], Field(max_length=MAX_MEDICINE_ID_COUNT, fail_fast=True)]


class StockListInput(InputModel):
    medicine_ids: MedicineIds


class StockChangesInput(InputModel):
    add_medicine_ids: MedicineIds = Field(default_factory=list)
    remove_medicine_ids: MedicineIds = Field(default_factory=list)

    @field_validator("remove_medicine_ids")
    @classmethod
    def reject_added_ids(cls, medicine_ids: list[UUID], info: ValidationInfo) -> list[UUID]:
        if not set(medicine_ids).isdisjoint(info.data.get("add_medicine_ids", ())):
            raise ValueError("A medicine cannot be added and removed at the same time")
        return medicine_ids


class ListingOutput(OutputModel):
    medicine: MedicineOutput
    updated_at: datetime


class StockListOutput(Page[ListingOutput]):
    total_count: int = Field(description="The length of the whole list, whatever `q` is")
    updated_at: datetime | None = Field(description="The last change or confirmation, if any")


class ReplacePreviewOutput(OutputModel):
    removed_count: int


class StockistFirmOutput(FirmSummaryOutput):
    area: str = Field(description="The firm's area, or its PIN if it gave none")
    phone: str


class StockistOutput(OutputModel):
    firm: StockistFirmOutput
    updated_at: datetime


class MedicineStockistsOutput(Page[StockistOutput]):
    total_count: int
