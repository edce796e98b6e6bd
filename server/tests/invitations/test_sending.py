import pytest
from sqlalchemy import select

from tamiu.core.i18n import Locale
from tamiu.invitations.models import Invitation
from tamiu.notifications.jobs import send_due_emails
from tests.invitations.factories import (
    INVITED_EMAIL,
    build_invitation,
    look_up_invitation,
    send_invitation,
)


async def test_invitation_email_holds_the_link_and_the_code(manager, villa, run_job, sent_emails):
    invitation = await send_invitation(manager, villa)
    await run_job(send_due_emails)

    [email] = sent_emails
    assert (email.to, email.subject) == (INVITED_EMAIL, "You are invited to join Villa Kemuning")
    assert f"{invitation['token']}\n\n{invitation['url']}" in email.text.replace("\r", "")


async def test_invitation_email_uses_the_invitees_language(
    factory, manager, villa, run_job, sent_emails
):
    invitee = await factory.create_user(locale=Locale.ID)

    await send_invitation(manager, villa, email=invitee.email)
    await run_job(send_due_emails)

    assert sent_emails[0].subject == "Anda diundang bergabung dengan Villa Kemuning"


async def test_property_name_stays_text_in_the_email(factory, agent, run_job, sent_emails):
    partner = await factory.create_property("Villa <b>\nBiru")

    await send_invitation(agent, partner, role="manager")
    await run_job(send_due_emails)

    assert "Villa &lt;b&gt;" in sent_emails[0].html


async def test_address_is_trimmed_and_lower_cased(manager, villa):
    invitation = await send_invitation(manager, villa, email="  Kadek@Example.COM ")

    assert invitation["email"] == "kadek@example.com"


async def test_token_is_stored_hashed(runtime, manager, villa):
    invitation = await send_invitation(manager, villa)

    async with runtime.begin() as context:
        token_hash = await context.db.scalar(select(Invitation.token_hash))
    assert invitation["token"].replace("-", "") not in token_hash.upper()


async def test_inviting_an_active_member_is_refused_at_the_email_field(manager, staff, villa):
    response = await manager.client.post(
        "/invitations", json=build_invitation(villa, email=staff.email)
    )

    assert response.json()["fields"] == [
        {"field": "email", "message": "This person is already on the team."}
    ]


async def test_inviting_an_agent_twice_keeps_one_invitation(agent):
    await send_invitation(agent, None, role="agent")
    await send_invitation(agent, None, role="agent")

    assert len((await agent.client.get("/agents")).json()["invitations"]) == 1


async def test_manager_cannot_invite_an_agent(manager):
    response = await manager.client.post("/invitations", json=build_invitation(None, role="agent"))

    assert response.status_code == 403


@pytest.mark.parametrize(("role", "has_property"), [("agent", True), ("staff", False)])
async def test_role_and_property_must_match(agent, villa, role, has_property):
    body = build_invitation(villa if has_property else None, role=role)

    assert (await agent.client.post("/invitations", json=body)).status_code == 422


async def test_inviting_to_an_inactive_property_is_refused(factory, agent):
    partner = await factory.create_property(active=False)

    response = await agent.client.post(
        "/invitations", json=build_invitation(partner, role="manager")
    )

    assert response.json()["code"] == "property_inactive"


async def test_resend_replaces_the_token(manager, villa, anonymous):
    first = await send_invitation(manager, villa)

    second = (await manager.client.post(f"/invitations/{first['id']}/resend")).json()

    assert (await look_up_invitation(anonymous, first)).status_code == 404
    assert (await look_up_invitation(anonymous, second)).status_code == 200


async def test_revoked_token_stops_working(manager, villa, anonymous):
    invitation = await send_invitation(manager, villa)

    await manager.client.delete(f"/invitations/{invitation['id']}")

    assert (await look_up_invitation(anonymous, invitation)).json()["code"] == "invitation_unknown"
