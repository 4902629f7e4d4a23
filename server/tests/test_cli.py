import asyncio

import pytest
from sqlalchemy import func, select
from typer.testing import CliRunner

from dawakosh.cities.models import City
from dawakosh.cli import app


@pytest.fixture
def run_command(session, database_url):
    async def run(*arguments, database_url=database_url):
        environment = {"DATABASE_URL": database_url}
        return await asyncio.to_thread(CliRunner().invoke, app, arguments, env=environment)

    return run


async def test_create_operator_grants_role(client, member, run_command):
    await run_command("create-operator", member.user.phone)

    assert (await client.get("/me", headers=member.headers)).json()["role"] == "operator"


async def test_create_operator_refuses_invalid_number(run_command):
    assert "10-digit" in (await run_command("create-operator", "12345")).output


async def test_missing_database_url_is_named(run_command):
    result = await run_command("import-cities", database_url=None)

    assert "Set DATABASE_URL" in result.output


async def test_second_import_of_bundled_cities_adds_nothing(run_command):
    await run_command("import-cities")

    result = await run_command("import-cities")

    assert result.stdout == "0 cities added, 996 already present.\n"


async def test_city_file_is_read_as_excel_saves_it(session, run_command, tmp_path):
    path = tmp_path / "cities.csv"
    path.write_text("Cities;;\n;;\nSTATE;NAME;ALIASES\nGoa;Panaji;Panjim\n", encoding="utf-8-sig")

    await run_command("import-cities", str(path))

    city = await session.scalar(select(City))
    assert (city.name, city.state, city.aliases) == ("Panaji", "Goa", ["Panjim"])


async def test_invalid_city_row_is_named_and_imports_nothing(session, run_command, tmp_path):
    path = tmp_path / "cities.csv"
    path.write_text("name,state\nPanaji,Goa\nMargao,\n")

    result = await run_command("import-cities", str(path))

    assert "Row 3, state" in result.output
    assert await session.scalar(select(func.count(City.id))) == 0
