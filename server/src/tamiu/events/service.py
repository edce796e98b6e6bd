from datetime import datetime, timedelta
from itertools import takewhile
from uuid import UUID

from sqlalchemy import or_, select

from tamiu.access.caller import Caller
from tamiu.context import Context
from tamiu.core.clock import WITA, combine_wita, get_now, get_wita_date
from tamiu.core.errors import InvalidFieldsError, NotFoundError
from tamiu.core.geography import Coordinates
from tamiu.core.messages import END_BEFORE_START
from tamiu.core.rows import get_row, save_row
from tamiu.events.models import Event, Recurrence
from tamiu.events.recurrence import iterate_starts
from tamiu.events.schemas import EventInput, EventRangeQuery, EventReply
from tamiu.media.schemas import build_photo_reply
from tamiu.media.service import require_own_photo

DEFAULT_RANGE = timedelta(days=365)


def build_event_reply(event: Event, start_at: datetime) -> EventReply:
    photo_id, lat, lng = event.photo_id, event.lat, event.lng
    return EventReply(
        id=event.id,
        title=event.title,
        description=event.description,
        recurrence=event.recurrence,
        # With the WITA offset, the date part of a holy day's timestamp is its calendar date.
        start_at=start_at.astimezone(WITA),
        end_at=(start_at + (event.end_at - event.start_at)).astimezone(WITA),
        location_name=event.location_name,
        location=None if lat is None or lng is None else Coordinates(lat=lat, lng=lng),
        dress=event.dress,
        behaviour=event.behaviour,
        photography=event.photography,
        artwork=event.artwork,
        photo=build_photo_reply(f"/events/{event.id}/photo", photo_id) if photo_id else None,
        is_hidden=event.is_hidden,
    )


def build_next_occurrence(event: Event) -> EventReply:
    """A one-off event that has ended keeps its own dates."""
    return build_event_reply(event, next(iterate_starts(event, get_now()), event.start_at))


def sort_by_start(events: list[EventReply]) -> list[EventReply]:
    return sorted(events, key=lambda event: (event.start_at, event.title.en, event.id))


def list_starts(event: Event, range_start: datetime, range_end: datetime) -> list[datetime]:
    starts = takewhile(lambda start_at: start_at < range_end, iterate_starts(event, range_start))
    if event.recurrence is not Recurrence.DAILY:
        return list(starts)
    # Listed once, or a daily show would outnumber every other event.
    first_start = next(starts, None)
    return [first_start] if first_start else []


async def list_occurrences(context: Context, query: EventRangeQuery) -> list[EventReply]:
    range_start = combine_wita(query.from_date) if query.from_date else get_now()
    last_date = query.to_date or get_wita_date(range_start) + DEFAULT_RANGE
    range_end = combine_wita(last_date + timedelta(days=1))
    if range_end <= range_start:
        raise InvalidFieldsError({"to": END_BEFORE_START})
    events = await context.db.scalars(
        select(Event).where(
            ~Event.is_hidden,
            or_(
                Event.recurrence != Recurrence.NONE,
                (Event.end_at > range_start) & (Event.start_at < range_end),
            ),
        )
    )
    return sort_by_start(
        [
            build_event_reply(event, start_at)
            for event in events
            for start_at in list_starts(event, range_start, range_end)
        ]
    )


async def list_all_events(context: Context) -> list[EventReply]:
    events = await context.db.scalars(select(Event))
    return sort_by_start([build_next_occurrence(event) for event in events])


async def get_event(context: Context, caller: Caller, event_id: UUID) -> Event:
    event = await get_row(context.db, Event, event_id)
    if event.is_hidden and not caller.is_agent:
        raise NotFoundError
    return event


async def save_event(
    context: Context, caller: Caller, event: Event, values: EventInput
) -> EventReply:
    await require_own_photo(context, caller.user_id, values.photo_id, current_id=event.photo_id)
    event.lat = values.location.lat if values.location else None
    event.lng = values.location.lng if values.location else None
    await save_row(context.db, event, values, exclude={"location"})
    return build_next_occurrence(event)
