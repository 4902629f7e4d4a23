import pytest
from sqlalchemy import select

from dawakosh.cities.models import City


@pytest.fixture
def import_text(run_command, tmp_path):
    async def run_import(file_text):
        path = tmp_path / "cities.csv"
        path.write_text(file_text, encoding="utf-8-sig")
        return await run_command("import-cities", str(path))

    return run_import


async def list_cities(session):
    return (await session.execute(select(City.name, City.state, City.aliases))).all()


async def test_second_import_of_bundled_cities_adds_nothing(run_command):
    await run_command("import-cities")

    result = await run_command("import-cities")

    assert result.stdout == "0 cities added, 996 already present.\n"


@pytest.mark.parametrize(
    "file_text",
    [
        "Cities;;\n;;\nSTATE;NAME;ALIASES\nKerala;Kochi;Cochin|Ernakulam\n",
        'City,State,Alias\nKochi,Kerala,"Cochin, Ernakulam"\n',
        "name,state,aliases\nKochi,Kerala,Cochin\nname,state,aliases\nKochi,Kerala,Ernakulam\n",
    ],
)
async def test_file_is_read_as_people_save_it(session, import_text, file_text):
    await import_text(file_text)

    assert await list_cities(session) == [("Kochi", "Kerala", ["Cochin", "Ernakulam"])]


@pytest.mark.parametrize(
    ("file_text", "expected_message"),
    [
        ("name,state\nPanaji,Goa\nMargao,\n", "Row 3, state"),
        ("name,state,aliases\nPanaji,Goa,\nKochi,Kerala,Cochin,Ernakulam\n", "Row 3 has more"),
        ("name,state\n", "no cities"),
    ],
)
async def test_error_names_its_cause(import_text, file_text, expected_message):
    assert expected_message in (await import_text(file_text)).output


async def test_file_with_invalid_row_imports_nothing(session, import_text):
    await import_text("name,state\nPanaji,Goa\nMargao,\n")

    assert await list_cities(session) == []
