"""What every domain's `reference_data` module uses to load the files in its `data` directory."""

import tomllib
from collections.abc import Mapping, Sequence
from importlib.resources import files
from typing import Any

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tamiu.core.database import Base


def read_data_file(domain: str, file_name: str) -> str:
    return (files(f"tamiu.{domain}") / "data" / file_name).read_text(encoding="utf-8")


def read_toml_file(domain: str, name: str) -> dict[str, Any]:
    return tomllib.loads(read_data_file(domain, f"{name}.toml"))


async def insert_missing_rows(
    db: AsyncSession, model: type[Base], rows: Sequence[Mapping[str, Any]]
) -> None:
    """Each row has a unique key. A row that exists is left as it is, so agents' edits are kept."""
    await db.execute(insert(model).on_conflict_do_nothing(), rows)
