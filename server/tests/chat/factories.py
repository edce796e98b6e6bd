from uuid import uuid4

from tamiu.stays.models import StayMember
from tests.support.lists import list_items

LOCATION = {"lat": -8.5069, "lng": 115.2625, "source": "phone"}


def build_message(thread_id, body="Hello", **fields):
    return {"clientId": str(uuid4()), "threadId": str(thread_id), "body": body, **fields}


async def post_message(actor, thread_id, body="Hello", **fields):
    return await actor.client.post("/messages", json=build_message(thread_id, body, **fields))


async def send_message(actor, thread_id, body="Hello", **fields):
    return (await post_message(actor, thread_id, body, **fields)).raise_for_status().json()


async def list_messages(actor, thread_id, **params):
    return await list_items(actor, f"/chat-threads/{thread_id}/messages", **params)


async def get_thread(actor, thread_id):
    return (await actor.client.get(f"/chat-threads/{thread_id}")).raise_for_status().json()


async def claim_thread(actor, thread_id, **body):
    return await actor.client.post(f"/chat-threads/{thread_id}/claim", json=body)


async def resolve_thread(actor, thread_id, last_sequence=1):
    return await actor.client.post(
        f"/chat-threads/{thread_id}/resolve", json={"lastSequence": last_sequence}
    )


async def add_family_member(factory, stay):
    member = await factory.create_user("Lars Larsen")
    await factory.save(StayMember(stay_id=stay.id, user_id=member.id))
    return member
