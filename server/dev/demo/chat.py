"""Conversations with the first property and with support."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from dev.demo.people import DemoPeople
from dev.demo.stays import get_demo_stay
from tamiu.accounts.models import User
from tamiu.chat.membership import create_missing_threads
from tamiu.chat.models import ChatSide, ChatThread, LocationSource, Message, ReadCursor, SavedReply
from tamiu.chat.workflow import stop_waiting
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.i18n import LocalizedText
from tamiu.stays.models import Stay

BREAKFAST_REPLY = LocalizedText(
    en="Breakfast is served from 07:00 to 10:30 by the pool.",
    id="Sarapan tersedia pukul 07:00 sampai 10:30 di tepi kolam.",
)


@dataclass(frozen=True)
class Line:
    minutes_ago: int
    sender: User
    body: str
    shares_location: bool = False


async def add_conversation(
    context: Context, thread_id: UUID, guest: User, *lines: Line
) -> ChatThread:
    """Everything before the last line has been read. No alert is due, so the demo opens quietly."""
    await create_missing_threads(context, [thread_id])
    thread = await context.db.get_one(ChatThread, thread_id)
    for sequence, line in enumerate(lines, start=1):
        sent_at = get_now() - timedelta(minutes=line.minutes_ago)
        message = Message(
            thread_id=thread_id,
            sequence=sequence,
            client_id=uuid4(),
            sender_id=line.sender.id,
            side=ChatSide.GUEST if line.sender is guest else ChatSide.TEAM,
            body=line.body,
            created_at=sent_at,
            read_at=sent_at + timedelta(minutes=1) if sequence < len(lines) else None,
        )
        if line.shares_location:
            message.lat, message.lng = -8.6558, 115.1320
            message.location_source = LocationSource.PHONE
            thread.has_shared_location = True
        context.db.add(message)
        thread.last_sequence, thread.last_message_at = sequence, sent_at
        if message.side is ChatSide.TEAM:
            stop_waiting(thread)
        else:
            thread.waiting_since = thread.waiting_since or sent_at
    context.db.add(ReadCursor(thread_id=thread_id, user_id=guest.id, sequence=len(lines) - 1))
    return thread


async def get_guest(context: Context, name: str) -> tuple[User, Stay]:
    result = await context.db.execute(
        select(User, Stay).join(Stay, Stay.guest_user_id == User.id).where(User.name == name)
    )
    user, stay = result.one()
    return user, stay


async def seed_property_chats(context: Context, people: DemoPeople) -> None:
    emma, wayan, kadek = people.guest, people.staff, people.colleagues[0]
    await add_conversation(
        context,
        (await get_demo_stay(context, people)).id,
        emma,
        Line(1560, wayan, "Welcome to Villa Kemuning, Emma! Write here if you need anything."),
        Line(1545, emma, "Thank you, the room is beautiful 😊"),
        Line(16, emma, "Is the waterfall far from us?"),
        Line(
            14,
            kadek,
            "That is Tegenungan, about 25 minutes by car. It is quietest before 09:00. "
            "Shall I ask for a driver?",
        ),
        Line(12, emma, "Yes please, for two people."),
        Line(9, kadek, "Done. Would 07:30 tomorrow suit you?"),
    )
    for name, minutes_ago, body in [
        ("Hiro Tanaka", 7, "The air conditioner is still dripping. Could someone take a look?"),
        ("Priya Raman", 2, "Could we get two more pillows, please?"),
    ]:
        guest, stay = await get_guest(context, name)
        await add_conversation(context, stay.id, guest, Line(minutes_ago, guest, body))
    sofia, stay = await get_guest(context, "Sofia Marin")
    question = Line(95, sofia, "When is breakfast?")
    await add_conversation(context, stay.id, sofia, question, Line(93, wayan, BREAKFAST_REPLY.en))
    context.db.add(SavedReply(property_id=people.properties[0].id, text=BREAKFAST_REPLY))


async def seed_support_chats(context: Context, people: DemoPeople) -> None:
    noah, _ = await get_guest(context, "Noah Fischer")
    urgent_thread = await add_conversation(
        context,
        noah.id,
        noah,
        Line(2, noah, "", shares_location=True),
        Line(1, noah, "My son has a high fever. Can a doctor come to us tonight?"),
    )
    urgent_thread.urgent = True

    for name, minutes_ago, body, assignee_id in [
        ("Amelia Hart", 12, "I paid, but my booking says pending.", None),
        ("Emma Larsen", 6, "Can our driver stop at the market?", people.agent.id),
        ("Daniel Okafor", 3, "How do I extend my visa?", None),
    ]:
        guest, _ = await get_guest(context, name)
        thread = await add_conversation(context, guest.id, guest, Line(minutes_ago, guest, body))
        thread.assignee_id = assignee_id

    hiro, _ = await get_guest(context, "Hiro Tanaka")
    closed_thread = await add_conversation(
        context,
        hiro.id,
        hiro,
        Line(1500, hiro, "Do I need an international permit to rent a scooter?"),
        Line(1497, people.agent, "Yes, please bring it with your licence from home."),
    )
    closed_thread.is_closed = True
