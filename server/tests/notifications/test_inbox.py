from datetime import timedelta

from tamiu.core.clock import get_now
from tamiu.notifications.jobs import delete_old_notifications
from tests.notifications.factories import notify_user


async def get_unread_count(actor):
    return (await actor.client.get("/notifications/unread-count")).json()["unreadCount"]


async def test_inbox_pages_from_newest_to_oldest(runtime, guest):
    for title in "abc":
        await notify_user(runtime, guest, title)

    first = (await guest.client.get("/notifications", params={"limit": 2})).json()
    second = (
        await guest.client.get("/notifications", params={"cursor": first["nextCursor"]})
    ).json()

    assert [item["title"]["en"] for item in first["items"] + second["items"]] == ["c", "b", "a"]


async def test_inbox_omits_other_users_notifications(runtime, guest, staff):
    await notify_user(runtime, staff)

    assert (await guest.client.get("/notifications")).json()["items"] == []


async def test_mark_all_read_leaves_newer_notifications_unread(runtime, guest):
    await notify_user(runtime, guest)
    created_until = get_now().isoformat()
    await notify_user(runtime, guest)

    await guest.client.post("/notifications/read", json={"createdUntil": created_until})

    assert await get_unread_count(guest) == 1


async def test_another_user_cannot_mark_a_notification_read(runtime, guest, staff):
    await notify_user(runtime, guest)
    notification = (await guest.client.get("/notifications")).json()["items"][0]

    await staff.client.post(f"/notifications/{notification['id']}/read")

    assert await get_unread_count(guest) == 1


async def test_notification_is_deleted_after_90_days(runtime, guest, clock, run_job):
    clock.shift(timedelta(days=-91))
    await notify_user(runtime, guest)
    clock.shift(timedelta(days=91))

    await run_job(delete_old_notifications)

    assert await get_unread_count(guest) == 0
