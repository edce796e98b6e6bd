from tamiu.chat.saved_replies import MAX_SAVED_REPLIES
from tests.support.lists import list_items

TEXT = {"en": "On our way.", "id": "Kami segera datang."}


async def save_reply(actor, **fields):
    return await actor.client.post("/saved-replies", json={"text": TEXT, **fields})


async def test_saved_reply_is_shared_with_colleagues_only(villa, staff, manager, agent):
    saved_reply = (await save_reply(staff, propertyId=str(villa.id))).json()

    assert await list_items(manager, "/saved-replies", propertyId=str(villa.id)) == [saved_reply]
    assert await list_items(agent, "/saved-replies") == []


async def test_staff_cannot_read_the_agents_saved_replies(staff):
    assert (await staff.client.get("/saved-replies")).status_code == 403


async def test_saved_reply_needs_at_least_one_language(agent):
    assert (await save_reply(agent, text={"en": " "})).status_code == 422


async def test_deleted_saved_reply_is_not_listed(agent):
    saved_reply = (await save_reply(agent)).json()

    await agent.client.delete(f"/saved-replies/{saved_reply['id']}")

    assert await list_items(agent, "/saved-replies") == []


async def test_saved_reply_past_the_limit_is_refused(agent):
    for _ in range(MAX_SAVED_REPLIES):
        await save_reply(agent)

    assert (await save_reply(agent)).json()["code"] == "too_many_saved_replies"
