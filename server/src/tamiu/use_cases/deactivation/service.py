"""Ends the access of a staff member, an agent or a whole property."""

from uuid import UUID

from sqlalchemy import delete, select

from tamiu.access.caller import Caller
from tamiu.access.revocation import disconnect_sockets
from tamiu.accounts.models import User
from tamiu.chat.notifications import delete_support_notifications
from tamiu.chat.workflow import unassign_threads
from tamiu.compliance.monthly_reports import create_reports_until_deactivation
from tamiu.consultations.service import unassign_consultations
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.errors import NotFoundError
from tamiu.core.rows import get_row
from tamiu.invitations import sending
from tamiu.invitations.models import Invitation, TeamRole
from tamiu.notifications.inbox import delete_property_notifications
from tamiu.properties.models import Property, StaffMembership
from tamiu.service_requests.assignment import unassign_open_requests
from tamiu.teams.service import get_active_membership, refuse_if_last_agent, refuse_if_last_manager


async def deactivate_team_member(
    context: Context, caller: Caller, property_id: UUID, user_id: UUID
) -> None:
    membership = await get_active_membership(context, property_id, user_id)
    sending.require_role_administrator(caller, TeamRole(membership.role), property_id)
    await end_membership(context, membership)


async def end_membership(context: Context, membership: StaffMembership) -> None:
    property_id, user_id = membership.property_id, membership.user_id
    await refuse_if_last_manager(context, property_id, user_id)
    membership.active = False
    # Waits for an assignment that holds the row, so that it is unassigned too.
    await context.db.flush()
    await unassign_open_requests(context, user_id, property_id)
    await sending.revoke_sent_invitations(context, user_id, property_id)
    await sending.revoke_received_invitation(context, user_id, property_id)
    await delete_property_notifications(context, user_id, property_id)
    disconnect_sockets(context, user_id)


async def deactivate_agent(context: Context, user_id: UUID) -> None:
    user = await get_row(context.db, User, user_id)
    if not user.is_agent:
        raise NotFoundError
    await refuse_if_last_agent(context, user_id)
    user.is_agent = False
    await unassign_threads(context, user_id)
    await unassign_consultations(context, user_id)
    await delete_support_notifications(context, user_id)
    await sending.revoke_sent_invitations(context, user_id)
    disconnect_sockets(context, user_id)


async def deactivate_property(context: Context, property_id: UUID) -> None:
    """Memberships and stays are kept, so that reactivation restores them."""
    partner = await get_row(context.db, Property, property_id, lock=True)
    if not partner.active:
        return
    partner.active, partner.deactivated_at = False, get_now()
    await context.db.execute(
        delete(Invitation).where(sending.IS_OPEN, Invitation.property_id == property_id)
    )
    await disconnect_team(context, property_id)


async def reactivate_property(context: Context, property_id: UUID) -> None:
    partner = await get_row(context.db, Property, property_id, lock=True)
    if partner.active:
        return
    partner.active = True
    await create_reports_until_deactivation(context, partner)
    partner.reactivated_at = get_now()
    await disconnect_team(context, property_id)


async def disconnect_team(context: Context, property_id: UUID) -> None:
    member_ids = await context.db.scalars(
        select(StaffMembership.user_id).filter_by(property_id=property_id, active=True)
    )
    disconnect_sockets(context, *member_ids)


async def end_all_roles(context: Context, user: User) -> None:
    """The step of account deletion that refuses the last manager and the last agent."""
    memberships = await context.db.scalars(
        select(StaffMembership)
        .filter_by(user_id=user.id, active=True)
        # Concurrent deletions then lock the properties' managers in the same order.
        .order_by(StaffMembership.property_id)
    )
    for membership in memberships:
        await end_membership(context, membership)
    if user.is_agent:
        await deactivate_agent(context, user.id)
