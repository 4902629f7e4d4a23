import pytest

HEADER = "name,company,pack,mrp,composition\n"
VALID_ROW = "Pantavel 40,Nilgiri Remedies,10 tablets,118,Pantoprazole 40 mg\n"
INVALID_ROW = "Zolpanor 40,Konark Lifecare,10 tablets,,Pantoprazole 40 mg\n"


@pytest.fixture
def run_import(run_command, tmp_path):
    async def invoke_command(file_text, *options):
        path = tmp_path / "catalogue.csv"
        path.write_text(file_text)
        return await run_command("import-catalogue", str(path), *options)

    return invoke_command


async def test_imports_valid_rows_and_lists_invalid_ones(run_import, get_medicines_by_name):
    result = await run_import(HEADER + VALID_ROW + INVALID_ROW)

    assert result.exit_code == 0
    assert result.stdout == "1 created, 0 updated, 0 unchanged, 1 skipped.\n"
    assert "Row 3: mrp is empty." in result.stderr
    assert list(await get_medicines_by_name()) == ["Pantavel 40"]


async def test_dry_run_saves_nothing(run_import, get_medicines_by_name):
    result = await run_import(HEADER + VALID_ROW, "--dry-run")

    assert "Dry run: nothing was saved." in result.stdout
    assert await get_medicines_by_name() == {}


@pytest.mark.parametrize(
    ("file_text", "expected_message"),
    [("%PDF-1.7", "Excel or CSV"), (HEADER + INVALID_ROW, "No row is valid")],
)
async def test_unusable_file_exits_with_1(run_import, file_text, expected_message):
    result = await run_import(file_text)

    assert result.exit_code == 1
    assert expected_message in result.output
