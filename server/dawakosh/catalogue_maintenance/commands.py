import sys
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import BarColumn, Progress, TaskProgressColumn, TimeElapsedColumn

from dawakosh.catalogue_maintenance.file_parser import CATALOGUE_LIMITS
from dawakosh.catalogue_maintenance.importer import ImportProgress, import_catalogue_file
from dawakosh.catalogue_maintenance.schemas import CatalogueImportOutput
from dawakosh.core.commands import run_in_transaction
from dawakosh.core.garbage_collection import raise_collection_threshold
from dawakosh.core.services import get_system_time


def import_catalogue(
    file: Annotated[
        Path,
        typer.Argument(
            exists=True, dir_okay=False, help="CSV, XLSX or XLS, up to 100 MB and 1,000,000 rows"
        ),
    ],
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Report without saving")] = False,
) -> None:
    """Add and update medicines, matched by name, company and pack.

    Required columns: name, company, pack, mrp, composition.
    Optional columns: form, strength, schedule, active, rank.

    An absent or empty optional cell keeps the stored value.
    Invalid rows are skipped and listed. The exit code is 1 if no row is valid.
    """
    raise_collection_threshold()
    with file.open("rb") as stream:
        # One byte over the limit is enough for the importer to refuse the file.
        content = stream.read(CATALOGUE_LIMITS.max_bytes + 1)
    with ImportProgressDisplay() as display:
        report = run_in_transaction(
            lambda session: import_catalogue_file(
                session,
                content,
                get_system_time(),
                dry_run=dry_run,
                report_progress=display.show_step,
            )
        )
    _print_report(report)
    if report.created_count + report.updated_count + report.unchanged_count == 0:
        sys.exit("No row is valid, so nothing was imported.")
    if dry_run:
        print("Dry run: nothing was saved.")


class ImportProgressDisplay(Progress):
    """One progress bar for each step, on stderr."""

    def __init__(self) -> None:
        columns = ("{task.description}", BarColumn(), TaskProgressColumn(), TimeElapsedColumn())
        super().__init__(*columns, console=Console(stderr=True), refresh_per_second=2)

    def show_step(self, progress: ImportProgress) -> None:
        if not self.tasks or self.tasks[-1].description != progress.step:
            self.add_task(progress.step, total=None)
        self.update(self.task_ids[-1], completed=progress.completed, total=progress.total)


def _print_report(report: CatalogueImportOutput) -> None:
    for error in report.errors:
        print(f"Row {error.row_number}: {error.message}", file=sys.stderr)
    if unlisted_count := report.skipped_count - len(report.errors):
        print(f"{unlisted_count:,} more invalid rows are not listed.", file=sys.stderr)
    print(
        f"{report.created_count:,} created, {report.updated_count:,} updated, "
        f"{report.unchanged_count:,} unchanged, {report.skipped_count:,} skipped."
    )
    for warning in report.warnings:
        print(warning)
