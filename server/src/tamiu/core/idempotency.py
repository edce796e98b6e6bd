"""Makes a creation safe to retry: the client id finds the original, and its hash proves it."""

from hashlib import sha256
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from tamiu.core.database import Entity
from tamiu.core.errors import ClientIdReusedError


class IdempotentEntity(Entity):
    """A subclass declares `client_id` unique together with the column of its creator."""

    __abstract__ = True

    client_id: Mapped[UUID] = mapped_column(default=uuid4)
    # Tells a replay of `client_id` from its reuse with another body. Erased with the body.
    body_hash: Mapped[str] = mapped_column(server_default="")


def hash_body(
    body: BaseModel, *, path_id: UUID | None = None, exclude: set[str] | None = None
) -> str:
    """Defaults are left out, so that a release that adds an optional field keeps the hash."""
    content = body.model_dump_json(exclude_defaults=True, exclude=exclude)
    return sha256(f"{path_id or ''}{content}".encode()).hexdigest()


async def find_original_id(
    db: AsyncSession,
    model: type[IdempotentEntity],
    is_creator: ColumnElement[bool],
    client_id: UUID,
    body_hash: str,
) -> UUID | None:
    """Return the id of the row that this call replays. Raise if that row had another body."""
    result = await db.execute(
        select(model.id, model.body_hash).where(is_creator, model.client_id == client_id)
    )
    original = result.one_or_none()
    if original is None:
        return None
    original_id, original_hash = original
    if original_hash != body_hash:
        raise ClientIdReusedError
    return original_id
