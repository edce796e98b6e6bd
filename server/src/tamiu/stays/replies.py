"""Builds the replies and the socket event of stays."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from tamiu.accounts.models import User
from tamiu.context import Context
from tamiu.core.rooms import get_property_room, get_stay_room
from tamiu.media.schemas import build_photo_reply
from tamiu.properties.models import Property
from tamiu.stays.models import Stay, StayMember, StayStatus
from tamiu.stays.schemas import (
    GuestStayReply,
    PropertyCardReply,
    StayChangedEvent,
    StayGuideReply,
    StayMemberReply,
    StayReply,
)


async def build_stay_replies(context: Context, stays: Sequence[Stay]) -> list[StayReply]:
    rows = await context.db.execute(
        select(StayMember.stay_id, User.id, User.name)
        .join(User, User.id == StayMember.user_id)
        .where(StayMember.stay_id.in_([stay.id for stay in stays]))
        .order_by(StayMember.created_at)
    )
    names_by_stay_id: defaultdict[UUID, dict[UUID, str]] = defaultdict(dict)
    for stay_id, user_id, name in rows:
        names_by_stay_id[stay_id][user_id] = name
    return [
        StayReply(
            id=stay.id,
            property_id=stay.property_id,
            room=stay.room,
            room_name=stay.room_name,
            guest_name=stay.guest_name,
            check_in=stay.check_in,
            check_out=stay.check_out,
            scheduled_end_at=stay.scheduled_end_at,
            ended_at=stay.end_at if stay.current_status is StayStatus.ENDED else None,
            status=stay.current_status,
            code=stay.code,
            join_url=f"{context.settings.public_url}/join/{stay.code}",
            members=[
                StayMemberReply(
                    user_id=user_id, name=name, is_first_guest=user_id == stay.guest_user_id
                )
                for user_id, name in names_by_stay_id[stay.id].items()
            ],
        )
        for stay in stays
    ]


async def build_stay_reply(context: Context, stay: Stay) -> StayReply:
    return (await build_stay_replies(context, [stay]))[0]


def build_property_card(property: Property) -> PropertyCardReply:
    photo_path = f"/properties/{property.id}/photo"
    return PropertyCardReply(
        id=property.id,
        name=property.name,
        type=property.type,
        area=property.area,
        lat=property.lat,
        lng=property.lng,
        photo=build_photo_reply(photo_path, property.photo_id) if property.photo_id else None,
        phone=property.phone,
        address=property.address,
    )


def build_guest_stay_reply(stay: StayReply, property: Property) -> GuestStayReply:
    guide = StayGuideReply(
        wifi_name=property.wifi_name,
        wifi_password="" if stay.status is StayStatus.ENDED else property.wifi_password,
        house_notes=property.house_notes,
    )
    return GuestStayReply(**dict(stay), property=build_property_card(property), guide=guide)


def emit_stay_changed(context: Context, stay: Stay) -> None:
    event = StayChangedEvent(stay_id=stay.id, property_id=stay.property_id)
    context.emit("stay:updated", event, get_stay_room(stay.id), get_property_room(stay.property_id))
