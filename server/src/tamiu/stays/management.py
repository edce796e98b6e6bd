"""The property's side of a stay: listing, creating, changing and ending it."""

from datetime import time
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, DateTime, cast, func, select

from tamiu.context import Context
from tamiu.core.clock import WITA, combine_wita, get_now, get_wita_date
from tamiu.core.codes import normalize_code
from tamiu.core.errors import InvalidFieldsError
from tamiu.core.i18n import LocalizedText, format_wita_time
from tamiu.core.messages import TIME_IN_PAST
from tamiu.core.pagination import Page, SortKey, build_page, paginate
from tamiu.core.rows import get_row
from tamiu.core.search import match_words
from tamiu.notifications.service import NotificationContent, notify_users
from tamiu.properties.models import Property
from tamiu.stays.access import select_member_ids
from tamiu.stays.codes import issue_code
from tamiu.stays.errors import RoomOverlapError, StayEndedError
from tamiu.stays.models import CHECKOUT_TIME, Stay, StayStatus
from tamiu.stays.replies import build_stay_replies, emit_stay_changed
from tamiu.stays.schemas import StayInput, StayListQuery, StayReply, normalize_room

START_AT = func.timezone(WITA.key, cast(Stay.check_in, DateTime), type_=DateTime(timezone=True))


def match_status(status: StayStatus) -> ColumnElement[bool]:
    """The SQL form of `Stay.current_status`."""
    is_open = Stay.ended_at.is_(None) & (Stay.scheduled_end_at > get_now())
    if status is StayStatus.ENDED:
        return ~is_open
    has_started = Stay.check_in <= get_wita_date()
    return is_open & (has_started if status is StayStatus.ACTIVE else ~has_started)


def match_search(search: str) -> ColumnElement[bool]:
    has_words = match_words(normalize_room(search), Stay.room, Stay.room_name, Stay.guest_name)
    return has_words | (Stay.code == normalize_code(search))


async def list_stays(context: Context, property_id: UUID, query: StayListQuery) -> Page[StayReply]:
    """Upcoming stays come by next arrival, active ones by next departure, others latest first."""
    statement = select(Stay).where(Stay.property_id == property_id)
    if query.status:
        statement = statement.where(match_status(query.status))
    if query.search:
        statement = statement.where(match_search(query.search))
    by_arrival = query.status is StayStatus.PENDING
    sort_column = START_AT if by_arrival else Stay.scheduled_end_at
    descending = query.status in (None, StayStatus.ENDED)
    stays = await context.db.scalars(
        paginate(statement, query, sort_column, Stay.id, descending=descending)
    )

    def get_sort_key(stay: StayReply) -> SortKey:
        return combine_wita(stay.check_in) if by_arrival else stay.scheduled_end_at, stay.id

    return build_page(await build_stay_replies(context, stays.all()), query, get_sort_key)


async def create_stay(context: Context, property_id: UUID, body: StayInput) -> Stay:
    stay = Stay(id=uuid4(), property_id=property_id)
    await require_vacant_room(context, stay, body)
    stay.code = await issue_code(context)
    apply_input(context, stay, body)
    context.db.add(stay)
    return stay


async def update_stay(context: Context, stay: Stay, body: StayInput) -> None:
    require_editable(stay)
    if (body.room, body.check_in, body.check_out) != (stay.room, stay.check_in, stay.check_out):
        await require_vacant_room(context, stay, body)
    is_room_move = body.room != stay.room
    apply_input(context, stay, body)
    if is_room_move:
        await notify_members(
            context,
            stay,
            LocalizedText(en="Your room has changed", id="Kamar Anda berubah"),
            LocalizedText(
                en=f"You are now in room {stay.room}.", id=f"Kini Anda di kamar {stay.room}."
            ),
        )


async def set_checkout_time(context: Context, stay: Stay, time_of_day: time) -> None:
    require_editable(stay)
    end_at = combine_wita(stay.check_out, time_of_day)
    if end_at <= get_now():
        raise InvalidFieldsError({"time": TIME_IN_PAST})
    stay.scheduled_end_at = end_at
    reschedule_stay(context, stay)
    await notify_members(
        context,
        stay,
        LocalizedText(en="Your checkout time has changed", id="Waktu check-out Anda berubah"),
        LocalizedText(
            en=f"The room is yours until {format_wita_time(end_at)} on your last day.",
            id=f"Kamar dapat dipakai hingga {format_wita_time(end_at)} pada hari terakhir.",
        ),
    )


async def rotate_code(context: Context, stay: Stay) -> None:
    require_not_ended(stay)
    stay.code = await issue_code(context)
    emit_stay_changed(context, stay)


def end_stay(context: Context, stay: Stay) -> None:
    require_not_ended(stay)
    stay.ended_at = get_now()
    stay.status = StayStatus.ENDED
    emit_stay_changed(context, stay)


def apply_input(context: Context, stay: Stay, body: StayInput) -> None:
    # A late checkout belongs to its day, so it survives only while the date stays.
    if body.check_out != stay.check_out:
        stay.scheduled_end_at = combine_wita(body.check_out, CHECKOUT_TIME)
    stay.room, stay.room_name, stay.guest_name = body.room, body.room_name, body.guest_name
    stay.check_in, stay.check_out = body.check_in, body.check_out
    reschedule_stay(context, stay)


def reschedule_stay(context: Context, stay: Stay) -> None:
    """Derive the stored status from the dates and the clock."""
    stay.ended_at = stay.scheduled_end_at if stay.scheduled_end_at <= get_now() else None
    stay.status = stay.current_status
    emit_stay_changed(context, stay)


def require_not_ended(stay: Stay) -> None:
    if stay.current_status is StayStatus.ENDED:
        raise StayEndedError


def require_editable(stay: Stay) -> None:
    """A stay that ran out today can still be extended: guests often ask just after noon."""
    was_ended_early = stay.end_at < stay.scheduled_end_at
    if was_ended_early or stay.check_out < get_wita_date():
        raise StayEndedError


async def require_vacant_room(context: Context, stay: Stay, body: StayInput) -> None:
    if body.confirm_overlap:
        return
    # Serialises the property's checks, so that two managers cannot both find the room vacant.
    await get_row(context.db, Property, stay.property_id, lock=True)
    occupied_room = await context.db.scalar(
        select(Stay.room)
        .where(
            Stay.property_id == stay.property_id,
            Stay.id != stay.id,
            ~match_status(StayStatus.ENDED),
            func.lower(Stay.room) == func.lower(body.room),
            Stay.check_in < body.check_out,
            Stay.check_out > body.check_in,
        )
        .limit(1)
    )
    if occupied_room:
        raise RoomOverlapError(occupied_room)


async def notify_members(
    context: Context, stay: Stay, title: LocalizedText, body: LocalizedText
) -> None:
    content = NotificationContent("stay_changed", title, body, {"stayId": stay.id})
    await notify_users(context, select_member_ids(stay.id), content)
