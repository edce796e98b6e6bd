from tamiu.accounts.codes import issue_code
from tests.support.access import EVERYONE, SIGNED_IN, AccessRule, Call

PHONE = "+6281234567890"


def build_account(world):
    email = f"sofia-{world.villa.id.hex}@example.com"
    return {"name": "Sofia Marin", "email": email, "password": "correct horse"}


async def arrange_sign_up(world):
    return Call(json=build_account(world))


async def arrange_sign_in(world):
    await world.guest.client.post("/auth/sign-up", json=build_account(world))
    return Call(json=build_account(world))


async def arrange_phone_sign_in(world):
    async with world.factory.runtime.begin() as context:
        code = await issue_code(context, PHONE)
    return Call(json={"phone": PHONE, "code": code, "name": "Sofia Marin"})


async def arrange_password_reset(world):
    account = (await arrange_sign_in(world)).json
    async with world.factory.runtime.begin() as context:
        code = await issue_code(context, account["email"])
    return Call(json={**account, "code": code})


RULES = {
    "getSignInOptions": AccessRule(EVERYONE),
    "signUp": AccessRule(EVERYONE, arrange_sign_up),
    "signIn": AccessRule(EVERYONE, arrange_sign_in),
    "signOut": AccessRule(SIGNED_IN),
    "sendPhoneCode": AccessRule(EVERYONE, Call(json={"phone": PHONE})),
    "signInByPhone": AccessRule(EVERYONE, arrange_phone_sign_in),
    "sendPasswordResetCode": AccessRule(EVERYONE, arrange_sign_in),
    "resetPassword": AccessRule(EVERYONE, arrange_password_reset),
    "getProfile": AccessRule(SIGNED_IN),
    "updateProfile": AccessRule(SIGNED_IN, Call(json={"name": "Emma"})),
    "deleteAccount": AccessRule(SIGNED_IN),
}
