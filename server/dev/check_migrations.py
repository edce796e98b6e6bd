"""Runs `alembic check` on a newly migrated database: it fails if a model lacks a migration."""

import asyncio

from alembic import command

from dev.databases import build_alembic_config, create_temporary_database


async def check_migrations() -> None:
    async with create_temporary_database() as database_url:
        await asyncio.to_thread(command.check, build_alembic_config(database_url))


if __name__ == "__main__":
    asyncio.run(check_migrations())
