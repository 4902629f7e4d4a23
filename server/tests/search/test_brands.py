from dawakosh.search.brands import (
    find_similar_brand_keys,
)
from tests.factories.catalogue import create_medicine


async def test_similar_brands_are_exactly_one_edit_away(session):
    for name in ("Pantop 40 Tablet", "Pantek 40 Tablet", "Pantoz 40 Tablet"):
        await create_medicine(session, name)

    assert await find_similar_brand_keys(session, ["pantop", "omez"]) == {
        "pantop": ["pantoz"],
        "omez": [],
    }
