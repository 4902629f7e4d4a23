import asyncio

import pytest
from sqlalchemy import select, text

from dawakosh.catalogue.models import Medicine
from dawakosh.catalogue_maintenance import importer
from dawakosh.core.spreadsheets import MEGABYTE
from tests.factories.spreadsheets import build_csv

ACECLOFENAC, PARACETAMOL = "Aceclofenac 100 mg", "Paracetamol 325 mg"
TWO_SALTS = f"{ACECLOFENAC} + {PARACETAMOL}"
THREE_SALTS = f"{TWO_SALTS} + Serratiopeptidase 15 mg"


def build_row(name="Pantavel 40", **cells):
    """A cell of None omits its column."""
    defaults = {"company": "Tapti Labs", "pack": "10 tablets", "mrp": 118}
    row = {"name": name, **defaults, "composition": "Pantoprazole 40 mg"} | cells
    return {column: cell for column, cell in row.items() if cell is not None}


def build_file(*rows):
    return build_csv([rows[0].keys(), *(row.values() for row in rows)])


def build_two_salt_file():
    return build_file(build_row(composition=None, salt1=ACECLOFENAC, salt2=PARACETAMOL))


def get_counts(response):
    report = response.json()
    return report["createdCount"], report["updatedCount"], report["unchangedCount"]


async def test_imported_medicines_are_searchable(upload_file, search_names):
    response = await upload_file(build_file(build_row(), build_row("Zolpanor 40")))

    assert get_counts(response) == (2, 0, 0)
    assert await search_names("zolpanor") == ["Zolpanor 40"]


async def test_quotes_backslashes_and_unknown_form_are_stored_unchanged(
    upload_file, get_medicines_by_name
):
    name = 'Crepe 4", \\N'

    await upload_file(build_file(build_row(name, pack="1")))

    assert (await get_medicines_by_name())[name]["form"] == ""


async def test_stores_each_salt_name(upload_file, session):
    await upload_file(build_file(build_row(composition=TWO_SALTS)))

    assert await session.scalar(select(Medicine.salt_names)) == ["Aceclofenac", "Paracetamol"]


async def test_second_import_changes_nothing(upload_file, get_medicines_by_name, clock):
    content = build_file(build_row(), build_row("Enzovela", composition="Diastase (NA)"))
    await upload_file(content)
    medicines = await get_medicines_by_name()
    clock.advance(minutes=1)

    response = await upload_file(content)

    assert get_counts(response) == (0, 0, 2)
    assert await get_medicines_by_name() == medicines


async def test_concurrent_imports_create_each_medicine_once(upload_file):
    content = build_file(build_row())

    responses = await asyncio.gather(upload_file(content), upload_file(content))

    assert sorted(map(get_counts, responses)) == [(0, 0, 1), (1, 0, 0)]


async def test_dry_run_reports_without_saving(upload_file, get_medicines_by_name):
    await upload_file(build_file(build_row()))
    medicines = await get_medicines_by_name()

    response = await upload_file(build_file(build_row(mrp=1), build_row("Zolpanor")), dryRun=True)

    assert get_counts(response) == (1, 1, 0)
    assert await get_medicines_by_name() == medicines


async def test_repeated_identity_is_a_row_error(upload_file, get_medicines_by_name):
    content = build_file(build_row(), build_row("PANTAVEL 40", composition="Omeprazole 20 mg"))

    [error] = (await upload_file(content)).json()["errors"]

    assert error["rowNumber"] == 3
    assert "row 2" in error["message"]
    assert (await get_medicines_by_name())["Pantavel 40"]["composition"] == "Pantoprazole 40 mg"


@pytest.mark.parametrize("optional_cell", [None, ""])
async def test_price_list_changes_only_mrp(
    upload_file, get_medicines_by_name, clock, optional_cell
):
    cells = {"form": "Tablet SR", "strength": "Forte", "schedule": "H1", "active": "no", "rank": 7}
    await upload_file(build_file(build_row(**cells)))
    medicine = (await get_medicines_by_name())["Pantavel 40"]
    clock.advance(minutes=5)

    price_row = build_row("PANTAVEL 40", mrp=120, **dict.fromkeys(cells, optional_cell))
    await upload_file(build_file(price_row))

    changes = {"mrpPaise": 12000, "mrpUpdatedAt": "2027-01-04T04:35:00Z"}
    assert await get_medicines_by_name() == {"Pantavel 40": medicine | changes}


async def test_stated_optional_cells_replace_stored_values(upload_file, get_medicines_by_name):
    await upload_file(build_file(build_row(schedule="H", active="no", rank=7)))

    await upload_file(build_file(build_row(schedule="none", active="yes", rank=3)))

    medicine = (await get_medicines_by_name())["Pantavel 40"]
    assert (medicine["schedule"], medicine["active"], medicine["rank"]) == (None, True, 3)


async def test_new_medicines_rank_after_stored_ones_in_file_order(
    upload_file, get_medicines_by_name, monkeypatch
):
    monkeypatch.setattr(importer, "BATCH_SIZE", 2)
    await upload_file(build_file(*map(build_row, "DB")))

    await upload_file(build_file(*map(build_row, "EBCAD")))

    medicines = await get_medicines_by_name()
    assert sorted(medicines, key=lambda name: medicines[name]["rank"]) == list("DBECA")


async def test_failure_in_later_batch_saves_nothing(
    upload_file, get_medicines_by_name, monkeypatch
):
    monkeypatch.setattr(importer, "BATCH_SIZE", 2)

    response = await upload_file(build_file(*map(build_row, "ABC")) + b'"unclosed\nquote\n')

    assert response.status_code == 422
    assert await get_medicines_by_name() == {}


async def test_third_salt_gives_another_key(upload_file, get_medicines_by_name):
    rows = build_row("P", composition=TWO_SALTS), build_row("SP", composition=THREE_SALTS)

    await upload_file(build_file(*rows))

    medicines = await get_medicines_by_name()
    assert medicines["P"]["compositionKey"] != medicines["SP"]["compositionKey"]


async def test_report_explains_incomplete_compositions(upload_file):
    report = (await upload_file(build_two_salt_file())).json()

    assert report["incompleteCompositionCount"] == 1
    assert "one 'composition' column" in report["warnings"][0]


async def test_composition_column_completes_truncated_composition(
    upload_file, get_medicines_by_name
):
    await upload_file(build_two_salt_file())

    await upload_file(build_file(build_row(composition=TWO_SALTS)))

    assert (await get_medicines_by_name())["Pantavel 40"]["isCompositionIncomplete"] is False


@pytest.mark.parametrize(
    ("stored_composition", "expected_composition"),
    [(THREE_SALTS, THREE_SALTS), (f"{ACECLOFENAC} + Paracetamol 500 mg", TWO_SALTS)],
)
async def test_truncated_composition_replaces_only_one_that_it_contradicts(
    upload_file, get_medicines_by_name, stored_composition, expected_composition
):
    await upload_file(build_file(build_row(composition=stored_composition)))

    await upload_file(build_two_salt_file())

    assert (await get_medicines_by_name())["Pantavel 40"]["composition"] == expected_composition


async def test_large_import_refreshes_planner_statistics(upload_file, session, monkeypatch):
    monkeypatch.setattr(importer, "MIN_MEDICINE_COUNT_TO_ANALYSE", 7)

    await upload_file(build_file(*map(build_row, "ABCDEFG")))

    statement = text("SELECT reltuples FROM pg_class WHERE relname = 'medicines'")
    assert await session.scalar(statement) == 7


async def test_import_is_audited_unless_dry_run(upload_file, operator_client):
    await upload_file(build_file(build_row()), dryRun=True)
    await upload_file(build_file(build_row()))

    [entry] = (await operator_client.get("/operator/audit-log")).json()["items"]

    assert (entry["action"], entry["details"]["createdCount"]) == ("catalogue.imported", 1)


async def test_pdf_is_refused_with_advice(upload_file):
    response = await upload_file(b"%PDF-1.7\n")

    assert response.status_code == 422
    assert "Excel or CSV" in response.json()["message"]


async def test_upload_over_100_mb_is_refused_by_its_declared_length(operator_client):
    headers = {"Content-Length": str(101 * MEGABYTE)}

    response = await operator_client.post(
        "/operator/catalogue-imports", files={"file": b""}, headers=headers
    )

    assert response.status_code == 413
    assert "100 MB" in response.json()["message"]
