from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from tamiu.access.caller import Caller
from tamiu.accounts.models import User
from tamiu.consultations.models import Consultation, ConsultationStatus
from tamiu.consultations.notifications import notify_both_sides
from tamiu.consultations.schemas import (
    ConsultationInput,
    ConsultationQuery,
    ConsultationReply,
    ConsultationTransitionInput,
)
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.errors import (
    ClientIdReusedError,
    ConflictError,
    InvalidFieldsError,
    NotFoundError,
)
from tamiu.core.i18n import LocalizedText
from tamiu.core.pagination import Page, build_page, paginate
from tamiu.properties.models import Property

# Scheduling a scheduled consultation moves it to another time.
ALLOWED_MOVES = {
    ConsultationStatus.REQUESTED: {ConsultationStatus.SCHEDULED, ConsultationStatus.CANCELLED},
    ConsultationStatus.SCHEDULED: {
        ConsultationStatus.SCHEDULED,
        ConsultationStatus.DONE,
        ConsultationStatus.CANCELLED,
    },
}

PAST_SLOT = LocalizedText(en="Choose a time in the future.", id="Pilih waktu yang akan datang.")


def select_replies() -> Select[*tuple[Any, ...]]:
    requester, agent = aliased(User), aliased(User)
    return (
        select(
            *Consultation.__table__.columns,
            Property.name.label("property_name"),
            requester.name.label("requester_name"),
            agent.name.label("agent_name"),
        )
        .join_from(Consultation, Property)
        .join(requester, requester.id == Consultation.requester_id)
        .outerjoin(agent, agent.id == Consultation.agent_id)
    )


async def load_reply(context: Context, consultation_id: UUID) -> ConsultationReply:
    result = await context.db.execute(select_replies().where(Consultation.id == consultation_id))
    return ConsultationReply.model_validate(result.one())


def require_future(field: str, slot: datetime) -> None:
    if slot <= get_now():
        raise InvalidFieldsError({field: PAST_SLOT})


async def list_consultations(
    context: Context, query: ConsultationQuery, property_id: UUID | None = None
) -> Page[ConsultationReply]:
    statement = select_replies()
    if property_id:
        statement = statement.where(Consultation.property_id == property_id)
    if query.status:
        statement = statement.where(Consultation.status == query.status)
    rows = await context.db.execute(
        paginate(statement, query, Consultation.created_at, Consultation.id)
    )
    replies = [ConsultationReply.model_validate(row) for row in rows]
    return build_page(replies, query, lambda reply: (reply.created_at, reply.id))


async def request_consultation(
    context: Context, caller: Caller, property_id: UUID, request: ConsultationInput
) -> ConsultationReply:
    require_future("requestedSlot", request.requested_slot)
    consultation_id = await context.db.scalar(
        insert(Consultation)
        .values(property_id=property_id, requester_id=caller.user_id, **dict(request))
        .on_conflict_do_nothing()
        .returning(Consultation.id)
    )
    if consultation_id is None:
        return await load_replay(context, caller, property_id, request)
    reply = await load_reply(context, consultation_id)
    await notify_both_sides(context, caller, reply)
    return reply


async def load_replay(
    context: Context, caller: Caller, property_id: UUID, request: ConsultationInput
) -> ConsultationReply:
    consultation_id = await context.db.scalar(
        select(Consultation.id).filter_by(
            property_id=property_id, requester_id=caller.user_id, **dict(request)
        )
    )
    if consultation_id is None:
        raise ClientIdReusedError
    return await load_reply(context, consultation_id)


async def transition_consultation(
    context: Context, caller: Caller, consultation_id: UUID, move: ConsultationTransitionInput
) -> ConsultationReply:
    """Agents make every move. The property's managers can only cancel."""
    consultation = await context.db.get(Consultation, consultation_id, with_for_update=True)
    if consultation is None:
        raise NotFoundError
    caller.require_manager_or_agent(consultation.property_id)
    if move.status is not ConsultationStatus.CANCELLED:
        caller.require_agent()
    if move.status not in ALLOWED_MOVES.get(consultation.status, ()):
        raise ConflictError(current=await load_reply(context, consultation_id))

    if move.status is ConsultationStatus.SCHEDULED:
        consultation.scheduled_at = move.scheduled_at or consultation.requested_slot
        consultation.agent_id = caller.user_id
        require_future("scheduledAt", consultation.scheduled_at)
    if caller.is_agent and move.note is not None:
        consultation.note = move.note
    consultation.status = move.status
    await context.db.flush()
    reply = await load_reply(context, consultation_id)
    await notify_both_sides(context, caller, reply)
    return reply


async def erase_consultation_notes(context: Context, user: User) -> None:
    """An agent's note can hold their phone number. The topic belongs to the property."""
    await context.db.execute(
        update(Consultation).where(Consultation.agent_id == user.id).values(note="")
    )
