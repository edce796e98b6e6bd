INVITED_EMAIL = "kadek@example.com"


def build_invitation(partner, email=INVITED_EMAIL, role="staff"):
    return {"email": email, "role": role, "propertyId": str(partner.id) if partner else None}


async def send_invitation(inviter, partner, **details):
    """Send an invitation and return the reply, which holds its token."""
    response = await inviter.client.post("/invitations", json=build_invitation(partner, **details))
    assert response.status_code == 201, response.text
    return response.json()


async def look_up_invitation(client, invitation):
    return await client.post("/invitations/lookup", json={"token": invitation["token"]})


async def accept_invitation(actor, invitation):
    return await actor.client.post("/invitations/accept", json={"token": invitation["token"]})
