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

URGENT_ALERT_INTERVAL = timedelta(minutes=2)
ALERT_BATCH_SIZE = 100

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
        await alert_team(context, thread)


async def alert_team(context: Context, thread: ChatThread) -> None:
    """Alerts also go by e-mail and SMS, so they never quote what the guest wrote."""
    is_urgent = thread.is_unclaimed_emergency
    if thread.property_id is None:
        content = await build_support_alert(context, thread)
        await alert_users(context, select_agent_ids(), content, is_urgent=is_urgent)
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
