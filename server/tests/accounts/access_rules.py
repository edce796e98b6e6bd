from tamiu.accounts.codes import issue_code
from tests.support.access import EVERYONE, SIGNED_IN, AccessRule, Call

ACCOUNT = {"name": "Sofia Marin", "email": "sofia@example.com", "password": "correct horse"}
PHONE = "+6281234567890"


async def arrange_sign_in(world):
    await world.guest.client.post("/auth/sign-up", json=ACCOUNT)
    return Call(json=ACCOUNT)


async def arrange_phone_sign_in(world):
    async with world.factory.runtime.begin() as context:
        code = await issue_code(context, PHONE)
    return Call(json={"phone": PHONE, "code": code, "name": "Sofia Marin"})


async def arrange_password_reset(world):
    await arrange_sign_in(world)
    async with world.factory.runtime.begin() as context:
        code = await issue_code(context, ACCOUNT["email"])
    return Call(json={**ACCOUNT, "code": code})


RULES = {
    "getSignInOptions": AccessRule(EVERYONE),
    "signUp": AccessRule(EVERYONE, Call(json=ACCOUNT)),
    "signIn": AccessRule(EVERYONE, arrange_sign_in),
    "signOut": AccessRule(SIGNED_IN),
    "sendPhoneCode": AccessRule(EVERYONE, Call(json={"phone": PHONE})),
    "signInByPhone": AccessRule(EVERYONE, arrange_phone_sign_in),
    "sendPasswordResetCode": AccessRule(EVERYONE, Call(json={"email": ACCOUNT["email"]})),
    "resetPassword": AccessRule(EVERYONE, arrange_password_reset),
    "getProfile": AccessRule(SIGNED_IN),
    "updateProfile": AccessRule(SIGNED_IN, Call(json={"name": "Emma"})),
    "deleteAccount": AccessRule(SIGNED_IN),
}
