from uuid import uuid4

from dawakosh.catalogue.dosage_forms import find_dosage_form
from dawakosh.stock_import.candidates import Candidate


def build_candidate(name, *, composition="", pack="", company="Nilgiri Remedies", active=True):
    return Candidate(
        id=str(uuid4()),
        name=name,
        form=find_dosage_form(name),
        strength="",
        pack=pack,
        composition=composition,
        mrp_paise=5000,
        company_id=str(uuid4()),
        company_name=company,
        active=active,
    )
