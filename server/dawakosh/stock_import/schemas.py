from enum import StrEnum
from uuid import UUID

from pydantic import Field

from dawakosh.catalogue.schemas import MedicineOutput
from dawakosh.core.schemas import InputModel, OutputModel
from dawakosh.stock_import.report import FILE_LIMITS, MAX_TEXT_LENGTH


class RowStatus(StrEnum):
    MATCHED = "matched"
    NEEDS_REVIEW = "needs_review"
    NOT_FOUND = "not_found"
    OUT_OF_STOCK = "out_of_stock"


class ReviewReason(StrEnum):
    STRENGTH_MISSING = "strength_missing"
    STRENGTH_DIFFERS = "strength_differs"
    VARIANT_DIFFERS = "variant_differs"
    FORM_DIFFERS = "form_differs"
    SPELLING_DIFFERS = "spelling_differs"
    SEVERAL_MATCHES = "several_matches"


class ImportRowOutput(OutputModel):
    row_number: int
    text: str
    status: RowStatus
    review_reason: ReviewReason | None = Field(description="Set only for `needs_review`")
    medicine: MedicineOutput | None = Field(description="Set only for `matched`")
    candidates: list[MedicineOutput] = Field(description="For `needs_review`, closest first")


class ImportPreviewOutput(OutputModel):
    rows: list[ImportRowOutput]


class ImportMappingInput(InputModel):
    text: str = Field(min_length=1, max_length=MAX_TEXT_LENGTH, description="A preview row's text")
    medicine_id: UUID


class ImportMappingsInput(InputModel):
    mappings: list[ImportMappingInput] = Field(max_length=FILE_LIMITS.max_rows, fail_fast=True)
