"""A user's own notifications and devices."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from tamiu.access.caller import Caller
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.pagination import Page, PageQuery, build_page, paginate
from tamiu.notifications.models import DeviceToken, Notification
from tamiu.notifications.schemas import DeviceTokenInput, NotificationAckInput, NotificationReply

# The badge shows "99+" beyond this, so counting further would be wasted work.
MAX_UNREAD_COUNT = 100

END_PUSH_RETRIES = (
    update(Notification)
    .where(Notification.id == bindparam("ack_id"), Notification.user_id == bindparam("caller_id"))
    .values(push_due_at=None)
    .execution_options(dml_strategy="core_only")
)


async def list_notifications(
    context: Context, caller: Caller, query: PageQuery
) -> Page[NotificationReply]:
    statement = select(Notification).where(Notification.user_id == caller.user_id)
    rows = await context.db.scalars(
        paginate(statement, query, Notification.created_at, Notification.id)
    )
    replies = [NotificationReply.model_validate(row) for row in rows]
    return build_page(replies, query, lambda reply: (reply.created_at, reply.id))


async def count_unread(context: Context, caller: Caller) -> int:
    unread = (
        select(Notification.id)
        .where(Notification.user_id == caller.user_id, Notification.read_at.is_(None))
        .limit(MAX_UNREAD_COUNT)
        .subquery()
    )
    return (await context.db.execute(select(func.count()).select_from(unread))).scalar_one()


async def mark_one_read(context: Context, caller: Caller, notification_id: UUID) -> None:
    await mark_notifications_read(context, caller, Notification.id == notification_id)


async def mark_all_read(context: Context, caller: Caller, created_until: datetime) -> None:
    await mark_notifications_read(context, caller, Notification.created_at <= created_until)


async def mark_notifications_read(
    context: Context, caller: Caller, condition: ColumnElement[bool]
) -> None:
    await context.db.execute(
        update(Notification)
        .where(Notification.user_id == caller.user_id, Notification.read_at.is_(None), condition)
        .values(read_at=get_now(), push_due_at=None)
    )


async def acknowledge_push(context: Context, caller: Caller, ack: NotificationAckInput) -> None:
    await context.db.execute(END_PUSH_RETRIES, {"ack_id": ack.id, "caller_id": caller.user_id})


async def delete_property_notifications(context: Context, user_id: UUID, property_id: UUID) -> None:
    """They quote the property's guests, and an unacknowledged one would be pushed again."""
    await context.db.execute(
        delete(Notification).where(
            Notification.user_id == user_id,
            Notification.data.contains({"propertyId": str(property_id)}),
        )
    )


async def delete_stay_notifications(context: Context, user_id: UUID, stay_id: UUID) -> None:
    """They quote the stay's chat and requests, which a removed member can no longer read."""
    await context.db.execute(
        delete(Notification).where(
            Notification.user_id == user_id,
            Notification.data.contains({"stayId": str(stay_id)})
            | Notification.data.contains({"threadId": str(stay_id)}),
        )
    )


async def register_device(context: Context, caller: Caller, device: DeviceTokenInput) -> None:
    """Bind the token to the caller's session, taking it from whoever used the phone before."""
    owner = {"user_id": caller.user_id, "session_id": caller.session_id}
    await context.db.execute(
        insert(DeviceToken)
        .values(token=device.token, platform=device.platform, **owner)
        .on_conflict_do_update(index_elements=[DeviceToken.token], set_=owner)
    )
