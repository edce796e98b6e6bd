"""The `tamiu` command."""

import asyncio
from collections.abc import Awaitable, Callable, Iterable
from typing import Annotated, NoReturn, TypeVar

import typer
import uvicorn
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from tamiu.accounts.errors import EmailTakenError
from tamiu.accounts.schemas import SignUpInput
from tamiu.accounts.service import create_email_user
from tamiu.core.database import create_engine
from tamiu.core.i18n import Locale
from tamiu.core.settings import DatabaseSettings, Settings
from tamiu.http_server import get_uvicorn_options
from tamiu.use_cases import reference_data

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)

# Local variables would show secrets in a traceback.
cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def exit_with_errors(messages: Iterable[str]) -> NoReturn:
    typer.echo("\n".join(messages), err=True)
    raise typer.Exit(1)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    try:
        return settings_type()
    except ValidationError as error:
        exit_with_errors(
            f"{''.join(map(str, problem['loc'])).upper() or 'Settings'}: {problem['msg']}"
            for problem in error.errors()
        )


def run_transaction(
    settings: DatabaseSettings, operation: Callable[[AsyncSession], Awaitable[None]]
) -> None:
    async def run_operation() -> None:
        engine = create_engine(settings)
        try:
            async with AsyncSession(engine) as db, db.begin():
                await operation(db)
        finally:
            await engine.dispose()

    asyncio.run(run_operation())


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
    run_transaction(load_settings(DatabaseSettings), reference_data.import_reference_data)
    typer.echo("Reference data is up to date.")


@cli.command("create-agent")
def create_agent(
    name: Annotated[str, typer.Option(prompt=True)],
    email: Annotated[str, typer.Option(prompt=True)],
    password: Annotated[str, typer.Option(prompt=True, hide_input=True, confirmation_prompt=True)],
) -> None:
    """Create the account of a platform agent, who invites everyone else from the app."""
    settings = load_settings(DatabaseSettings)
    try:
        account = SignUpInput(name=name, email=email, password=password)
    except ValidationError as error:
        exit_with_errors(f"--{problem['loc'][0]}: {problem['msg']}" for problem in error.errors())

    async def insert_agent(db: AsyncSession) -> None:
        user = await create_email_user(db, account, Locale.EN)
        user.is_agent = True

    try:
        run_transaction(settings, insert_agent)
    except EmailTakenError:
        # An existing account is not promoted, because anyone can sign up with any address.
        exit_with_errors([f"--email: an account with the address {account.email} exists."])
    typer.echo(f"Created the agent {account.email}. Sign in to the app with this address.")
