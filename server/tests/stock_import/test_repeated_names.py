"""A row that repeats a name is matched without loading the rest of its brand."""

import pytest

from tests.factories.catalogue import create_company, create_medicine
from tests.factories.spreadsheets import build_csv
from tests.stock_import.previews import get_candidate_names, preview_text, upload_file


@pytest.fixture
async def reordered_names(session):
    await create_medicine(
        session, "Lorvel 8 Tablet XR", company=await create_company(session, "Tapti")
    )
    await create_medicine(session, "Lorvel XR 8 Tablet")


@pytest.mark.parametrize(
    "text", ["LORVEL-XR 8 TAB", "**10138 LORVEL XR 8MG TAB", "LORVEL XR 8 TAB 99'S"]
)
async def test_repeated_name_wins_over_other_word_order(client, member, reordered_names, text):
    assert (await preview_text(client, member, text))["medicine"]["name"] == "Lorvel XR 8 Tablet"


async def test_row_that_repeats_neither_name_needs_review(client, member, reordered_names):
    assert (await preview_text(client, member, "LORVEL 8 XR TAB"))["status"] == "needs_review"


async def test_stated_pack_wins_over_repeated_name(client, session, member):
    await create_medicine(session, "Lorvel H 8 Tablet", pack="strip of 10 tablets")
    await create_medicine(session, "Lorvel 8-H Tablet", pack="strip of 15 tablets")

    row = await preview_text(client, member, "LORVEL H 8 TAB 15'S")

    assert row["medicine"]["name"] == "Lorvel 8-H Tablet"


async def test_repeated_name_of_other_company_needs_review(client, session, member):
    stated_company = await create_company(session, name="Tapti Labs")
    await create_medicine(session, "Lorvel 8 Tablet XR", company=stated_company)
    await create_medicine(session, "Lorvel 8 Tablet")
    content = build_csv([["Item", "Company"], ["LORVEL 8 TAB", "TAPTI"]])

    [row] = (await upload_file(client, member, content)).json()["rows"]

    assert get_candidate_names(row) == ["Lorvel 8 Tablet XR", "Lorvel 8 Tablet"]


async def test_repeated_name_needs_review_if_note_names_variant(client, session, member):
    await create_medicine(session, "Lorvel 8 Tablet")
    await create_medicine(session, "Lorvel H 8 Tablet")

    row = await preview_text(client, member, "LORVEL 8 TAB (H)")

    assert sorted(get_candidate_names(row)) == ["Lorvel 8 Tablet", "Lorvel H 8 Tablet"]


async def test_repeated_name_needs_review_if_discontinued_one_agrees(client, session, member):
    await create_medicine(session, "Lorvel 8mg Tablet", active=False)
    await create_medicine(
        session, "Lorvel 8 Tablet", company=await create_company(session, "Tapti")
    )

    assert (await preview_text(client, member, "LORVEL 8 TAB"))["status"] == "needs_review"
