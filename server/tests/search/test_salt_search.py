import pytest

from tests.factories.catalogue import create_medicine

COMPOSITION_BY_NAME = {
    "Zerodol-P Tablet": "Aceclofenac 100 mg + Paracetamol 325 mg",
    "Dolo 650 Tablet": "Paracetamol 650 mg",
    "Calpol 500 Tablet": "Paracetamol 500 mg",
    "Pacimol 650 Tablet": "Paracetamol 650 mg",
    "Crocin Syrup": "Paracetamol 120mg/5ml",
    "Metolar XR Capsule": "Metoprolol Succinate 50 mg",
    "Met XL Tablet": "Metoprolol Succinate 25 mg",
    "Lantus Injection": "Insulin Glargine 100 IU",
}


@pytest.fixture(autouse=True)
async def catalogue(session):
    for name, composition in COMPOSITION_BY_NAME.items():
        await create_medicine(session, name, composition=composition)


async def test_salt_lists_its_medicines_by_rank_then_its_combinations(search_medicines):
    rows = await search_medicines("paracetamol")

    assert [row["name"] for row in rows] == [
        "Dolo 650 Tablet",
        "Calpol 500 Tablet",
        "Pacimol 650 Tablet",
        "Crocin Syrup",
        "Zerodol-P Tablet",
    ]
    assert not any(row["isApproximate"] for row in rows)


@pytest.mark.parametrize(
    ("text", "expected_names"),
    [
        ("paracetamol 650", ["Dolo 650 Tablet", "Pacimol 650 Tablet"]),
        ("PARACETAMOL TABLETS IP 500 mg", ["Calpol 500 Tablet"]),
        ("paracetamol syp", ["Crocin Syrup"]),
        ("paracetamol + aceclofenac", ["Zerodol-P Tablet"]),
        ("aceclofenac 100 paracetamol 325", ["Zerodol-P Tablet"]),
        ("metoprolol 25", ["Met XL Tablet"]),
        ("glargine", ["Lantus Injection"]),
        ("aceclo", ["Zerodol-P Tablet"]),
    ],
)
async def test_salts_strength_and_form_narrow_the_exact_matches(
    search_medicines, text, expected_names
):
    rows = await search_medicines(text)

    assert [row["name"] for row in rows if not row["isApproximate"]] == expected_names


async def test_misspelt_salt_gives_approximate_matches(search_medicines):
    rows = await search_medicines("parasetmol")

    assert [row["isApproximate"] for row in rows] == [True] * 5


async def test_salt_as_printed_on_a_pack_is_found(search_names):
    assert (await search_names("Aceclofenac Sodium and Paracetamol Tablets"))[
        0
    ] == "Zerodol-P Tablet"


async def test_brand_is_found_by_a_strength_that_its_name_omits(search_medicines):
    first_row, *_ = await search_medicines("metolar xr 50")

    assert (first_row["name"], first_row["isApproximate"]) == ("Metolar XR Capsule", False)


async def test_medicine_named_after_its_salt_is_listed_once(session, search_names):
    await create_medicine(session, "Aceclofenac Tablet", composition="Aceclofenac 100 mg")

    assert await search_names("aceclofenac") == ["Aceclofenac Tablet", "Zerodol-P Tablet"]
