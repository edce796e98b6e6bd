"""The `tamiu` command."""

import asyncio
from typing import TypeVar

import typer
import uvicorn
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from tamiu.core.database import create_engine
from tamiu.core.settings import DatabaseSettings, Settings
from tamiu.http_server import get_uvicorn_options
from tamiu.use_cases import reference_data

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)

# Local variables would show secrets in a traceback.
cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    try:
        return settings_type()
    except ValidationError as error:
        for problem in error.errors():
            name = "".join(map(str, problem["loc"])).upper() or "Settings"
            typer.echo(f"{name}: {problem['msg']}", err=True)
        raise typer.Exit(1) from error


@cli.command("serve")
def serve_api() -> None:
    """Run the API, the sockets and the background jobs."""
    settings = load_settings(Settings)
    uvicorn.run(
        "tamiu.main:create_production_app",
        factory=True,
        workers=settings.worker_count,
        **get_uvicorn_options(settings),
    )


@cli.command("import-reference-data")
def import_reference_data() -> None:
    """Add the reference data that is missing. Edited rows are kept."""
    engine = create_engine(load_settings(DatabaseSettings))

    async def run_import() -> None:
        async with AsyncSession(engine) as db, db.begin():
            await reference_data.import_reference_data(db)
        await engine.dispose()

    asyncio.run(run_import())
    typer.echo("Reference data is up to date.")
