import asyncio
from datetime import timedelta

import pytest

from tamiu.accounts.passwords import hash_password
from tests.invitations.factories import (
    INVITED_EMAIL,
    accept_invitation,
    look_up_invitation,
    send_invitation,
)

PASSWORD = "frangipani"


async def get_role(client):
    return (await client.get("/me")).json()["role"]


async def sign_up(client, invitation):
    body = {"token": invitation["token"], "name": "Kadek", "password": PASSWORD}
    return await client.post("/invitations/sign-up", json=body)


async def sign_in(client, invitation, password):
    body = {"token": invitation["token"], "password": password}
    return await client.post("/invitations/sign-in", json=body)


@pytest.fixture
async def invitation(manager, villa):
    return await send_invitation(manager, villa)


@pytest.fixture
async def invitee(factory):
    return await factory.create_user(
        auth_id=INVITED_EMAIL, email=INVITED_EMAIL, password_hash=await hash_password(PASSWORD)
    )


async def test_lookup_describes_the_invitation(anonymous, invitation, villa):
    assert (await look_up_invitation(anonymous, invitation)).json() == {
        "email": INVITED_EMAIL,
        "role": "staff",
        "propertyId": str(villa.id),
        "teamName": "Villa Kemuning",
        "inviterName": "Ayu Pratiwi",
        "hasAccount": False,
    }


async def test_lookup_says_that_the_invitee_has_an_account(anonymous, invitee, invitation):
    assert (await look_up_invitation(anonymous, invitation)).json()["hasAccount"] is True


async def test_sign_up_by_invitation_is_throttled_like_any_other(anonymous, invitee, invitation):
    statuses = [(await sign_up(anonymous, invitation)).status_code for _ in range(11)]

    assert statuses == [409] * 10 + [429]


async def test_typed_token_ignores_case_and_separators(anonymous, invitation):
    typed = {"token": f" {invitation['token'].lower().replace('-', ' ')} "}

    assert (await look_up_invitation(anonymous, typed)).status_code == 200


async def test_new_account_gets_the_role(anonymous, create_client, invitation):
    session = (await sign_up(anonymous, invitation)).json()

    assert await get_role(create_client(session["token"])) == "staff"


async def test_signed_in_account_gets_the_role(invitee, invitation):
    await accept_invitation(invitee, invitation)

    assert await get_role(invitee.client) == "staff"


async def test_signed_out_account_gets_the_role_with_its_password(
    anonymous, create_client, invitee, invitation
):
    session = (await sign_in(anonymous, invitation, PASSWORD)).json()

    assert await get_role(create_client(session["token"])) == "staff"


async def test_wrong_password_leaves_the_invitation_open(anonymous, invitee, invitation):
    response = await sign_in(anonymous, invitation, "wrong-password")

    assert response.json()["code"] == "invalid_credentials"
    assert (await look_up_invitation(anonymous, invitation)).status_code == 200


async def test_token_cannot_replace_the_password_of_an_existing_account(
    anonymous, invitee, invitation
):
    assert (await sign_up(anonymous, invitation)).json()["code"] == "email_taken"


async def test_matching_address_alone_grants_no_role(anonymous, create_client, invitation):
    account = {"name": "Kadek", "email": INVITED_EMAIL, "password": PASSWORD}

    session = (await anonymous.post("/auth/sign-up", json=account)).json()

    assert await get_role(create_client(session["token"])) == "guest"


async def test_another_account_cannot_accept(guest, invitation):
    assert (await accept_invitation(guest, invitation)).json()["code"] == "invitation_wrong_account"


async def test_agent_invitation_makes_an_agent(agent, invitee):
    await accept_invitation(invitee, await send_invitation(agent, None, role="agent"))

    assert await get_role(invitee.client) == "agent"


async def test_agent_can_promote_a_staff_member_by_invitation(agent, staff, villa):
    await accept_invitation(
        staff, await send_invitation(agent, villa, email=staff.email, role="manager")
    )

    assert await get_role(staff.client) == "manager"


async def test_two_simultaneous_acceptances_use_the_token_once(invitee, invitation):
    responses = await asyncio.gather(
        accept_invitation(invitee, invitation), accept_invitation(invitee, invitation)
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_used_invitation_says_so(anonymous, invitee, invitation):
    await accept_invitation(invitee, invitation)

    assert (await look_up_invitation(anonymous, invitation)).json()["code"] == "invitation_used"


async def test_invitation_expires_after_seven_days(anonymous, invitation, clock):
    clock.shift(timedelta(days=7, seconds=1))

    assert (await sign_up(anonymous, invitation)).json()["code"] == "invitation_expired"


async def test_page_links_to_the_app(anonymous, invitation):
    page = await anonymous.get(invitation["url"])

    assert f'href="tamiu://invitation/{invitation["token"]}"' in page.text


async def test_page_of_an_expired_invitation_says_so(anonymous, invitation, clock):
    clock.shift(timedelta(days=8))

    assert "This invitation has expired" in (await anonymous.get(invitation["url"])).text


async def test_sign_in_holds_no_invitation_lock_while_it_counts_the_attempt(
    manager, villa, guest, anonymous, record_statements
):
    """Holding it would deadlock with a duplicate call, which takes the two in the other order."""
    invitation = await send_invitation(manager, villa, email=guest.email)
    body = {"token": invitation["token"], "password": "incorrect password"}

    with record_statements() as statements:
        response = await anonymous.post("/invitations/sign-in", json=body)

    assert response.status_code == 401
    assert [statement for statement in statements if "FOR UPDATE" in statement] == []
