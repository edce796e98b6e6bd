"""The replies that a property's staff, or the agents, have saved for each other."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from tamiu.access.caller import Caller
from tamiu.chat.errors import TooManySavedRepliesError
from tamiu.chat.models import SavedReply
from tamiu.chat.schemas import SavedReplyInput
from tamiu.context import Context
from tamiu.core.rows import get_row

MAX_SAVED_REPLIES = 50


def require_team(caller: Caller, property_id: UUID | None) -> None:
    if property_id is None:
        caller.require_agent()
    else:
        caller.require_staff(property_id)


async def list_saved_replies(
    context: Context, caller: Caller, property_id: UUID | None
) -> Sequence[SavedReply]:
    require_team(caller, property_id)
    statement = select(SavedReply).where(SavedReply.property_id == property_id)
    return (await context.db.scalars(statement.order_by(SavedReply.created_at))).all()


async def create_saved_reply(
    context: Context, caller: Caller, values: SavedReplyInput
) -> SavedReply:
    if len(await list_saved_replies(context, caller, values.property_id)) >= MAX_SAVED_REPLIES:
        raise TooManySavedRepliesError
    saved_reply = SavedReply(property_id=values.property_id, text=values.text)
    context.db.add(saved_reply)
    await context.db.flush()
    return saved_reply


async def delete_saved_reply(context: Context, caller: Caller, saved_reply_id: UUID) -> None:
    saved_reply = await get_row(context.db, SavedReply, saved_reply_id)
    require_team(caller, saved_reply.property_id)
    await context.db.delete(saved_reply)
