"""The invitee's side: look an invitation up, and accept it with a new or an existing account."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from tamiu.access.caller import Caller
from tamiu.access.revocation import disconnect_sockets
from tamiu.accounts import service as accounts
from tamiu.accounts.models import User
from tamiu.accounts.schemas import SessionReply, SignInInput, SignUpInput
from tamiu.accounts.sessions import create_session
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.i18n import Locale
from tamiu.invitations.errors import (
    InvitationExpiredError,
    InvitationUsedError,
    UnknownInvitationError,
    WrongAccountError,
)
from tamiu.invitations.models import Invitation
from tamiu.invitations.schemas import (
    InvitationPreviewReply,
    InvitationSignInInput,
    InvitationSignUpInput,
)
from tamiu.invitations.sending import get_team_name
from tamiu.invitations.tokens import hash_token
from tamiu.properties.models import StaffMembership, StaffRole


async def get_valid_invitation(context: Context, token: str, *, lock: bool = False) -> Invitation:
    statement = (
        select(Invitation)
        .where(Invitation.token_hash == hash_token(context.settings, token))
        .execution_options(populate_existing=True)
    )
    invitation = await context.db.scalar(statement.with_for_update() if lock else statement)
    if invitation is None:
        raise UnknownInvitationError
    if invitation.accepted_at:
        raise InvitationUsedError
    if invitation.expires_at <= get_now():
        raise InvitationExpiredError
    return invitation


async def preview_invitation(context: Context, token: str) -> InvitationPreviewReply:
    invitation = await get_valid_invitation(context, token)
    inviter = await context.db.get_one(User, invitation.inviter_id)
    return InvitationPreviewReply(
        email=invitation.email,
        role=invitation.role,
        property_id=invitation.property_id,
        team_name=await get_team_name(context, invitation.property_id),
        inviter_name=inviter.name,
        has_account=await accounts.find_user(context, invitation.email) is not None,
    )


async def accept_as_caller(context: Context, caller: Caller, token: str) -> None:
    invitation = await get_valid_invitation(context, token, lock=True)
    await grant_role(context, invitation, await context.db.get_one(User, caller.user_id))


async def accept_with_sign_up(
    context: Context, details: InvitationSignUpInput, locale: Locale, client_address: str
) -> SessionReply:
    email = (await get_valid_invitation(context, details.token)).email
    await accounts.throttle_sign_up(context, email, client_address)
    invitation = await get_valid_invitation(context, details.token, lock=True)
    account = SignUpInput(name=details.name, email=invitation.email, password=details.password)
    user = await accounts.create_email_user(context.db, account, locale)
    await grant_role(context, invitation, user)
    return create_session(context, user.id)


async def accept_with_sign_in(
    context: Context, details: InvitationSignInInput, client_address: str
) -> SessionReply:
    email = (await get_valid_invitation(context, details.token)).email
    credentials = SignInInput(email=email, password=details.password)
    session = await accounts.sign_in(context, credentials, client_address)
    # Locked only after the attempt counters, so that a duplicate call cannot deadlock.
    invitation = await get_valid_invitation(context, details.token, lock=True)
    await grant_role(context, invitation, await accounts.find_user(context, email))
    return session


async def grant_role(context: Context, invitation: Invitation, user: User | None) -> None:
    if user is None or user.auth_id != invitation.email:
        raise WrongAccountError
    invitation.accepted_at = get_now()
    if invitation.property_id is None:
        user.is_agent = True
    else:
        values = {"role": StaffRole(invitation.role), "active": True}
        await context.db.execute(
            insert(StaffMembership)
            .values(user_id=user.id, property_id=invitation.property_id, **values)
            .on_conflict_do_update(index_elements=["user_id", "property_id"], set_=values)
        )
    disconnect_sockets(context, user.id)
