"""The `dawakosh` command."""

from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.auth.service import grant_operator_role
from dawakosh.catalogue_maintenance.commands import import_catalogue
from dawakosh.cities.importer import BUNDLED_CITIES_PATH, read_cities, upsert_cities
from dawakosh.core.commands import run_in_transaction
from dawakosh.core.phone_numbers import parse_mobile_number
from dawakosh.core.services import get_system_time

app = typer.Typer(
    help="Operator commands. Each one needs DATABASE_URL.",
    add_completion=False,
    no_args_is_help=True,
)
app.command()(import_catalogue)


@app.command()
def create_operator(phone: Annotated[str, typer.Argument(help="A 10-digit mobile number")]) -> None:
    """Give a mobile number the operator role. The operator then signs in by OTP."""
    try:
        mobile_number = parse_mobile_number(phone)
    except ValueError as error:
        raise typer.BadParameter(str(error), param_hint="PHONE") from error
    run_in_transaction(
        lambda session: grant_operator_role(session, mobile_number, get_system_time())
    )
    print(f"{mobile_number} is an operator.")


@app.command()
def import_cities(
    file: Annotated[
        Path,
        typer.Argument(
            exists=True,
            dir_okay=False,
            help="A spreadsheet with the columns name, state and optionally aliases",
            show_default="the bundled list",
        ),
    ] = BUNDLED_CITIES_PATH,
) -> None:
    """Add cities and aliases. Existing ones stay."""

    async def import_file(session: AsyncSession) -> str:
        cities = read_cities(file)
        created_count = await upsert_cities(session, cities)
        return f"{created_count} cities added, {len(cities) - created_count} already present."

    with Console(stderr=True).status("Importing cities"):
        summary = run_in_transaction(import_file)
    print(summary)
