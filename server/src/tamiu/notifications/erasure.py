from sqlalchemy import delete

from tamiu.accounts.models import User
from tamiu.context import Context
from tamiu.notifications.models import Notification, OutgoingMessage


async def erase_notifications(context: Context, user: User) -> None:
    await context.db.execute(
        delete(Notification).where(
            (Notification.user_id == user.id) | (Notification.quoted_user_id == user.id)
        )
    )
    await context.db.execute(
        delete(OutgoingMessage).where(
            OutgoingMessage.address.in_([user.email, user.phone])
            | (OutgoingMessage.quoted_user_id == user.id)
        )
    )
