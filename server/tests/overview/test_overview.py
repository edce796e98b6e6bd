from datetime import timedelta

from tamiu.core.clock import get_now, get_wita_date
from tamiu.ratings.models import FollowUpStatus
from tests.analytics.factories import History
from tests.invitations.factories import send_invitation
from tests.property_settings.factories import build_settings


async def get_overview(manager, villa):
    return (await manager.client.get(f"/properties/{villa.id}/overview")).json()


def list_rooms(stays):
    return [stay["room"] for stay in stays]


async def test_empty_property_has_no_setup_step_done(manager, villa):
    assert set((await get_overview(manager, villa))["setup"].values()) == {False}


async def test_each_setup_step_is_recognized(manager, villa, stay):
    await manager.client.post(f"/properties/{villa.id}/catalog/starter")
    await manager.client.put(f"/properties/{villa.id}/settings", json=build_settings())
    await send_invitation(manager, villa)

    assert set((await get_overview(manager, villa))["setup"].values()) == {True}


async def test_todays_arrivals_and_departures_are_listed_by_room(factory, manager, villa, stay):
    await factory.create_stay(villa, room="10", check_in=get_wita_date())
    await factory.create_stay(villa, room="9", check_in=get_wita_date())
    await factory.create_stay(villa, room="3", check_out=get_wita_date())

    overview = await get_overview(manager, villa)

    assert list_rooms(overview["arrivals"]) == ["9", "10"]
    assert list_rooms(overview["departures"]) == ["3"]


async def test_stay_ended_before_its_arrival_day_is_left_out(factory, manager, villa):
    ended_at = get_now() - timedelta(days=2)
    await factory.create_stay(villa, check_in=get_wita_date(), ended_at=ended_at)

    assert (await get_overview(manager, villa))["arrivals"] == []


async def test_only_open_follow_ups_are_counted(factory, manager, villa, guest):
    for status in FollowUpStatus:
        await History(factory, villa, guest).add_rating(1, follow_up_status=status)

    assert (await get_overview(manager, villa))["openFollowUpCount"] == 1
