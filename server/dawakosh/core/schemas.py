"""Base classes of request and response bodies, whose JSON fields are camelCase."""

import unicodedata
from typing import Generic, TypeVar

from pydantic import BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel

NUL_CHARACTER_MESSAGE = "This text has a character that cannot be saved"
# Unicode control, format and separator characters.
INVISIBLE_CATEGORIES = {"Cc", "Cf", "Zl", "Zp", "Zs"}

ItemT = TypeVar("ItemT")


class InputModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, str_strip_whitespace=True
    )

    @field_validator("*", mode="before")
    @classmethod
    def reject_nul_characters(cls, value: object) -> object:
        items = value if isinstance(value, list) else [value]
        if any(isinstance(item, str) and "\0" in item for item in items):
            raise ValueError(NUL_CHARACTER_MESSAGE)
        return value

    @field_validator("*", mode="before")
    @classmethod
    def clear_invisible_text(cls, value: object) -> object:
        """Stripping whitespace keeps zero-width characters, which would pass `min_length`."""
        is_invisible = isinstance(value, str) and all(
            unicodedata.category(character) in INVISIBLE_CATEGORIES for character in value
        )
        return "" if is_invisible else value


class OutputModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class Page(OutputModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None
