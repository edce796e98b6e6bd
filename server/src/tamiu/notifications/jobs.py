import logging
from datetime import timedelta

from sqlalchemy import bindparam, case, delete, exists, select, update

from tamiu.accounts.models import User
from tamiu.adapters.errors import DeliveryError
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.notifications.models import DeviceToken, MessageChannel, Notification, OutgoingMessage

logger = logging.getLogger(__name__)

# Short, so that pushes and their acknowledgements do not arrive in bursts.
PUSH_INTERVAL = timedelta(milliseconds=100)
PUSH_BATCH_SIZE = 100
PUSH_RETRY_COUNT = 3
PUSH_RETRY_DELAY = timedelta(seconds=20)
FIRST_MESSAGE_RETRY_DELAY = timedelta(seconds=5)
MAX_MESSAGE_RETRY_DELAY = timedelta(minutes=10)
MAX_MESSAGE_AGE = timedelta(days=3)
NOTIFICATION_RETENTION = timedelta(days=90)

DUE_PUSHES = (
    select(Notification.id)
    .where(Notification.push_due_at <= bindparam("now"))
    .order_by(Notification.push_due_at)
    .limit(PUSH_BATCH_SIZE)
    .with_for_update(skip_locked=True)
    .cte()
)
IS_REACHABLE = User.push_enabled & exists().where(DeviceToken.user_id == User.id)
HAS_RETRY = IS_REACHABLE & (Notification.push_attempt_count < PUSH_RETRY_COUNT)
CLAIM_DUE_PUSHES = (
    update(Notification)
    .where(Notification.id == DUE_PUSHES.c.id, User.id == Notification.user_id)
    .values(
        push_attempt_count=Notification.push_attempt_count + 1,
        push_due_at=case((HAS_RETRY, bindparam("retry_at", type_=Notification.push_due_at.type))),
    )
    .returning(
        Notification.id,
        Notification.user_id,
        Notification.kind,
        Notification.title,
        Notification.body,
        Notification.data,
        User.locale,
        IS_REACHABLE.label("is_reachable"),
    )
    .execution_options(dml_strategy="core_only")
)


async def send_due_pushes(context: Context) -> None:
    """Send each push until a device acknowledges it or its retries are used up."""
    while await send_push_batch(context) == PUSH_BATCH_SIZE:
        pass


async def send_push_batch(context: Context) -> int:
    now = get_now()
    result = await context.db.execute(
        CLAIM_DUE_PUSHES, {"now": now, "retry_at": now + PUSH_RETRY_DELAY}
    )
    claimed = result.all()
    await context.commit()
    for push in (push for push in claimed if push.is_reachable):
        try:
            await context.adapters.push_sender.send(
                push.user_id,
                push.title.translate(push.locale),
                push.body.translate(push.locale),
                {**push.data, "notificationId": str(push.id), "kind": push.kind},
            )
        except DeliveryError as error:
            logger.warning("Push %s failed: %s", push.id, error)
    return len(claimed)


async def send_due_emails(context: Context) -> None:
    await send_due_messages(context, MessageChannel.EMAIL)


async def send_due_sms(context: Context) -> None:
    """A job of its own, so that an urgent SMS does not wait for a slow SMTP server."""
    await send_due_messages(context, MessageChannel.SMS)


async def send_due_messages(context: Context, channel: MessageChannel) -> None:
    """Send each in its own transaction."""
    while message := await context.db.scalar(
        select(OutgoingMessage)
        .where(OutgoingMessage.channel == channel, OutgoingMessage.due_at <= get_now())
        .order_by(OutgoingMessage.due_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    ):
        try:
            await deliver_message(context, message)
        except Exception as error:
            # Whatever the cause, the message must not stay first in line and block the rest.
            logger.warning("Message %s failed", message.id, exc_info=error.__cause__ or error)
            await postpone_message(context, message)
        else:
            await context.db.delete(message)
        await context.commit()


async def deliver_message(context: Context, message: OutgoingMessage) -> None:
    adapters = context.adapters
    if message.channel is MessageChannel.EMAIL:
        await adapters.email_sender.send(
            message.address, message.subject, message.text, message.html
        )
    elif adapters.sms_sender:
        await adapters.sms_sender.send(message.address, message.text)


async def postpone_message(context: Context, message: OutgoingMessage) -> None:
    if get_now() - message.created_at > MAX_MESSAGE_AGE:
        logger.error("Message %s was dropped after %d attempts", message.id, message.attempt_count)
        await context.db.delete(message)
        return
    delay = FIRST_MESSAGE_RETRY_DELAY * 2 ** min(message.attempt_count, 10)
    message.due_at = get_now() + min(delay, MAX_MESSAGE_RETRY_DELAY)
    message.attempt_count += 1


async def delete_old_notifications(context: Context) -> None:
    await context.db.execute(
        delete(Notification).where(Notification.created_at < get_now() - NOTIFICATION_RETENTION)
    )
