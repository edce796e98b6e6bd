"""Reads and writes one row by its id. A missing row is a 404."""

from collections.abc import Collection
from typing import TypeVar
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from tamiu.core.database import Entity
from tamiu.core.errors import NotFoundError

RowT = TypeVar("RowT", bound=Entity)


async def get_row(db: AsyncSession, model: type[RowT], row_id: UUID, *, lock: bool = False) -> RowT:
    """`lock` excludes other writers of the row, but not inserts that refer to it."""
    row = await db.get(model, row_id, with_for_update={"key_share": True} if lock else None)
    if row is None:
        raise NotFoundError
    return row


async def save_row(
    db: AsyncSession, row: RowT, values: BaseModel, *, exclude: Collection[str] = ()
) -> RowT:
    """Copy each field of `values` to the column of the same name, and insert or update `row`."""
    for name, value in values:
        if name not in exclude:
            setattr(row, name, value)
    db.add(row)
    await db.flush()
    return row
