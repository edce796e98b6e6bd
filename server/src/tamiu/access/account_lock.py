"""Orders a user's writes with the deletion of their account.

A write holds a shared lock on the user's row, and the deletion takes an exclusive one. So a write
either commits before the deletion reads anything, or finds the account deleted.
"""

from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Connection, Select, event, select
from sqlalchemy.orm import Session, SessionTransaction

from tamiu.accounts.models import IS_NOT_DELETED, User
from tamiu.context import Context
from tamiu.core.errors import UnauthorizedError

SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])

LOCKED_USER_ID_KEY = "locked_user_id"


def add_account_lock(statement: SelectT) -> SelectT:
    """Make `statement` take the shared lock on the users it selects, and omit deleted ones."""
    return statement.where(IS_NOT_DELETED).with_for_update(read=True, key_share=True, of=User)


def keep_account_locked(context: Context, user_id: UUID) -> None:
    """A commit releases the lock, so each later transaction of `context` takes it again."""
    context.db.info[LOCKED_USER_ID_KEY] = user_id


@event.listens_for(Session, "after_begin")
def restore_account_lock(
    session: Session, _transaction: SessionTransaction, connection: Connection
) -> None:
    user_id = session.info.get(LOCKED_USER_ID_KEY)
    if user_id is None:
        return
    if connection.scalar(add_account_lock(select(User.id).where(User.id == user_id))) is None:
        raise UnauthorizedError


async def lock_account_exclusively(context: Context, user_id: UUID) -> User:
    """Wait for the user's writes in flight. This commits, so call it before any other write."""
    # Two calls that each kept their shared lock would wait for each other.
    context.db.info.pop(LOCKED_USER_ID_KEY, None)
    await context.commit()
    user = await context.db.scalar(
        select(User).where(User.id == user_id, IS_NOT_DELETED).with_for_update()
    )
    if user is None:
        raise UnauthorizedError
    return user
