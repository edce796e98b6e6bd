"""This domain's part of account deletion. It must run before the user leaves their stays."""

from sqlalchemy import delete, exists, select

from tamiu.accounts.models import User
from tamiu.context import Context
from tamiu.notifications.erasure import delete_notifications_about
from tamiu.service_requests.errors import StayHasChargesError
from tamiu.service_requests.models import (
    IS_OPEN,
    RequestChannel,
    RequestNote,
    RequestStatus,
    ServiceRequest,
)
from tamiu.service_requests.replies import update_requests
from tamiu.stays.erasure import is_named_guest, lock_member_stays
from tamiu.stays.models import StayMember, StayStatus


async def erase_service_requests(context: Context, user: User) -> None:
    stays = await lock_member_stays(context, user)
    has_charges = exists().where(
        ServiceRequest.stay_id.in_(
            [stay.id for stay in stays if stay.current_status is StayStatus.ACTIVE]
        ),
        ServiceRequest.total_idr > 0,
        IS_OPEN | (ServiceRequest.status == RequestStatus.COMPLETED),
    )
    if await context.db.scalar(select(has_charges)):
        raise StayHasChargesError

    names_user = ServiceRequest.stay_id.in_(
        [stay.id for stay in stays if is_named_guest(stay, user)]
    )
    is_manual = ServiceRequest.channel != RequestChannel.APP
    # A manual request quotes the guest, not the staff member who logged it.
    quotes_user = ((ServiceRequest.created_by == user.id) & ~is_manual) | (names_user & is_manual)
    await update_requests(context, names_user, guest_name="")
    erased = await update_requests(
        context, quotes_user, note="", photo_id=None, reject_reason=None, body_hash=""
    )
    # The notification of a rejection quotes its reason.
    rejected = [request for request in erased if request.status is RequestStatus.REJECTED]
    await delete_notifications_about(
        context,
        select(StayMember.user_id).where(
            StayMember.stay_id.in_({request.stay_id for request in rejected})
        ),
        "request_status_changed",
        "requestId",
        [request.id for request in rejected],
    )
    await context.db.execute(
        delete(RequestNote).where(
            RequestNote.request_id.in_(select(ServiceRequest.id).where(names_user | quotes_user))
        )
    )
