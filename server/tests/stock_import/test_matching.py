import pytest
from hypothesis import given, strategies

from dawakosh.stock_import.matching import match_row
from dawakosh.stock_import.report import ItemDescription
from dawakosh.stock_import.terms import extract_row_terms
from tests.stock_import.candidates import build_candidate

CO_AMOXICLAV = "Amoxicillin 500 mg + Clavulanic Acid 125 mg"


def match_text(text, candidates, **cells):
    return match_row(extract_row_terms(ItemDescription(text, **cells)), candidates)


@pytest.mark.parametrize(
    ("text", "expected_name", "other_name"),
    [
        ("DOLO 650MG TAB 15'S 15'S", "Dolo 650 Tablet", "Dolo 500 Tablet"),
        ("**10138 DOLO650#", "Dolo 650 Tablet", "Dolo 500 Tablet"),
        ("DOLO TAB (650MG)", "Dolo 650 Tablet", "Dolo Tablet"),
        ("PAN - D CAP (ALU-ALU)", "Pan-D Capsule PR", "Pan 40 Tablet"),
        ("TELMA AM 80", "Telma 80-AM Tablet", "Telma 80 Tablet"),
        ("TELMA H TAB", "Telma H Tablet", "Telma 80-H Tablet"),
        ("MEROZA 1 GM INJ", "Meroza 1000mg Injection", "Meroza 500mg Injection"),
        ("ZOLPIX CR 12.50", "Zolpix 12.5mg Tablet CR", "Zolpix 12.5mg Tablet"),
        ("MOXEL 250 TAB", "Moxel 250mg Tablet", "Moxel 250mg Tablet DT"),
        ("NIFEDA RTD", "Nifeda Retard Tablet SR", "Nifeda Tablet"),
        ("ACENEXT P TAB", "Acenext P 100mg/325mg Tablet", "Acenext 100mg Tablet"),
        ("SITAVEL M 500", "Sitavel-M 50/500 Tablet", "Sitavel-M 50/1000 Tablet"),
        ("CETROVIA SYP", "Cetrovia Oral Suspension Mango Sugar Free", "Cetrovia Tablet"),
        ("CETROVIA 60ML", "Cetrovia Syrup", "Cetrovia Tablet"),
        ("CETROVIA 10X10", "Cetrovia Tablet", "Cetrovia Syrup"),
        ("DIGEL SYP (MINT)", "Digel Syrup Mint", "Digel Syrup Orange"),
        ("MOXIVEL E/D 5ML", "Moxivel Eye Drop", "Moxivel Ear Drop"),
        ("LULIVEL CREA", "Lulivel Cream", "Lulivel Lotion"),
    ],
)
def test_trade_spelling_is_matched(text, expected_name, other_name):
    match = match_text(text, [build_candidate(other_name), build_candidate(expected_name)])

    assert match.medicine.name == expected_name


@pytest.mark.parametrize(
    ("text", "names", "expected_reason"),
    [
        ("THYRONORM", ["Thyronorm 25mcg Tablet", "Thyronorm 50mcg Tablet"], "strength_missing"),
        ("ENACE D 5 TAB", ["Enace 5 Tablet", "Enace D 10 Tablet"], "strength_differs"),
        ("BISODER AM 5", ["Bisoder AM 5mg/2.5mg Tablet"], "strength_missing"),
        ("FOLITRAX 25", ["Folitrax 2.5 Tablet"], "strength_differs"),
        ("NERVO 500MG", ["Nervo 500mcg Tablet"], "strength_differs"),
        ("AMLOVEL 5/5", ["Amlovel 5mg/10mg Tablet"], "strength_differs"),
        ("ZERODOL SP", ["Zerodol-P Tablet", "Zerodol Spas Tablet"], "variant_differs"),
        ("HEMAVANTA XT", ["Hemavanta Forte Paediatric Iron and Zinc Syrup"], "variant_differs"),
        ("DIABETROL TAB", ["Diabetrol SR Tablet"], "variant_differs"),
        ("METFOR 500 SR", ["Metfor 500 Tablet"], "variant_differs"),
        ("PANDERM + CREAM", ["Panderm Cream"], "variant_differs"),
        ("SECNIL (FORTE) TAB", ["Secnil Tablet"], "variant_differs"),
        ("FLAGYL-OF SUSP", ["Flagyl Suspension"], "variant_differs"),
        ("MUPI SOFT OINT", ["Mupi Ointment"], "variant_differs"),
        ("HUMALOG INJ", ["Humalog Mix 25 Injection"], "variant_differs"),
        ("ACEVEL TAB", ["Acevel Tablet MR"], "variant_differs"),
        ("EFON 20 TAB", ["Efon 20mg Capsule"], "form_differs"),
        ("PANCURE 2 ML", ["Pancure 40mg Tablet"], "form_differs"),
        ("CIPLOX EAR DROPS", ["Ciplox Eye Drop"], "form_differs"),
        ("PIODINE 10 15GM", ["Piodine 10 Solution"], "form_differs"),
        ("SECNIL", ["Secnil Kit"], "form_differs"),
        ("EPISERT CERAM", ["Episert Cream"], "spelling_differs"),
        ("MOXAVEN 500 CAP", ["Moxavane 500 Capsule"], "spelling_differs"),
        ("CEF OZ TAB", ["Cefoz Tablet"], "spelling_differs"),
        ("DOLO", ["Dolo Drops", "Dolo 650 Tablet"], "several_matches"),
        ("WYMOX 250", ["Wymox 250mg Capsule", "Wymox 250mg Tablet DT"], "several_matches"),
        ("TELMA 40 (H)", ["Telma 40 Tablet", "Telma H 40 Tablet"], "several_matches"),
    ],
)
def test_doubtful_row_needs_review_without_preselection(text, names, expected_reason):
    match = match_text(text, [build_candidate(name) for name in names])

    assert (match.status, match.review_reason) == ("needs_review", expected_reason)
    assert match.medicine is None


@pytest.mark.parametrize(
    ("text", "name", "composition"),
    [
        ("SECNIL FORTE 1GM", "Secnil Forte Tablet", "Secnidazole 1000 mg"),
        ("MOXAVANE CV 625", "Moxavane CV 500mg/125mg Tablet", CO_AMOXICLAV),
        ("AUGMENTIN 625 TAB", "Augmentin 625 Duo Tablet", CO_AMOXICLAV),
        ("DOLO 650 PARACETAMOL", "Dolo 650 Tablet", "Paracetamol 650 mg"),
    ],
)
def test_composition_explains_row(text, name, composition):
    assert match_text(text, [build_candidate(name, composition=composition)]).status == "matched"


def test_second_salt_strength_does_not_replace_named_strength():
    composition = "Rosuvastatin 20 mg + Ezetimibe 10 mg"
    candidate = build_candidate("Rosuvas EZ 20 Tablet", composition=composition)

    assert match_text("ROSUVAS EZ 10", [candidate]).review_reason == "strength_differs"


def test_number_after_tablet_is_not_taken_for_pack_count():
    candidate = build_candidate("Atorva 20 Tablet", pack="strip of 10 tablets")

    assert match_text("ATORVA TAB 10", [candidate]).review_reason == "strength_differs"


@pytest.mark.parametrize(
    ("text", "pack_cell", "expected_pack"),
    [
        ("LUNAVEL CREAM 30GM", "", "tube of 30 gm"),
        ("LUNAVEL CREAM", "30 G", "tube of 30 gm"),
        ("LUNAVEL CREAM 50GM", "", "tube of 10 gm"),
        ("LUNAVEL CREAM", "", "tube of 10 gm"),
    ],
)
def test_stated_pack_wins_else_best_ranked(text, pack_cell, expected_pack):
    packs = ["tube of 10 gm", "tube of 30 gm"]
    candidates = [build_candidate("Lunavel Cream", pack=pack) for pack in packs]

    assert match_text(text, candidates, pack=pack_cell).medicine.pack == expected_pack


@pytest.fixture
def namesakes():
    companies = ["Konark Lifecare", "Tapti Labs Ltd"]
    return [build_candidate("Romox 500 Capsule", company=company) for company in companies]


@pytest.mark.parametrize("cells", [{"company": "TAPTI(GEN)"}, {"heading": "M/S TAPTI LABS"}])
def test_company_breaks_tie(namesakes, cells):
    assert match_text("ROMOX 500", namesakes, **cells).medicine.company.name == "Tapti Labs Ltd"


def test_one_name_of_two_companies_needs_review(namesakes):
    assert match_text("ROMOX 500", namesakes).review_reason == "several_matches"


def test_generic_of_other_company_needs_review():
    candidate = build_candidate("Paracetamol Tablet", composition="Paracetamol 500 mg")

    assert match_text("PARACETAMOL TAB", [candidate], company="TAPTI").status == "needs_review"


@given(strategies.text(alphabet="abdlost 0125.()/+'x%*\u0663\u00e9"))
def test_row_without_brand_is_never_matched(text):
    assert match_text(text, [build_candidate("Pantavel 40 Tablet")]).status != "matched"
