from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import select

from tamiu.accounts.models import VerificationCode
from tamiu.adapters.errors import DeliveryError

PHONE = "+6281234567890"


@pytest.fixture
def request_code(anonymous, sent_sms):
    async def request_code(phone=PHONE):
        await anonymous.post("/auth/phone-codes", json={"phone": phone})
        return sent_sms[-1].text[:6]

    return request_code


async def sign_in(client, code, phone=PHONE, name="Made"):
    return await client.post(
        "/auth/phone-sign-in", json={"phone": phone, "code": code, "name": name}
    )


@pytest.mark.parametrize(
    "typed", ["0812-3456-7890", "+62 812 3456 7890", "+62 0812 3456 7890", "0062 812 3456 7890"]
)
async def test_each_spelling_of_a_number_is_one_account(
    factory, anonymous, create_client, request_code, typed
):
    user = await factory.create_user(auth_id=PHONE)

    response = await sign_in(anonymous, await request_code(typed), typed)

    assert (await create_client(response.json()["token"]).get("/me")).json()["id"] == str(user.id)


async def test_contact_number_does_not_sign_in_to_its_account(
    factory, anonymous, create_client, request_code
):
    user = await factory.create_user(phone=PHONE)

    response = await sign_in(anonymous, await request_code())

    assert (await create_client(response.json()["token"]).get("/me")).json()["id"] != str(user.id)


async def test_new_number_is_asked_for_a_name_and_keeps_its_code(anonymous, request_code):
    code = await request_code()

    assert (await sign_in(anonymous, code, name=None)).json()["code"] == "name_required"
    assert (await sign_in(anonymous, code)).status_code == 200


async def test_code_and_number_are_stored_hashed(runtime, request_code):
    code = await request_code()

    async with runtime.begin() as context:
        stored = (await context.db.scalars(select(VerificationCode))).one()
    assert PHONE not in stored.auth_id_hash + stored.code_hash
    assert not stored.code_hash.endswith(code)


async def test_code_works_once(anonymous, request_code):
    code = await request_code()
    await sign_in(anonymous, code)

    assert (await sign_in(anonymous, code)).status_code == 422


async def test_code_expires_after_ten_minutes(anonymous, request_code, clock):
    code = await request_code()
    clock.shift(timedelta(minutes=10, seconds=1))

    assert (await sign_in(anonymous, code)).status_code == 422


async def test_code_is_void_after_five_wrong_attempts(anonymous, request_code):
    code = await request_code()
    for _ in range(5):
        await sign_in(anonymous, "wrong")

    assert (await sign_in(anonymous, code)).status_code == 422


async def test_resend_within_a_minute_is_refused(anonymous, request_code):
    await request_code()

    assert (await anonymous.post("/auth/phone-codes", json={"phone": PHONE})).status_code == 429


async def test_number_gets_at_most_five_codes_a_day(request_code, sent_sms, clock):
    for _ in range(6):
        await request_code()
        clock.shift(timedelta(minutes=2))

    assert len(sent_sms) == 5


async def test_daily_sms_total_is_enforced(runtime, request_code, sent_sms, monkeypatch):
    monkeypatch.setattr(runtime.settings, "sms_daily_limit", 1)

    await request_code()
    await request_code("+6281234567891")

    assert len(sent_sms) == 1


async def test_gateway_failure_is_reported(runtime, anonymous, monkeypatch):
    async def fail_to_send(_phone, _text):
        raise DeliveryError

    monkeypatch.setattr(runtime.adapters.sms_sender, "send", fail_to_send)

    response = await anonymous.post("/auth/phone-codes", json={"phone": PHONE})

    assert response.json()["code"] == "sms_not_sent"


async def test_phone_sign_in_is_not_offered_without_a_gateway(runtime, anonymous, monkeypatch):
    monkeypatch.setattr(runtime, "adapters", replace(runtime.adapters, sms_sender=None))

    assert (await anonymous.get("/auth/options")).json() == {"phoneSignIn": False}
