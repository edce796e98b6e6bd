import asyncio

from alembic import command
from sqlalchemy import inspect

from dev.databases import build_alembic_config, create_temporary_database
from tamiu.core.database import create_engine
from tamiu.core.settings import DatabaseSettings


async def test_migrations_run_down_to_an_empty_database():
    async with create_temporary_database() as database_url:
        await asyncio.to_thread(command.downgrade, build_alembic_config(database_url), "base")

        engine = create_engine(DatabaseSettings(database_url=database_url))
        async with engine.connect() as connection:
            table_names = await connection.run_sync(lambda sync: inspect(sync).get_table_names())
        await engine.dispose()

    assert table_names == ["alembic_version"]
