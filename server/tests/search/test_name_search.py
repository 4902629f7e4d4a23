import pytest

from tests.factories.catalogue import create_medicine

# Each expected medicine is created last, so that it has the worst rank and must win on its text.
EXACT_CASES = [
    ("dolo650", ["Dolo 500 Tablet", "Dolopar 650 Tablet"], "Dolo 650 Tablet"),
    ("DOLO-650", ["Dolo 500 Tablet", "Dolopar 650 Tablet"], "Dolo 650 Tablet"),
    ("DOLO 650 TAB 15'S", ["Dolo 15 Tablet", "Dolo 650 Syrup"], "Dolo 650 Tablet"),
    ("dolo 6", ["Dolo 500 Tablet", "Dolo Drops"], "Dolo 650 Tablet"),
    ("zerodol sp", ["Zerodol Spas Tablet", "Zerodol Tablet"], "Zerodol-SP Tablet"),
    ("ZERODOLSP", ["Zerodol Spas Tablet", "Zerodol-S Tablet"], "Zerodol-SP Tablet"),
    ("zero dol", ["Zerodol-P Tablet", "Zero Tablet"], "Zerodol Tablet"),
    ("montair lc", ["Montair LC Kid Tablet"], "Montair-LC Tablet"),
    ("pan d", ["Pan 40 Tablet", "Panderm Cream", "Pan DSR Capsule"], "Pan-D Capsule PR"),
    ("pan", ["Pantop 40 Tablet", "Pan-D Capsule"], "Pan 40 Tablet"),
    ("Folitrax 2.5", ["Folitrax 25 Tablet"], "Folitrax 2.5 Tablet"),
    ("thyronorm 125", ["Thyronorm 12.5mcg Tablet"], "Thyronorm 125mcg Tablet"),
    ("thyronorm 25", ["Thyronorm 250mcg Tablet"], "Thyronorm 25mcg Tablet"),
    ("gemer 2/5", ["Gemer 25 Tablet"], "Gemer 2mg/5mg Tablet"),
    ("PARACIP™ 500", ["Paracip TM 500 Tablet", "Paracip 650 Tablet"], "Paracip 500 Tablet"),
    ("Paracip® 500", ["Paracip 650 Tablet"], "Paracip 500 Tablet"),
    ("Fucidincream", ["Fucidin Ointment", "Fucidin H Cream"], "Fucidin Cream"),
    ("FUCIDINCRM 15GM", ["Fucidin Ointment"], "Fucidin Cream"),
    ("GLYCOMET SR 500", ["Glycomet 500 Tablet"], "Glycomet 500mg Tablet SR"),
    ("monocef 1000", ["Monocef 500mg Injection"], "Monocef 1gm Injection"),
    ("ciplox ear drops", ["Ciplox Eye Drop"], "Ciplox Ear Drop"),
    ("rabies vaccine", ["Rabies Injection"], "Rabies Vaccine Adult"),
    ("mixtard 30", ["Human Mixtard 50 Injection"], "Human Mixtard 30 Injection"),
    ("t bact", ["T Beta Ointment"], "T-Bact 2% Ointment"),
    ("ci", ["Clavam 625 Tablet"], "Cilacar 10 Tablet"),
]

APPROXIMATE_CASES = [
    ("D0L0 65O", ["Dolo 500 Tablet", "D Loz 65 Tablet"], "Dolo 650 Tablet"),
    ("ALPRAX O.S", ["Alprax 5 Tablet"], "Alprax 0.5mg Tablet"),
    ("ATEN 2S", ["Aten 50 Tablet"], "Aten 25 Tablet"),
    ("Ornez 20", ["Ornof 20 Tablet"], "Omez 20 Capsule"),
    ("dlo 650", ["Dolo 500 Tablet"], "Dolo 650 Tablet"),
    ("azitrhal 500", ["Azithral 250 Tablet"], "Azithral 500 Tablet"),
    ("ogmentin 625", ["Augmentin 375 Tablet"], "Augmentin 625 Duo Tablet"),
    ("augnen", ["Augpen 625 Tablet"], "Augmentin 625 Tablet"),
    ("augm 625", ["Augmentin 375 Tablet"], "Augmentin 625 Duo Tablet"),
    ("zerodol ps", ["Zerodol Tablet"], "Zerodol-SP Tablet"),
    ("10442 CANDID CREAM 30 GM(BIG)", ["Candid Lotion"], "Candid Cream"),
    ("Tab. Dolo 650", ["Dolo 500 Tablet"], "Dolo 650 Tablet"),
    ("CALPOL SYP", ["Calpol Injection"], "Calpol Oral Suspension"),
    ("DOLO 650 MICRO LABS", ["Dolo 500 Tablet"], "Dolo 650 Tablet"),
    ("8ECOrnAX IO", [], "Becomax 10 Tablet"),
    ("telma 45", [], "Telma 40 Tablet"),
    ("telma h", [], "Telma 40 Tablet"),
    ("thyronorm 25 mg", [], "Thyronorm 25mcg Tablet"),
]


async def create_medicines(session, names):
    for name in names:
        await create_medicine(session, name)


@pytest.mark.parametrize(("text", "other_names", "expected_name"), EXACT_CASES)
async def test_exact_match_comes_first(session, search_medicines, text, other_names, expected_name):
    await create_medicines(session, [*other_names, expected_name])

    first_row, *_ = await search_medicines(text)

    assert (first_row["name"], first_row["isApproximate"]) == (expected_name, False)


@pytest.mark.parametrize(("text", "other_names", "expected_name"), APPROXIMATE_CASES)
async def test_closest_match_is_marked_approximate(
    session, search_medicines, text, other_names, expected_name
):
    await create_medicines(session, [*other_names, expected_name])

    first_row, *_ = await search_medicines(text)

    assert (first_row["name"], first_row["isApproximate"]) == (expected_name, True)


async def test_approximate_matches_follow_all_exact_ones(session, search_medicines):
    await create_medicines(
        session, ["Telma 40 Capsule", "Telma H Beta 40 Tablet", "Telma 40 Tablet"]
    )

    rows = await search_medicines("telma 40 tab")

    assert [(row["name"], row["isApproximate"]) for row in rows] == [
        ("Telma 40 Tablet", False),
        ("Telma H Beta 40 Tablet", False),
        ("Telma 40 Capsule", True),
    ]


@pytest.mark.parametrize("text", ["do", "dol", "dolo"])
async def test_unfinished_brand_lists_best_ranked_names(session, search_names, text):
    await create_medicines(session, ["Dolowin Plus Tablet", "Dolopar 650 Tablet", "Dolokind Gel"])

    assert await search_names(text, limit=2) == ["Dolowin Plus Tablet", "Dolopar 650 Tablet"]


async def test_worst_ranked_name_of_a_large_brand_is_found(session, search_names):
    await create_medicines(session, [f"Generico {dose} Tablet" for dose in range(200, 260)])

    assert (await search_names("generico 259 mg"))[0] == "Generico 259 Tablet"


@pytest.mark.parametrize(
    "text",
    [
        "%%",
        "__",
        "  ",
        "💊💊",
        "पैरासिटामोल",
        "HOT WATER BAG",
        "COTTON ROLL 500GM",
        "thermometer",
        "qwerty tablet",
    ],
)
async def test_irrelevant_text_finds_nothing(session, search_names, text):
    await create_medicines(
        session,
        ["Water for Injection", "Hot Gel", "Cotron 500 Tablet", "Thermo Gel", "Tabletex Syrup"],
    )

    assert await search_names(text) == []
