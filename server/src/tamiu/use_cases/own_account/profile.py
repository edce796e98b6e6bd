from sqlalchemy import select

from tamiu.access.caller import Caller
from tamiu.accounts.models import User
from tamiu.context import Context
from tamiu.properties.models import Property, StaffRole
from tamiu.use_cases.own_account.schemas import (
    MembershipReply,
    ProfileInput,
    ProfileReply,
    UserRole,
)


def get_highest_role(caller: Caller) -> UserRole:
    if caller.is_agent:
        return UserRole.AGENT
    if StaffRole.MANAGER in caller.staff_roles.values():
        return UserRole.MANAGER
    return UserRole.STAFF if caller.staff_roles else UserRole.GUEST


async def get_profile(context: Context, caller: Caller) -> ProfileReply:
    user = await context.db.get_one(User, caller.user_id)
    properties = await context.db.execute(
        select(Property.id, Property.name)
        .where(Property.id.in_(list(caller.staff_roles)))
        .order_by(Property.created_at)
    )
    return ProfileReply(
        id=user.id,
        name=user.name,
        email=user.email,
        phone=user.phone,
        locale=user.locale,
        push_enabled=user.push_enabled,
        role=get_highest_role(caller),
        memberships=[
            MembershipReply(
                property_id=property_id, property_name=name, role=caller.staff_roles[property_id]
            )
            for property_id, name in properties
        ],
    )


async def update_profile(context: Context, caller: Caller, changes: ProfileInput) -> ProfileReply:
    user = await context.db.get_one(User, caller.user_id)
    user.name = changes.name or user.name
    user.locale = changes.locale or user.locale
    if changes.push_enabled is not None:
        user.push_enabled = changes.push_enabled
    if "phone" in changes.model_fields_set:
        user.phone = changes.phone
    return await get_profile(context, caller)
