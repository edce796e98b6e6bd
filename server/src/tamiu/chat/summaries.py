"""Loads threads with their stay, last message and unread count, in one statement."""

from typing import Any

from sqlalchemy import Row, Select, and_, func, select
from sqlalchemy.orm import aliased

from tamiu.access.caller import Caller
from tamiu.accounts.models import User
from tamiu.chat.membership import get_side, is_stay_writable
from tamiu.chat.messages import build_message_reply
from tamiu.chat.models import ChatSide, ChatThread, Message, ReadCursor, ThreadKind
from tamiu.chat.schemas import ChatThreadReply, ThreadAssigneeReply, ThreadStayReply
from tamiu.context import Context
from tamiu.notifications.inbox import MAX_UNREAD_COUNT
from tamiu.properties.models import Property, StaffMembership
from tamiu.stays.models import Stay, StayMember, StayStatus

SummarySelect = Select[*tuple[Any, ...]]

Guest = aliased(User, name="guest")
Assignee = aliased(User, name="assignee")
Sender = aliased(User, name="sender")
LastMessage = aliased(Message, name="last_message")
MemberStay = aliased(Stay)
Workplace = aliased(Property)

GUEST_NAME = func.coalesce(Guest.name, Stay.guest_name)
READ_SEQUENCE = func.coalesce(ReadCursor.sequence, 0)

# Beside a support thread: the user's active stay, or else the one that ends last.
CURRENT_STAY_ID = (
    select(MemberStay.id)
    .join(StayMember, StayMember.stay_id == MemberStay.id)
    .where(StayMember.user_id == ChatThread.user_id)
    .order_by((MemberStay.status == StayStatus.ACTIVE).desc(), MemberStay.scheduled_end_at.desc())
    .limit(1)
    .correlate(ChatThread)
    .scalar_subquery()
)
WORKPLACE_NAME = (
    select(func.min(Workplace.name))
    .join(StaffMembership, StaffMembership.property_id == Workplace.id)
    .where(StaffMembership.user_id == ChatThread.user_id, StaffMembership.active)
    .correlate(ChatThread)
    .scalar_subquery()
)
THREADS_WITH_DETAILS = (
    select(
        ChatThread,
        Stay,
        Property,
        LastMessage,
        GUEST_NAME.label("guest_name"),
        Guest.phone.label("guest_phone"),
        Guest.locale.label("guest_locale"),
        WORKPLACE_NAME.label("workplace_name"),
        Assignee.name.label("assignee_name"),
        Sender.name.label("sender_name"),
    )
    .select_from(ChatThread)
    .outerjoin(Guest, Guest.id == ChatThread.user_id)
    .outerjoin(Assignee, Assignee.id == ChatThread.assignee_id)
    .outerjoin(Stay, Stay.id == func.coalesce(ChatThread.stay_id, CURRENT_STAY_ID))
    .outerjoin(Property, Property.id == Stay.property_id)
    .outerjoin(
        LastMessage,
        and_(
            LastMessage.thread_id == ChatThread.id, LastMessage.sequence == ChatThread.last_sequence
        ),
    )
    .outerjoin(Sender, Sender.id == LastMessage.sender_id)
)


def select_summaries(caller: Caller) -> SummarySelect:
    unread_count = (
        select(func.count())
        .where(
            Message.thread_id == ChatThread.id,
            Message.sequence
            > func.greatest(READ_SEQUENCE, ChatThread.last_sequence - MAX_UNREAD_COUNT),
            Message.sender_id != caller.user_id,
        )
        .correlate(ChatThread, ReadCursor)
        .scalar_subquery()
    )
    return THREADS_WITH_DETAILS.add_columns(unread_count.label("unread_count")).outerjoin(
        ReadCursor,
        and_(ReadCursor.thread_id == ChatThread.id, ReadCursor.user_id == caller.user_id),
    )


async def load_summaries(
    context: Context, caller: Caller, statement: SummarySelect
) -> list[ChatThreadReply]:
    return [build_thread_reply(caller, row) for row in await context.db.execute(statement)]


def build_thread_reply(caller: Caller, row: Row[*tuple[Any, ...]]) -> ChatThreadReply:
    thread: ChatThread = row.ChatThread
    side = get_side(caller, thread)
    unread_count = row.unread_count
    if side is ChatSide.TEAM:
        # What a colleague has answered is no longer unread for anyone in the team.
        unread_count = min(unread_count, thread.last_sequence - thread.answered_sequence)
    return ChatThreadReply(
        id=thread.id,
        kind=thread.kind,
        own_side=side,
        guest_name=row.guest_name,
        guest_phone=row.guest_phone,
        guest_locale=row.guest_locale,
        workplace_name=row.workplace_name,
        stay=build_thread_stay_reply(row.Stay, row.Property) if row.Stay else None,
        urgent=thread.urgent,
        has_shared_location=thread.has_shared_location,
        is_closed=thread.is_closed,
        is_writable=thread.kind is ThreadKind.SUPPORT or is_stay_writable(row.Stay, row.Property),
        assignee=(
            ThreadAssigneeReply(id=thread.assignee_id, name=row.assignee_name)
            if thread.assignee_id
            else None
        ),
        waiting_since=thread.waiting_since,
        last_message=(
            build_message_reply(row.last_message, row.sender_name) if row.last_message else None
        ),
        unread_count=unread_count,
    )


def build_thread_stay_reply(stay: Stay, stay_property: Property) -> ThreadStayReply:
    return ThreadStayReply(
        id=stay.id,
        room=stay.room,
        check_in=stay.check_in,
        check_out=stay.check_out,
        property_id=stay_property.id,
        property_name=stay_property.name,
        property_type=stay_property.type,
        property_area=stay_property.area,
        property_address=stay_property.address,
        property_phone=stay_property.phone,
    )
