"""Notifies a thread's participants, and alerts the team when a guest is left waiting."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, Text, cast, delete, select

from tamiu.accounts.models import User
from tamiu.accounts.recipients import select_agent_ids
from tamiu.chat.models import ChatSide, ChatThread
from tamiu.chat.schemas import MessageReply
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.i18n import LocalizedText
from tamiu.notifications.models import Notification
from tamiu.notifications.service import NotificationContent, alert_users, notify_users
from tamiu.properties.recipients import select_manager_ids, select_staff_ids
from tamiu.stays.access import select_member_ids
from tamiu.stays.models import Stay, StayMember

URGENT_ALERT_INTERVAL = timedelta(minutes=2)
PREVIEW_LENGTH = 140
ALERT_BATCH_SIZE = 100

UNANSWERED_TITLE = LocalizedText(
    en="A guest is waiting for a reply", id="Tamu sedang menunggu balasan"
)


async def notify_participants(context: Context, thread: ChatThread, message: MessageReply) -> None:
    def build_content(**data: UUID) -> NotificationContent:
        return NotificationContent(
            kind="chat_message",
            title=LocalizedText(en=message.sender_name, id=message.sender_name),
            body=build_preview(message),
            data={"threadId": thread.id, **data},
            quoted_user_id=message.sender_id,
        )

    if thread.property_id is None:
        await notify_users(context, select_support_recipients(thread, message), build_content())
        return
    member_ids = select_member_ids(thread.id).where(StayMember.user_id != message.sender_id)
    await notify_users(context, member_ids, build_content())
    if message.side is ChatSide.GUEST:
        staff_ids = select(User.id).where(
            User.id.in_(select_staff_ids(thread.property_id)), User.id != message.sender_id
        )
        await notify_users(context, staff_ids, build_content(propertyId=thread.property_id))


def select_support_recipients(
    thread: ChatThread, message: MessageReply
) -> Select[UUID] | list[UUID]:
    if message.side is ChatSide.TEAM:
        return [thread.id]
    return [thread.assignee_id] if thread.assignee_id else select_agent_ids()


def build_preview(message: MessageReply) -> LocalizedText:
    if message.body:
        text = message.translations or LocalizedText(en=message.body, id=message.body)
        return LocalizedText(en=truncate_text(text.en), id=truncate_text(text.id))
    if message.photo:
        return LocalizedText(en="Sent a photo", id="Mengirim foto")
    return LocalizedText(en="Shared a location", id="Membagikan lokasi")


def truncate_text(text: str) -> str:
    return text if len(text) <= PREVIEW_LENGTH else f"{text[:PREVIEW_LENGTH]}…"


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


async def delete_support_notifications(context: Context, agent_id: UUID) -> None:
    """Delete what an agent who leaves was told about other users' support threads."""
    # A support thread has the id of its user, and these notifications quote that user.
    quotes_thread_user = Notification.data["threadId"].astext == cast(
        Notification.quoted_user_id, Text
    )
    await context.db.execute(
        delete(Notification).where(Notification.user_id == agent_id, quotes_thread_user)
    )
