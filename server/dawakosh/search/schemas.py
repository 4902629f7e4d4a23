from pydantic import Field

from dawakosh.catalogue.schemas import MedicineOutput
from dawakosh.core.schemas import OutputModel


class SearchResultOutput(MedicineOutput):
    is_approximate: bool = Field(
        description="The spelling, variant, strength or form differs from the query's."
    )


class SearchResultsOutput(OutputModel):
    items: list[SearchResultOutput] = Field(description="Exact matches, then approximate ones.")
