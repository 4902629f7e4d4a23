from typing import Annotated
from uuid import UUID

from pydantic import Field

from dawakosh.core.schemas import InputModel, OutputModel

GeographicName = Annotated[str, Field(min_length=1, max_length=100)]


class CityInput(InputModel):
    name: GeographicName = Field(examples=["Bengaluru"])
    state: GeographicName = Field(examples=["Karnataka"])
    aliases: list[GeographicName] = Field(default=[], max_length=20, examples=[["Bangalore"]])


class CityOutput(OutputModel):
    id: UUID
    name: str
    state: str


class OperatorCityOutput(CityOutput):
    aliases: list[str]
