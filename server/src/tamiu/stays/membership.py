"""The guest's side of a stay: finding it by code, joining it and sharing it."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from tamiu.access.caller import Caller
from tamiu.access.revocation import disconnect_sockets
from tamiu.context import Context
from tamiu.core.errors import ForbiddenError, NotFoundError
from tamiu.core.i18n import LocalizedText
from tamiu.notifications.inbox import delete_stay_notifications
from tamiu.notifications.service import NotificationContent, notify_users
from tamiu.properties.models import Property, StaffRole
from tamiu.stays.access import get_visible_stay, select_member_ids
from tamiu.stays.codes import issue_code
from tamiu.stays.errors import InvalidStayCodeError, StayFullError
from tamiu.stays.models import Stay, StayMember, StayStatus
from tamiu.stays.replies import (
    build_guest_stay_reply,
    build_property_card,
    build_stay_replies,
    build_stay_reply,
    emit_stay_changed,
)
from tamiu.stays.schemas import GuestStayReply, StayPreviewReply, StayReply
from tamiu.throttling.service import RateLimit, count_attempt, refund_attempt

MAX_MEMBER_COUNT = 12
ACCOUNT_CODE_LIMIT = RateLimit("stay_code_account", max_attempts=10, window=timedelta(hours=1))
ADDRESS_CODE_LIMIT = RateLimit("stay_code_address", max_attempts=100, window=timedelta(hours=1))


async def lock_stay_by_code(
    context: Context, caller: Caller, client_address: str, code: str
) -> tuple[Stay, Property]:
    await count_attempt(context, ACCOUNT_CODE_LIMIT, caller.user_id)
    await count_attempt(context, ADDRESS_CODE_LIMIT, client_address)
    result = await context.db.execute(
        select(Stay, Property)
        .join(Property)
        .where(Stay.code == code, Property.active)
        .with_for_update(key_share=True, of=Stay)
    )
    row = result.one_or_none()
    if row is None or row.Stay.current_status is StayStatus.ENDED:
        raise InvalidStayCodeError
    await refund_attempt(context, ACCOUNT_CODE_LIMIT, caller.user_id)
    await refund_attempt(context, ADDRESS_CODE_LIMIT, client_address)
    return row.Stay, row.Property


async def look_up_stay(
    context: Context, caller: Caller, client_address: str, code: str
) -> StayPreviewReply:
    stay, property = await lock_stay_by_code(context, caller, client_address, code)
    return StayPreviewReply(
        property=build_property_card(property),
        room=stay.room,
        room_name=stay.room_name,
        check_in=stay.check_in,
        check_out=stay.check_out,
        status=stay.current_status,
    )


async def join_stay(
    context: Context, caller: Caller, client_address: str, code: str
) -> GuestStayReply:
    stay, property = await lock_stay_by_code(context, caller, client_address, code)
    member_ids = (await context.db.scalars(select_member_ids(stay.id))).all()
    if caller.user_id not in member_ids:
        if len(member_ids) >= MAX_MEMBER_COUNT:
            raise StayFullError
        context.db.add(StayMember(stay_id=stay.id, user_id=caller.user_id))
        stay.guest_user_id = stay.guest_user_id or caller.user_id
        await notify_users(context, member_ids, describe_join(caller, stay))
        emit_stay_changed(context, stay)
        disconnect_sockets(context, caller.user_id)
    return build_guest_stay_reply(await build_stay_reply(context, stay), property)


def describe_join(caller: Caller, stay: Stay) -> NotificationContent:
    return NotificationContent(
        kind="stay_member_joined",
        title=LocalizedText(
            en=f"{caller.name} joined your stay", id=f"{caller.name} bergabung ke masa inap Anda"
        ),
        body=LocalizedText(
            en=f"They can now order for room {stay.room}.",
            id=f"Kini ia dapat memesan untuk kamar {stay.room}.",
        ),
        data={"stayId": stay.id},
        quoted_user_id=caller.user_id,
    )


async def list_guest_stays(context: Context, caller: Caller) -> list[GuestStayReply]:
    """List active stays first, then upcoming ones, then ended ones from the latest."""
    result = await context.db.execute(
        select(Stay, Property)
        .join(Property)
        .where(Stay.id.in_(caller.stay_ids))
        .order_by(Stay.check_in, Stay.created_at)
    )
    rows = result.all()
    stays = await build_stay_replies(context, [row.Stay for row in rows])
    replies = [
        build_guest_stay_reply(stay, row.Property) for stay, row in zip(stays, rows, strict=True)
    ]
    return [
        *(reply for reply in replies if reply.status is StayStatus.ACTIVE),
        *(reply for reply in replies if reply.status is StayStatus.PENDING),
        *(reply for reply in reversed(replies) if reply.status is StayStatus.ENDED),
    ]


async def remove_member(
    context: Context, caller: Caller, stay_id: UUID, user_id: UUID
) -> StayReply:
    stay = await get_visible_stay(context, caller, stay_id, lock=True)
    is_manager = caller.staff_roles.get(stay.property_id) is StaffRole.MANAGER
    is_first_guest = caller.user_id == stay.guest_user_id
    if not (is_manager or (is_first_guest and user_id != caller.user_id)):
        raise ForbiddenError
    await delete_membership(context, stay, user_id)
    await delete_stay_notifications(context, user_id, stay.id)
    # The removed member knows the old code.
    stay.code = await issue_code(context)
    return await build_stay_reply(context, stay)


async def delete_membership(context: Context, stay: Stay, user_id: UUID) -> None:
    deleted_id = await context.db.scalar(
        delete(StayMember)
        .where(StayMember.stay_id == stay.id, StayMember.user_id == user_id)
        .returning(StayMember.id)
    )
    if deleted_id is None:
        raise NotFoundError
    if stay.guest_user_id == user_id:
        stay.guest_user_id = await context.db.scalar(
            select_member_ids(stay.id).order_by(StayMember.created_at).limit(1)
        )
    emit_stay_changed(context, stay)
    disconnect_sockets(context, user_id)
