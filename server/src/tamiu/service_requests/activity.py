"""What only staff see of a request: who moved it, and the internal notes."""

from uuid import UUID

from sqlalchemy import select

from tamiu.access.caller import Caller
from tamiu.accounts.models import User
from tamiu.context import Context
from tamiu.core.rooms import get_property_room
from tamiu.service_requests.models import RequestNote, RequestStatusEvent
from tamiu.service_requests.schemas import (
    RequestActivityReply,
    RequestNoteReply,
    RequestStatusEventReply,
    ServiceRequestReply,
)


async def get_activity(context: Context, request_id: UUID) -> RequestActivityReply:
    events = await context.db.execute(
        select(
            RequestStatusEvent.status, RequestStatusEvent.created_at, User.name.label("actor_name")
        )
        .join(User)
        .where(RequestStatusEvent.request_id == request_id)
        .order_by(RequestStatusEvent.id)
    )
    notes = await context.db.execute(
        select(RequestNote, User.name)
        .join(User)
        .where(RequestNote.request_id == request_id)
        .order_by(RequestNote.created_at)
    )
    return RequestActivityReply(
        status_events=[RequestStatusEventReply.model_validate(event) for event in events],
        notes=[build_note_reply(note, author_name) for note, author_name in notes],
    )


async def add_note(
    context: Context, caller: Caller, request: ServiceRequestReply, body: str
) -> RequestNoteReply:
    note = RequestNote(request_id=request.id, author_id=caller.user_id, body=body)
    context.db.add(note)
    await context.db.flush()
    reply = build_note_reply(note, caller.name)
    context.emit("request:noted", reply, get_property_room(request.property_id))
    return reply


def build_note_reply(note: RequestNote, author_name: str) -> RequestNoteReply:
    return RequestNoteReply(
        id=note.id,
        request_id=note.request_id,
        author_name=author_name,
        body=note.body,
        created_at=note.created_at,
    )
