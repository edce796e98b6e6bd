"""Loads a stay for a caller, and checks the stay window."""

from uuid import UUID

from sqlalchemy import Select, exists, select

from tamiu.access.caller import Caller
from tamiu.context import Context
from tamiu.core.errors import ForbiddenError, NotFoundError
from tamiu.core.rows import get_row
from tamiu.stays.errors import StayEndedError, StayNotStartedError
from tamiu.stays.models import Stay, StayMember, StayStatus


async def get_visible_stay(
    context: Context, caller: Caller, stay_id: UUID, *, lock: bool = False
) -> Stay:
    """Return the stay to its members and to the staff of its property."""
    stay = await get_row(context.db, Stay, stay_id, lock=lock)
    if not (stay.id in caller.stay_ids or stay.property_id in caller.staff_roles):
        raise NotFoundError
    return stay


async def lock_managed_stay(context: Context, caller: Caller, stay_id: UUID) -> Stay:
    stay = await get_visible_stay(context, caller, stay_id, lock=True)
    if stay.property_id not in caller.staff_roles:
        raise ForbiddenError
    caller.require_manager(stay.property_id)
    return stay


async def require_staff_or_guest(context: Context, caller: Caller, property_id: UUID) -> None:
    """Admit the property's staff, and anyone who has or had a stay there."""
    if property_id in caller.staff_roles:
        return
    has_stay = exists().where(Stay.id.in_(caller.stay_ids), Stay.property_id == property_id)
    if not await context.db.scalar(select(has_stay)):
        raise NotFoundError


def require_active_status(status: StayStatus) -> None:
    if status is StayStatus.PENDING:
        raise StayNotStartedError
    if status is StayStatus.ENDED:
        raise StayEndedError


def select_member_ids(stay_id: UUID) -> Select[UUID]:
    return select(StayMember.user_id).where(StayMember.stay_id == stay_id)
