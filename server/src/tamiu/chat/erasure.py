from sqlalchemy import delete, update

from tamiu.accounts.models import User
from tamiu.chat.models import ChatSide, ChatThread, Message
from tamiu.context import Context


async def erase_chat_data(context: Context, user: User) -> None:
    """Delete the support thread. In other threads the user's messages stay, with no name.

    What the user wrote as a guest is personal; what they answered for a team is kept.
    """
    await context.db.execute(delete(ChatThread).where(ChatThread.id == user.id))
    own_messages = update(Message).where(Message.sender_id == user.id)
    await context.db.execute(
        own_messages.values(photo_id=None, lat=None, lng=None, location_source=None, body_hash="")
    )
    await context.db.execute(own_messages.where(Message.side == ChatSide.GUEST).values(body=""))
