"""Alerts the team to an emergency, and when a guest is left waiting."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from tamiu.accounts.models import User
from tamiu.accounts.recipients import select_agent_ids
from tamiu.chat.models import ChatThread
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.i18n import LocalizedText
from tamiu.notifications.service import NotificationContent, alert_users
from tamiu.properties.recipients import select_manager_ids
from tamiu.stays.models import Stay
from tamiu.throttling.service import RateLimit, increment_counter

URGENT_ALERT_INTERVAL = timedelta(minutes=2)
ALERT_BATCH_SIZE = 100
# An urgent alert repeats until it is claimed, and one thread must not use up the daily SMS total.
SMS_REPEAT_LIMIT = RateLimit("urgent_sms_repeat", max_attempts=2, window=timedelta(hours=1))

UNANSWERED_TITLE = LocalizedText(
    en="A guest is waiting for a reply", id="Tamu sedang menunggu balasan"
)


async def send_due_chat_alerts(context: Context) -> None:
    threads = await context.db.scalars(
        select(ChatThread)
        .where(ChatThread.alert_due_at <= get_now())
        .order_by(ChatThread.alert_due_at)
        .limit(ALERT_BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True)
    )
    for thread in threads:
        await alert_team(context, thread, include_sms=await reserve_repeat_sms(context, thread))


async def reserve_repeat_sms(context: Context, thread: ChatThread) -> bool:
    """Return whether a due alert may go by SMS. An emergency's first alert never comes here."""
    if not thread.is_unclaimed_emergency:
        return True
    return await increment_counter(context, SMS_REPEAT_LIMIT, thread.id) is None


async def alert_team(context: Context, thread: ChatThread, *, include_sms: bool = True) -> None:
    """Alerts also go by e-mail and SMS, so they never quote what the guest wrote."""
    is_urgent = thread.is_unclaimed_emergency
    if thread.property_id is None:
        content = await build_support_alert(context, thread)
        await alert_users(
            context, select_agent_ids(), content, is_urgent=is_urgent, include_sms=include_sms
        )
    else:
        content = await build_property_alert(context, thread, thread.property_id)
        await alert_users(context, select_manager_ids(thread.property_id), content)
    thread.alert_due_at = get_now() + URGENT_ALERT_INTERVAL if is_urgent else None


async def build_support_alert(context: Context, thread: ChatThread) -> NotificationContent:
    name = (await context.db.get_one(User, thread.id)).name
    if thread.is_unclaimed_emergency:
        kind, title = "chat_urgent", LocalizedText(en="Urgent chat", id="Chat darurat")
        body = LocalizedText(
            en=f"{name} needs help now. Claim the chat in your Inbox.",
            id=f"{name} butuh bantuan sekarang. Ambil chatnya di tab Pesan.",
        )
    else:
        kind, title = "chat_unanswered", UNANSWERED_TITLE
        body = LocalizedText(
            en=f"{name} wrote to support and has no answer yet.",
            id=f"{name} menghubungi dukungan dan belum dijawab.",
        )
    return NotificationContent(kind, title, body, {"threadId": thread.id}, thread.id)


async def build_property_alert(
    context: Context, thread: ChatThread, property_id: UUID
) -> NotificationContent:
    room = (await context.db.get_one(Stay, thread.id)).room
    body = LocalizedText(
        en=f"The message from room {room} has no answer yet.",
        id=f"Pesan dari kamar {room} belum dijawab.",
    )
    data = {"threadId": thread.id, "propertyId": property_id}
    return NotificationContent("chat_unanswered", UNANSWERED_TITLE, body, data)
