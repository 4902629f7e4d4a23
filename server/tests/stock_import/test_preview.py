import asyncio
import logging
import zipfile
from io import BytesIO
from uuid import uuid4

import pytest

from dawakosh.stock_import import mappings, service
from dawakosh.stock_import.report import FILE_LIMITS
from tests.database_dump import dump_database
from tests.factories.accounts import create_member
from tests.factories.catalogue import create_medicine
from tests.factories.spreadsheets import build_csv, build_xls, build_xlsx
from tests.stock_import.previews import get_candidate_names, preview_text, upload_file

REPORT_ROWS = [
    ["Product Name", "Current Stock", "Cost Price", "Supplier"],
    ["PANTAVEL 40 TAB 10'S", 12, 61.37, "Parvati Drug House"],
    ["PANTAVEL TAB 10S", 3, 61.37, "Parvati Drug House"],
    ["CARRY BAG SMALL", 500, 61.37, "Parvati Drug House"],
    ["PANTAVEL 20", -11, 61.37, "Parvati Drug House"],
]


@pytest.fixture
async def medicines(session):
    return [
        await create_medicine(session, f"Pantavel {mg} Tablet", composition=f"Pantoprazole {mg} mg")
        for mg in (20, 40)
    ]


async def save_mapping(client, account, text, medicine_id):
    body = {"mappings": [{"text": text, "medicineId": str(medicine_id)}]}
    return await client.post("/me/stock/import-mappings", json=body, headers=account.headers)


def build_windows_csv(rows):
    return build_csv(rows, delimiter=";", encoding="utf-16")


@pytest.mark.parametrize("build_file", [build_csv, build_windows_csv, build_xls, build_xlsx])
async def test_each_row_gets_status(client, member, medicines, build_file):
    response = await upload_file(client, member, build_file(REPORT_ROWS))

    assert [(row["rowNumber"], row["status"]) for row in response.json()["rows"]] == [
        (2, "matched"),
        (3, "needs_review"),
        (4, "not_found"),
        (5, "out_of_stock"),
    ]


@pytest.mark.parametrize("text", ["Pantavel 40 Tablet", "PANTAVEL-40", "PANTA VEL 40"])
async def test_matched_row_has_medicine(client, member, medicines, text):
    row = await preview_text(client, member, text)

    assert (row["text"], row["medicine"]["id"]) == (text, str(medicines[1].id))


async def test_review_row_has_reason_and_candidates(client, member, medicines):
    row = await preview_text(client, member, "PANTAVEL")

    assert (row["reviewReason"], row["medicine"]) == ("strength_missing", None)
    assert get_candidate_names(row) == ["Pantavel 20 Tablet", "Pantavel 40 Tablet"]


@pytest.mark.parametrize(
    "text", ["PANTOVEL 40 TAB", "PANTAVEI 40", "PENTAVIL 40", "PANTAVALE 40", "NLG PANTAVEL 40"]
)
async def test_spelling_difference_needs_review(client, member, medicines, text):
    row = await preview_text(client, member, text)

    assert (row["reviewReason"], row["medicine"]) == ("spelling_differs", None)
    assert get_candidate_names(row) == ["Pantavel 40 Tablet"]


async def test_bracket_inside_two_word_form_does_not_fail_preview(client, member):
    assert (await preview_text(client, member, "CLOVEL MOUTH(MINT)WASH"))["status"] == "not_found"


async def test_discontinued_medicine_is_not_matched(client, session, member):
    await create_medicine(session, "Lorvel 8 Tablet", active=False)

    assert (await preview_text(client, member, "Lorvel 8 Tablet"))["status"] == "not_found"


async def test_row_of_discontinued_medicine_does_not_match_sibling(client, session, member):
    await create_medicine(session, "Lorvel 8 Tablet", active=False)
    await create_medicine(session, "Lorvel 8 Injection")

    row = await preview_text(client, member, "LORVEL 8")

    assert (row["status"], get_candidate_names(row)) == ("needs_review", ["Lorvel 8 Injection"])


async def test_preview_stores_and_logs_nothing(client, session, member, medicines, caplog):
    caplog.set_level(logging.DEBUG)
    original_rows = await dump_database(session)

    response = await upload_file(client, member, build_csv(REPORT_ROWS))

    assert await dump_database(session) == original_rows
    assert "61.37" not in caplog.text + response.text
    assert "Parvati" not in caplog.text + response.text


async def test_latest_confirmed_choice_is_remembered(client, member, medicines):
    for medicine in medicines:
        await save_mapping(client, member, "PANTAVEL TAB 10S", medicine.id)

    row = await preview_text(client, member, "Pantavel  Tab 10s")

    assert (row["status"], row["medicine"]["id"]) == ("matched", str(medicines[-1].id))


async def test_choice_applies_only_to_its_firm(client, session, member, medicines):
    await save_mapping(client, await create_member(session), "PNTVL", medicines[0].id)

    assert (await preview_text(client, member, "PNTVL"))["status"] == "not_found"


async def test_choice_of_discontinued_medicine_is_ignored(client, session, member):
    medicine = await create_medicine(session, active=False)
    await save_mapping(client, member, "PNTVL", medicine.id)

    assert (await preview_text(client, member, "PNTVL"))["status"] == "not_found"


async def test_choice_of_unknown_medicine_is_refused(client, member):
    response = await save_mapping(client, member, "PNTVL", uuid4())

    assert response.status_code == 422


async def test_choices_are_limited_per_firm(client, member, medicines, monkeypatch):
    monkeypatch.setattr(mappings, "MAX_MAPPING_COUNT_PER_FIRM", 1)

    responses = [await save_mapping(client, member, text, medicines[0].id) for text in ("PN", "PV")]

    assert [response.status_code for response in responses] == [204, 422]


async def test_many_previews_leave_connections_for_other_requests(client, member, monkeypatch):
    preview_import = service.preview_import

    async def preview_and_request_profile(*arguments):
        preview = await preview_import(*arguments)
        (await client.get("/me", headers=member.headers)).raise_for_status()
        return preview

    monkeypatch.setattr(service, "preview_import", preview_and_request_profile)
    content = build_csv(REPORT_ROWS)

    responses = await asyncio.gather(*(upload_file(client, member, content) for _ in range(12)))

    assert {response.status_code for response in responses} == {200}


async def test_pdf_is_refused_with_advice(client, member):
    response = await upload_file(client, member, b"%PDF-1.7\n1 0 obj\n")

    assert response.status_code == 422
    assert "Excel or CSV" in response.json()["message"]


@pytest.mark.parametrize(("extra_row_count", "expected_status"), [(0, 200), (1, 413)])
async def test_row_count_is_limited(client, member, extra_row_count, expected_status):
    content = b"Item\n" + b"DOLO 650\n" * (FILE_LIMITS.max_rows + extra_row_count)

    assert (await upload_file(client, member, content)).status_code == expected_status


@pytest.mark.parametrize("extra_byte_count", [1, 1_000_000])
async def test_file_size_is_limited(client, member, extra_byte_count):
    response = await upload_file(client, member, b"x" * (FILE_LIMITS.max_bytes + extra_byte_count))

    assert response.status_code == 413
    assert "10 MB" in response.json()["message"]


async def test_small_workbook_that_expands_hugely_is_refused(client, member):
    stream = BytesIO(build_xlsx(REPORT_ROWS))
    with zipfile.ZipFile(stream, "a", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/worksheets/sheet2.xml", bytes(15 * FILE_LIMITS.max_bytes))

    assert (await upload_file(client, member, stream.getvalue())).status_code == 413
