from uuid import UUID

from dawakosh.core.schemas import OutputModel


class CompanySummaryOutput(OutputModel):
    id: UUID
    name: str


class CompanyContactOutput(OutputModel):
    role: str
    phone: str


class CompanyOutput(CompanySummaryOutput):
    contacts: list[CompanyContactOutput]


class MedicineOutput(OutputModel):
    id: UUID
    name: str
    form: str
    strength: str
    pack: str
    composition: str
    mrp_paise: int
    company: CompanySummaryOutput
