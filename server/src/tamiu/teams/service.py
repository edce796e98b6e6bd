"""Who works at a property, and who works for the platform."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import literal, select

from tamiu.access.revocation import disconnect_sockets
from tamiu.accounts.models import User
from tamiu.accounts.recipients import select_agent_ids
from tamiu.context import Context
from tamiu.core.errors import NotFoundError
from tamiu.invitations.models import Invitation, TeamRole
from tamiu.invitations.schemas import InvitationReply
from tamiu.invitations.sending import IS_OPEN, revoke_received_invitation, revoke_sent_invitations
from tamiu.properties.models import Property, StaffMembership, StaffRole
from tamiu.properties.recipients import select_manager_ids
from tamiu.teams.errors import LastAgentError, LastManagerError
from tamiu.teams.schemas import TeamMemberReply, TeamReply

# A deleted account has no address, and is left out.
SELECT_PEOPLE = (
    select(User.id.label("user_id"), User.name, User.email)
    .where(User.email.is_not(None))
    .order_by(User.name, User.id)
)


async def get_property_team(
    context: Context, property_id: UUID, roles: Collection[StaffRole]
) -> TeamReply:
    members = await context.db.execute(
        SELECT_PEOPLE.add_columns(StaffMembership.role, StaffMembership.active)
        .join(StaffMembership, StaffMembership.user_id == User.id)
        .where(StaffMembership.property_id == property_id, StaffMembership.role.in_(roles))
    )
    return TeamReply(
        members=list(map(TeamMemberReply.model_validate, members)),
        invitations=await list_open_invitations(context, property_id, list(map(TeamRole, roles))),
    )


async def get_agent_team(context: Context) -> TeamReply:
    members = await context.db.execute(
        SELECT_PEOPLE.add_columns(
            literal(TeamRole.AGENT.value).label("role"), User.is_agent.label("active")
        ).where(User.is_agent)
    )
    return TeamReply(
        members=list(map(TeamMemberReply.model_validate, members)),
        invitations=await list_open_invitations(context, None, [TeamRole.AGENT]),
    )


async def list_open_invitations(
    context: Context, property_id: UUID | None, roles: Collection[TeamRole]
) -> list[InvitationReply]:
    invitations = await context.db.scalars(
        select(Invitation)
        .where(IS_OPEN, Invitation.property_id == property_id, Invitation.role.in_(roles))
        .order_by(Invitation.email)
    )
    return list(map(InvitationReply.model_validate, invitations))


async def get_active_membership(
    context: Context, property_id: UUID, user_id: UUID
) -> StaffMembership:
    membership = await context.db.scalar(
        select(StaffMembership).filter_by(property_id=property_id, user_id=user_id, active=True)
    )
    if membership is None:
        raise NotFoundError
    return membership


async def set_staff_role(
    context: Context, property_id: UUID, user_id: UUID, role: StaffRole
) -> None:
    membership = await get_active_membership(context, property_id, user_id)
    if role is StaffRole.STAFF:
        await refuse_if_last_manager(context, property_id, user_id)
        await revoke_sent_invitations(context, user_id, property_id)
        await revoke_received_invitation(context, user_id, property_id)
    membership.role = role
    disconnect_sockets(context, user_id)


async def refuse_if_last_manager(context: Context, property_id: UUID, user_id: UUID) -> None:
    # The lock keeps two managers from removing each other at the same time.
    manager_ids = await context.db.scalars(
        select_manager_ids(property_id).order_by(StaffMembership.id).with_for_update()
    )
    if list(manager_ids) == [user_id]:
        partner = await context.db.get_one(Property, property_id)
        raise LastManagerError(partner.name)


async def refuse_if_last_agent(context: Context, user_id: UUID) -> None:
    # The lock keeps two agents from removing each other at the same time.
    agent_ids = await context.db.scalars(
        select_agent_ids().order_by(User.id).with_for_update(key_share=True)
    )
    if list(agent_ids) == [user_id]:
        raise LastAgentError
