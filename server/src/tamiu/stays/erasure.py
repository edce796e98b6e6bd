from collections.abc import Sequence

from sqlalchemy import select

from tamiu.accounts.models import User
from tamiu.context import Context
from tamiu.stays.membership import delete_membership
from tamiu.stays.models import Stay, StayMember


def is_named_guest(stay: Stay, user: User) -> bool:
    """The person on the booking is usually the first to join, but a relative can be faster."""
    return stay.guest_user_id == user.id or stay.guest_name.casefold() == user.name.casefold()


async def lock_member_stays(context: Context, user: User) -> Sequence[Stay]:
    stays = await context.db.scalars(
        select(Stay)
        .join(StayMember)
        .where(StayMember.user_id == user.id)
        .order_by(Stay.id)
        .with_for_update(key_share=True, of=Stay)
    )
    return stays.all()


async def erase_stay_memberships(context: Context, user: User) -> None:
    for stay in await lock_member_stays(context, user):
        if is_named_guest(stay, user):
            stay.guest_name = ""
        await delete_membership(context, stay, user.id)
