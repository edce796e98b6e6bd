"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import asyncio
import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from alembic import command
from alembic.config import Config
from sqlalchemy import make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection

from dev.settings import SERVER_DIRECTORY, DevSettings
from tamiu.core.database import create_engine
from tamiu.core.settings import DatabaseSettings


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


@asynccontextmanager
async def connect_as_administrator(database_url: str) -> AsyncIterator[AsyncConnection]:
    settings = DatabaseSettings(database_url=replace_database_name(database_url, "postgres"))
    engine = create_engine(settings).execution_options(isolation_level="AUTOCOMMIT")
    try:
        async with engine.connect() as connection:
            yield connection
    finally:
        await engine.dispose()


async def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database or ""
    async with connect_as_administrator(database_url) as connection:
        statement = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not await connection.scalar(statement, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            await connection.execute(text(f"CREATE DATABASE {quoted_name}"))


def build_alembic_config(database_url: str) -> Config:
    settings = DatabaseSettings(database_url=database_url)
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"settings": settings})


async def migrate_database(database_url: str) -> None:
    # In a thread, because the migration environment starts its own event loop.
    await asyncio.to_thread(command.upgrade, build_alembic_config(database_url), "head")


@asynccontextmanager
async def create_temporary_database() -> AsyncIterator[str]:
    """Yield the URL of a new, migrated database on the server of `DATABASE_URL`."""
    name = f"tamiu_test_{secrets.token_hex(4)}"
    database_url = replace_database_name(DevSettings().database_url, name)
    await create_database_if_missing(database_url)
    try:
        await migrate_database(database_url)
        yield database_url
    finally:
        async with connect_as_administrator(database_url) as connection:
            await connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
