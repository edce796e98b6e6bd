from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete

from tamiu.accounts.models import User
from tamiu.context import Context
from tamiu.notifications.models import Notification, OutgoingMessage
from tamiu.notifications.service import Recipients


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


async def delete_notifications_about(
    context: Context,
    recipients: Recipients,
    kind: str,
    data_key: str,
    subject_ids: Collection[UUID],
) -> None:
    """Delete the recipients' notifications of `kind` whose `data[data_key]` is in `subject_ids`."""
    await context.db.execute(
        delete(Notification).where(
            Notification.user_id.in_(recipients),
            Notification.kind == kind,
            Notification.data[data_key].astext.in_(map(str, subject_ids)),
        )
    )
