import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from tamiu.chat.sending import MESSAGE_LIMIT
from tests.chat.factories import (
    LOCATION,
    add_family_member,
    build_message,
    get_thread,
    list_messages,
    post_message,
    send_message,
)
from tests.support.factory import upload_photo
from tests.support.lists import list_items, list_notification_kinds

TRANSLATIONS = {"en": "On our way.", "id": "Kami segera datang."}


@pytest.mark.parametrize("body", ["👨‍👩‍👧 ありがとう مرحبا ᬩᬮᬶ", "<b>'; --", "😀" * 2000])
async def test_message_body_reaches_staff_unchanged(guest, stay, staff, body):
    await send_message(guest, stay.id, body)

    [message] = await list_messages(staff, stay.id)

    assert message["body"] == body


async def test_body_over_2000_characters_is_refused_at_its_field(guest, stay):
    response = await post_message(guest, stay.id, "a" * 2001)

    assert [field["field"] for field in response.json()["fields"]] == ["body"]


async def test_blank_message_is_refused(guest, stay):
    response = await post_message(guest, stay.id, " \n ")

    assert response.json()["message"] == "Write a message first."


async def test_concurrent_first_messages_get_consecutive_sequence_numbers(guest, stay, staff):
    senders = [guest, staff, guest, staff]

    messages = await asyncio.gather(*(send_message(sender, stay.id) for sender in senders))

    assert sorted(message["sequence"] for message in messages) == [1, 2, 3, 4]


async def test_retry_after_12_seconds_stores_one_message_and_one_notification(
    guest, stay, staff, clock
):
    body = build_message(stay.id)
    first = await guest.client.post("/messages", json=body)
    clock.shift(timedelta(seconds=12))

    retry = await guest.client.post("/messages", json=body)

    assert await list_messages(staff, stay.id) == [first.json()] == [retry.json()]
    assert await list_notification_kinds(staff) == ["chat_message"]


async def test_concurrent_replays_store_one_message(guest, stay):
    body = build_message(stay.id, location=LOCATION)

    replies = await asyncio.gather(*(guest.client.post("/messages", json=body) for _ in range(3)))

    assert [reply.json()["sequence"] for reply in replies] == [1, 1, 1]


async def test_client_id_with_a_different_body_returns_409(guest, stay):
    message = await send_message(guest, stay.id)

    response = await post_message(guest, stay.id, "Other", clientId=message["clientId"])

    assert response.json()["code"] == "client_id_reused"


async def test_property_chat_is_writable_for_14_days_after_the_stay(guest, stay, clock):
    clock.move_to(stay.scheduled_end_at + timedelta(days=14, minutes=-1))

    assert (await post_message(guest, stay.id)).status_code == 201


async def test_property_chat_is_read_only_14_days_after_the_stay(guest, stay, clock):
    clock.move_to(stay.scheduled_end_at + timedelta(days=14))

    response = await post_message(guest, stay.id)

    assert response.json()["code"] == "thread_read_only"
    assert (await get_thread(guest, stay.id))["isWritable"] is False


async def test_replay_succeeds_after_the_chat_became_read_only(guest, stay, clock):
    message = await send_message(guest, stay.id)
    clock.move_to(stay.scheduled_end_at + timedelta(days=15))

    assert await send_message(guest, stay.id, clientId=message["clientId"]) == message


async def test_unknown_thread_returns_404(guest):
    assert (await post_message(guest, uuid4())).status_code == 404


async def test_family_member_shares_the_property_chat(factory, guest, stay):
    member = await add_family_member(factory, stay)

    message = await send_message(guest, stay.id)

    assert await list_messages(member, stay.id) == [message]
    assert await list_notification_kinds(member) == ["chat_message"]


async def test_support_chat_is_hidden_from_family_and_staff(factory, guest, stay, manager):
    member = await add_family_member(factory, stay)
    await send_message(guest, guest.id)

    for actor in (member, manager):
        assert (await actor.client.get(f"/chat-threads/{guest.id}/messages")).status_code == 404


async def test_photo_of_another_user_cannot_be_attached(guest, stay, staff):
    response = await post_message(guest, stay.id, photoId=await upload_photo(staff))

    assert [field["field"] for field in response.json()["fields"]] == ["photoId"]


async def test_staff_can_open_the_photo_of_a_guest(guest, stay, staff):
    message = await send_message(guest, stay.id, "", photoId=await upload_photo(guest))

    response = await staff.client.get(f"http://localhost{message['photo']['thumbnailUrl']}")

    assert response.headers["content-type"] == "image/jpeg"


async def test_saved_reply_notifies_the_guest_in_the_guests_language(guest, stay, staff):
    await send_message(staff, stay.id, TRANSLATIONS["id"], translations=TRANSLATIONS)

    [notification] = await list_items(guest, "/notifications")

    assert notification["body"] == TRANSLATIONS


async def test_guest_cannot_send_translations(guest, stay):
    assert (await post_message(guest, stay.id, translations=TRANSLATIONS)).status_code == 403


async def test_messages_past_the_rate_limit_return_429(guest):
    for _ in range(MESSAGE_LIMIT.max_attempts):
        await send_message(guest, guest.id)

    assert (await post_message(guest, guest.id)).status_code == 429


@pytest.mark.parametrize(
    ("params", "expected_sequences", "expected_cursor"),
    [
        ({"limit": 2}, [5, 4], "4"),
        ({"limit": 3, "cursor": "4"}, [3, 2, 1], None),
        ({"afterSequence": 3}, [5, 4], None),
        ({"afterSequence": 1, "limit": 2}, [5, 4], "4"),
        ({"afterSequence": 2**31 - 1}, [], None),
    ],
)
async def test_list_messages_pages_from_the_newest(
    guest, params, expected_sequences, expected_cursor
):
    for _ in range(5):
        await send_message(guest, guest.id)

    page = (await guest.client.get(f"/chat-threads/{guest.id}/messages", params=params)).json()

    assert [message["sequence"] for message in page["items"]] == expected_sequences
    assert page["nextCursor"] == expected_cursor


async def test_client_id_reused_with_the_urgent_flag_is_409(guest):
    original = await send_message(guest, guest.id)

    response = await post_message(guest, guest.id, clientId=original["clientId"], urgent=True)

    assert response.status_code == 409
