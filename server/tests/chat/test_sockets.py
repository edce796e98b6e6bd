import pytest

from tests.chat.factories import (
    add_family_member,
    build_message,
    get_thread,
    list_messages,
    send_message,
)
from tests.support.lists import list_items


async def mark_read(socket, thread_id, sequence):
    await socket.call("message:read", {"threadId": str(thread_id), "sequence": sequence})


async def test_message_send_delivers_message_new_to_staff(guest, stay, staff, connect_socket):
    sender, receiver = await connect_socket(guest.token), await connect_socket(staff.token)

    ack = await sender.call("message:send", build_message(stay.id))

    assert await receiver.wait_for_event("message:new") == ack["data"]


async def test_agents_do_not_receive_property_messages(guest, stay, agent, connect_socket):
    socket = await connect_socket(agent.token)

    await send_message(guest, stay.id, "For the villa")
    await send_message(guest, guest.id, "For support")

    assert (await socket.wait_for_event("message:new"))["body"] == "For support"


async def test_staff_do_not_receive_support_messages(guest, stay, staff, connect_socket):
    socket = await connect_socket(staff.token)

    await send_message(guest, guest.id, "For support")
    await send_message(guest, stay.id, "For the villa")

    assert (await socket.wait_for_event("message:new"))["body"] == "For the villa"


@pytest.mark.parametrize("event", ["message:send", "message:read", "typing"])
async def test_event_for_another_guests_thread_is_refused(
    factory, stay, connect_socket, emitted_events, event
):
    socket = await connect_socket((await factory.create_user()).token)

    ack = await socket.call(event, build_message(stay.id, sequence=1))

    assert ack["error"]["message"] == "You do not have access to this chat."
    assert emitted_events == []


async def test_typing_names_the_sender(guest, stay, staff, connect_socket):
    sender, receiver = await connect_socket(staff.token), await connect_socket(guest.token)

    await sender.call("typing", {"threadId": str(stay.id)})

    assert (await receiver.wait_for_event("typing"))["name"] == "Wayan"


async def test_message_read_event_matches_a_fresh_fetch(guest, stay, staff, connect_socket):
    sender, reader = await connect_socket(guest.token), await connect_socket(staff.token)
    await send_message(guest, stay.id)
    await send_message(guest, stay.id)

    await mark_read(reader, stay.id, 1)

    event = await sender.wait_for_event("message:read")
    messages = await list_messages(guest, stay.id)
    assert [message["readAt"] for message in messages] == [None, event["readAt"]]


async def test_family_member_reading_gives_no_receipt(factory, guest, stay, connect_socket):
    member = await add_family_member(factory, stay)
    await send_message(guest, stay.id)

    await mark_read(await connect_socket(member.token), stay.id, 1)

    assert (await list_messages(guest, stay.id))[0]["readAt"] is None


async def test_each_participant_has_an_own_read_cursor(guest, stay, staff, manager, connect_socket):
    await send_message(guest, stay.id)

    await mark_read(await connect_socket(staff.token), stay.id, 1)

    assert (await get_thread(staff, stay.id))["unreadCount"] == 0
    assert (await get_thread(manager, stay.id))["unreadCount"] == 1


async def test_read_cursor_never_moves_back(guest, stay, staff, connect_socket):
    socket = await connect_socket(guest.token)
    await send_message(staff, stay.id)
    await mark_read(socket, stay.id, 1)

    await mark_read(socket, stay.id, 0)

    assert (await get_thread(guest, stay.id))["unreadCount"] == 0


async def test_read_cursor_does_not_cover_future_messages(guest, stay, staff, connect_socket):
    await mark_read(await connect_socket(guest.token), stay.id, 99)

    await send_message(staff, stay.id)

    assert (await get_thread(guest, stay.id))["unreadCount"] == 1


async def test_reading_a_thread_reads_only_its_notifications(
    guest, stay, staff, agent, connect_socket
):
    await send_message(staff, stay.id)
    await send_message(agent, guest.id)

    await mark_read(await connect_socket(guest.token), stay.id, 1)

    notifications = await list_items(guest, "/notifications")
    unread = [item["data"]["threadId"] for item in notifications if item["readAt"] is None]
    assert unread == [str(guest.id)]
