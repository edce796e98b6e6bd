"""The inviter's side: send, resend and revoke."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from tamiu.access.caller import Caller
from tamiu.accounts.models import User
from tamiu.accounts.service import find_user
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.errors import InvalidFieldsError, NotFoundError
from tamiu.core.i18n import LocalizedText
from tamiu.core.rows import get_row
from tamiu.invitations.email import build_invitation_email
from tamiu.invitations.models import Invitation, TeamRole
from tamiu.invitations.schemas import InvitationInput, SentInvitationReply
from tamiu.invitations.tokens import generate_token, hash_token
from tamiu.notifications.mail import queue_email
from tamiu.properties.errors import PropertyInactiveError
from tamiu.properties.models import Property, StaffMembership
from tamiu.properties.recipients import select_manager_ids, select_staff_ids
from tamiu.throttling.service import RateLimit, count_attempt

INVITATION_LIFETIME = timedelta(days=7)
INVITER_LIMIT = RateLimit("invitation_inviter", 200, timedelta(days=1))
PLATFORM_NAME = "Tamiu"

IS_OPEN = Invitation.accepted_at.is_(None)
ALREADY_MEMBER = LocalizedText(
    en="This person is already on the team.", id="Orang ini sudah menjadi anggota tim."
)


def require_role_administrator(caller: Caller, role: TeamRole, property_id: UUID | None) -> None:
    """Managers administer their property's team. Agents administer agents and managers."""
    if property_id is None:
        caller.require_agent()
    elif not (caller.is_agent and role is TeamRole.MANAGER):
        caller.require_manager(property_id)


async def send_invitation(
    context: Context, caller: Caller, invitee: InvitationInput
) -> SentInvitationReply:
    """Replace the address's open invitation to the same team, whose token stops working."""
    require_role_administrator(caller, invitee.role, invitee.property_id)
    await count_attempt(context, INVITER_LIMIT, caller.user_id)
    team_name = await get_team_name(context, invitee.property_id)
    user = await find_user(context, invitee.email)
    if user and await has_role(context, user, invitee):
        raise InvalidFieldsError({"email": ALREADY_MEMBER})

    token = generate_token()
    renewed_values = {
        "role": invitee.role,
        "inviter_id": caller.user_id,
        "token_hash": hash_token(context.settings, token),
        "expires_at": get_now() + INVITATION_LIFETIME,
    }
    result = await context.db.execute(
        insert(Invitation)
        .values(email=invitee.email, property_id=invitee.property_id, **renewed_values)
        .on_conflict_do_update(
            index_elements=["property_id", "email"], index_where=IS_OPEN, set_=renewed_values
        )
        .returning(Invitation.id, Invitation.email, Invitation.role, Invitation.expires_at)
    )
    reply = SentInvitationReply(
        **result.mappings().one(),
        token=token,
        url=f"{context.settings.public_url}/invitation/{token}",
    )
    content = build_invitation_email(reply, caller, team_name, INVITATION_LIFETIME.days)
    queue_email(context, invitee.email, user.locale if user else caller.locale, content)
    return reply


async def resend_invitation(
    context: Context, caller: Caller, invitation_id: UUID
) -> SentInvitationReply:
    invitation = await get_open_invitation(context, caller, invitation_id)
    return await send_invitation(context, caller, InvitationInput.model_validate(invitation))


async def revoke_invitation(context: Context, caller: Caller, invitation_id: UUID) -> None:
    await context.db.delete(await get_open_invitation(context, caller, invitation_id))


async def revoke_sent_invitations(
    context: Context, inviter_id: UUID, property_id: UUID | None = None
) -> None:
    """An inviter has seen each token, and could use one to regain a lost role.

    Without `property_id`, this revokes the invitations to every team.
    """
    statement = delete(Invitation).where(IS_OPEN, Invitation.inviter_id == inviter_id)
    if property_id:
        statement = statement.where(Invitation.property_id == property_id)
    await context.db.execute(statement)


async def revoke_received_invitation(context: Context, user_id: UUID, property_id: UUID) -> None:
    email = select(User.email).where(User.id == user_id).scalar_subquery()
    await context.db.execute(
        delete(Invitation).where(
            IS_OPEN, Invitation.property_id == property_id, Invitation.email == email
        )
    )


async def get_open_invitation(context: Context, caller: Caller, invitation_id: UUID) -> Invitation:
    invitation = await context.db.scalar(
        select(Invitation).where(Invitation.id == invitation_id, IS_OPEN).with_for_update()
    )
    if invitation is None:
        raise NotFoundError
    require_role_administrator(caller, invitation.role, invitation.property_id)
    return invitation


async def get_team_name(context: Context, property_id: UUID | None) -> str:
    """Return the name of the property, which must be active, or that of the platform."""
    if property_id is None:
        return PLATFORM_NAME
    partner = await get_row(context.db, Property, property_id)
    if not partner.active:
        raise PropertyInactiveError
    return partner.name


async def has_role(context: Context, user: User, invitee: InvitationInput) -> bool:
    if invitee.property_id is None:
        return user.is_agent
    select_ids = select_manager_ids if invitee.role is TeamRole.MANAGER else select_staff_ids
    memberships = select_ids(invitee.property_id).where(StaffMembership.user_id == user.id)
    return bool(await context.db.scalar(select(exists(memberships))))
