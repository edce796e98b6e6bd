import asyncio
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Connection

import tamiu.registry  # noqa: F401  (imports every model)
from tamiu.core.database import Base, LocalizedTextType, create_engine
from tamiu.core.settings import DatabaseSettings


def render_item(_kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Keep the application's own column types out of migrations."""
    if not isinstance(item, LocalizedTextType):
        return False
    autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
    return "postgresql.JSONB()"


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_run_migrations() -> None:
    settings = context.config.attributes.get("settings") or DatabaseSettings()
    engine = create_engine(settings)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(connect_and_run_migrations())
