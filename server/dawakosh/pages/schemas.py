from typing import Self

from dawakosh.core.schemas import OutputModel
from dawakosh.core.settings import ApiSettings


class SupportOutput(OutputModel):
    operating_entity: str
    email: str
    phone: str

    @classmethod
    def from_settings(cls, settings: ApiSettings) -> Self:
        return cls(
            operating_entity=settings.operating_entity,
            email=settings.support_email,
            phone=settings.support_phone,
        )
