"""Notifies a thread's participants of each message."""

from uuid import UUID

from sqlalchemy import Select, Text, cast, delete, select

from tamiu.accounts.models import User
from tamiu.accounts.recipients import select_agent_ids
from tamiu.chat.models import ChatSide, ChatThread
from tamiu.chat.schemas import MessageReply
from tamiu.context import Context
from tamiu.core.i18n import LocalizedText
from tamiu.notifications.models import Notification
from tamiu.notifications.service import NotificationContent, notify_users
from tamiu.properties.recipients import select_staff_ids
from tamiu.stays.access import select_member_ids
from tamiu.stays.models import StayMember

PREVIEW_LENGTH = 140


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


async def delete_support_notifications(context: Context, agent_id: UUID) -> None:
    """Delete what an agent who leaves was told about other users' support threads."""
    # A support thread has the id of its user, and these notifications quote that user.
    quotes_thread_user = Notification.data["threadId"].astext == cast(
        Notification.quoted_user_id, Text
    )
    await context.db.execute(
        delete(Notification).where(Notification.user_id == agent_id, quotes_thread_user)
    )
