from tamiu.accounts.passwords import hash_password
from tests.invitations.factories import build_invitation, send_invitation
from tests.support.access import EVERYONE, AccessRule, Call

PASSWORD = "frangipani"


async def arrange_invitee(world):
    return Call(json=build_invitation(world.villa))


async def arrange_invitation_id(world):
    return Call(path={"invitationId": (await send_invitation(world.manager, world.villa))["id"]})


async def arrange_new_account(world):
    email = f"kadek-{world.villa.id.hex}@example.com"
    invitation = await send_invitation(world.manager, world.villa, email=email)
    return Call(json={"token": invitation["token"], "name": "Kadek", "password": PASSWORD})


async def arrange_existing_account(world):
    user = await world.factory.create_user(password_hash=await hash_password(PASSWORD))
    invitation = await send_invitation(world.manager, world.villa, email=user.email)
    return Call(json={"token": invitation["token"], "password": PASSWORD})


async def arrange_invited_guest(world):
    invitation = await send_invitation(world.manager, world.villa, email=world.guest.email)
    return Call(json={"token": invitation["token"]})


RULES = {
    "sendInvitation": AccessRule(("manager",), arrange_invitee),
    "resendInvitation": AccessRule(("manager",), arrange_invitation_id),
    "revokeInvitation": AccessRule(("manager",), arrange_invitation_id),
    "lookUpInvitation": AccessRule(EVERYONE, arrange_invited_guest),
    "acceptInvitation": AccessRule(("guest",), arrange_invited_guest),
    "acceptInvitationWithSignUp": AccessRule(EVERYONE, arrange_new_account),
    "acceptInvitationWithSignIn": AccessRule(EVERYONE, arrange_existing_account),
}
