from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Select, select, update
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
    ConflictError,
    InvalidFieldsError,
)
from tamiu.core.idempotency import find_original_id, hash_body
from tamiu.core.messages import TIME_IN_PAST
from tamiu.core.pagination import Page, build_page, paginate
from tamiu.core.rows import get_row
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
        raise InvalidFieldsError({field: TIME_IN_PAST})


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
    # The lock orders this call with a concurrent duplicate.
    await get_row(context.db, Property, property_id, lock=True)
    client_id, body_hash = request.client_id or uuid4(), hash_body(request, path_id=property_id)
    if original_id := await find_original_id(
        context.db, Consultation, Consultation.requester_id == caller.user_id, client_id, body_hash
    ):
        return await load_reply(context, original_id)
    require_future("requestedSlot", request.requested_slot)

    consultation = Consultation(
        property_id=property_id,
        requester_id=caller.user_id,
        client_id=client_id,
        body_hash=body_hash,
        topic=request.topic,
        requested_slot=request.requested_slot,
    )
    context.db.add(consultation)
    await context.db.flush()
    reply = await load_reply(context, consultation.id)
    await notify_both_sides(context, caller.user_id, reply)
    return reply


async def transition_consultation(
    context: Context, caller: Caller, consultation_id: UUID, move: ConsultationTransitionInput
) -> ConsultationReply:
    """Agents make every move. The property's managers can only cancel."""
    consultation = await get_row(context.db, Consultation, consultation_id, lock=True)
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
    await notify_both_sides(context, caller.user_id, reply)
    return reply


async def unassign_consultations(context: Context, agent_id: UUID) -> None:
    """Return the scheduled consultations of an agent who leaves to all the other agents."""
    consultation_ids = await context.db.scalars(
        update(Consultation)
        .filter_by(agent_id=agent_id, status=ConsultationStatus.SCHEDULED)
        .values(status=ConsultationStatus.REQUESTED, agent_id=None, scheduled_at=None, note="")
        .returning(Consultation.id)
    )
    for consultation_id in consultation_ids:
        await notify_both_sides(context, agent_id, await load_reply(context, consultation_id))
