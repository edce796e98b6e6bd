import asyncio

import pytest
from alembic import command
from sqlalchemy import inspect, text

from dev.databases import build_alembic_config, create_temporary_database, migrate_database
from tamiu.core.database import create_engine
from tamiu.core.settings import DatabaseSettings

INSERT_PROPERTY_AT_0001 = text("""
    INSERT INTO properties (id, name, type, lat, lng, area, timezone, sla_minutes, active, address,
                            wifi_name, wifi_password, house_notes, created_at)
    VALUES (gen_random_uuid(), 'Villa Kemuning', 'villa', -8.5, 115.2, 'Ubud', 'Asia/Makassar', 30,
            false, '', '', '', '{"en": "", "id": ""}', now())
    RETURNING *
""")


@pytest.fixture
async def database_url():
    async with create_temporary_database() as database_url:
        yield database_url


@pytest.fixture
async def engine(database_url):
    engine = create_engine(DatabaseSettings(database_url=database_url))
    yield engine
    await engine.dispose()


async def downgrade_database(database_url, revision):
    await asyncio.to_thread(command.downgrade, build_alembic_config(database_url), revision)


async def test_migrations_run_down_to_an_empty_database(database_url, engine):
    await downgrade_database(database_url, "base")

    async with engine.connect() as connection:
        table_names = await connection.run_sync(lambda sync: inspect(sync).get_table_names())
    assert table_names == ["alembic_version"]


async def test_property_stored_at_0001_survives_the_upgrade(database_url, engine):
    await downgrade_database(database_url, "0001")
    async with engine.begin() as connection:
        stored = (await connection.execute(INSERT_PROPERTY_AT_0001)).mappings().one()

    await migrate_database(database_url)

    async with engine.connect() as connection:
        upgraded = (await connection.execute(text("SELECT * FROM properties"))).mappings().one()
    assert upgraded == {**stored, "deactivated_at": None, "reactivated_at": None}
