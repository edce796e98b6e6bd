from tamiu.chat.alerts import send_due_chat_alerts
from tests.chat.factories import LOCATION, claim_thread, list_messages, send_message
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
