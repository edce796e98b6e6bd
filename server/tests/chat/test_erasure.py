from tamiu.chat.alerts import send_due_chat_alerts
from tests.chat.factories import (
    LOCATION,
    add_family_member,
    claim_thread,
    list_messages,
    send_message,
)
from tests.support.factory import upload_photo
from tests.support.lists import list_items, list_notification_kinds


async def delete_account(actor):
    (await actor.client.delete("/me")).raise_for_status()


async def test_deletion_erases_name_text_photo_and_location_of_a_guest(guest, stay, staff):
    await send_message(guest, stay.id, photoId=await upload_photo(guest), location=LOCATION)

    await delete_account(guest)

    [message] = await list_messages(staff, stay.id)
    assert (message["senderName"], message["body"]) == ("", "")
    assert (message["photo"], message["location"]) == (None, None)


async def test_deletion_keeps_a_staff_answer_without_the_name(guest, stay, staff):
    await send_message(staff, stay.id, "Breakfast is at 07:00.")

    await delete_account(staff)

    [message] = await list_messages(guest, stay.id)
    assert (message["senderName"], message["body"]) == ("", "Breakfast is at 07:00.")


async def test_deletion_removes_the_support_thread(guest, agent):
    await send_message(guest, guest.id)

    await delete_account(guest)

    assert await list_items(agent, "/support-threads") == []
    assert (await agent.client.get(f"/chat-threads/{guest.id}")).status_code == 404


async def test_urgent_thread_of_a_deleted_agent_alerts_the_others(factory, guest, agent, run_job):
    await send_message(guest, guest.id, urgent=True)
    await claim_thread(agent, guest.id)
    other_agent = await factory.create_user(is_agent=True)

    await delete_account(agent)
    await run_job(send_due_chat_alerts)

    assert await list_notification_kinds(other_agent) == ["chat_urgent"]


async def test_deletion_erases_the_answers_in_a_chat_that_nobody_shares(guest, stay, staff):
    translations = {"en": "Welcome, Emma", "id": "Selamat datang, Emma"}
    await send_message(staff, stay.id, "Welcome, Emma", translations=translations)

    await delete_account(guest)

    [message] = await list_messages(staff, stay.id)
    assert (message["body"], message["translations"]) == ("", None)


async def test_deletion_keeps_what_others_wrote_in_a_shared_chat(factory, guest, stay, staff):
    relative = await add_family_member(factory, stay)
    await send_message(relative, stay.id, "When is breakfast?")
    await send_message(staff, stay.id, "At 07:00.")

    await delete_account(guest)

    bodies = [message["body"] for message in await list_messages(relative, stay.id)]
    assert bodies == ["At 07:00.", "When is breakfast?"]


async def test_deleting_the_last_member_erases_the_answers(factory, guest, stay, staff):
    relative = await add_family_member(factory, stay)
    await send_message(staff, stay.id, "Welcome, Emma and Lars")

    await delete_account(guest)
    await delete_account(relative)

    assert [message["body"] for message in await list_messages(staff, stay.id)] == [""]


async def test_deletion_removes_everyones_previews_of_the_chat(factory, guest, stay, staff):
    relative = await add_family_member(factory, stay)
    await send_message(relative, stay.id, "Emma has lost her key")
    await send_message(staff, stay.id, "We will bring Emma a new one")

    await delete_account(guest)

    assert await list_notification_kinds(relative) == await list_notification_kinds(staff) == []


async def test_deletion_leaves_the_chat_of_another_stay(factory, villa, guest, stay, staff):
    other_guest = await factory.create_user("Hiro Tanaka")
    other_stay = await factory.create_stay(villa, other_guest, room="7")
    await send_message(staff, other_stay.id, "Welcome, Hiro")

    await delete_account(guest)

    assert (await list_messages(other_guest, other_stay.id))[0]["body"] == "Welcome, Hiro"
    assert await list_notification_kinds(other_guest) == ["chat_message"]


async def count_erasures(actor):
    return (await actor.client.get("/me/chat-erasures")).json()["erasureCount"]


async def test_erasure_is_counted_for_those_who_read_the_thread(factory, guest, stay, staff, agent):
    relative = await add_family_member(factory, stay)
    await send_message(guest, stay.id)

    await delete_account(guest)

    assert [await count_erasures(actor) for actor in (relative, staff, agent)] == [1, 1, 0]


async def test_each_deleted_support_thread_is_counted_for_the_agents(factory, agent):
    for _ in range(2):
        guest = await factory.create_user()
        await send_message(guest, guest.id)
        await delete_account(guest)

    assert await count_erasures(agent) == 2


async def test_deletion_of_a_staff_member_is_counted_for_the_guest(guest, stay, staff):
    await send_message(staff, stay.id)

    await delete_account(staff)

    assert await count_erasures(guest) == 1


async def test_staff_socket_hears_of_an_erasure(guest, stay, staff, connect_socket):
    await send_message(guest, stay.id)
    socket = await connect_socket(staff.token)

    await delete_account(guest)

    assert await socket.wait_for_event("chat:erased") == {}
