from uuid import uuid4

import pytest

from tamiu.bookings.reference_data import import_travel_data
from tests.bookings.factories import (
    CLOSURE_BODY,
    TARIFF_BODY,
    ZONE_BODY,
    build_plan,
    fetch_booking,
)
from tests.support.lists import list_items

BODY_BY_PATH = {
    "/tariffs": TARIFF_BODY,
    "/transfer-zones": ZONE_BODY,
    "/service-closures": CLOSURE_BODY,
}


@pytest.mark.usefixtures("week_before_nyepi", "travel_data")
@pytest.mark.parametrize("path", BODY_BY_PATH)
async def test_second_import_keeps_edits_and_adds_nothing(runtime, agent, path):
    first, *_ = await list_items(agent, path)
    await agent.client.put(f"{path}/{first['id']}", json={**first, "active": False})
    expected = await list_items(agent, path)

    async with runtime.begin() as context:
        await import_travel_data(context.db)

    assert await list_items(agent, path) == expected
    assert {**first, "active": False} in expected


@pytest.mark.parametrize("path", ["/tariffs", "/service-closures"])
async def test_inactive_rows_are_listed_for_agents_only(guest, agent, path):
    await agent.client.post(path, json={**BODY_BY_PATH[path], "active": False})

    assert (len(await list_items(agent, path)), await list_items(guest, path)) == (1, [])


@pytest.mark.parametrize("path", BODY_BY_PATH)
async def test_updating_an_unknown_row_is_404(agent, path):
    assert (await agent.client.put(f"{path}/{uuid4()}", json=BODY_BY_PATH[path])).status_code == 404


async def test_new_zone_price_applies_to_new_quotes_only(guest, agent, zone, booking):
    await agent.client.put(f"/transfer-zones/{zone.id}", json={**ZONE_BODY, "carPriceIdr": 450_000})

    quote = (await guest.client.post("/booking-quotes", json=build_plan())).json()

    assert (quote["quoteIdr"], (await fetch_booking(guest, booking))["quoteIdr"]) == (
        450_000,
        400_000,
    )


async def test_zone_durations_must_be_ordered(agent):
    response = await agent.client.post(
        "/transfer-zones", json={**ZONE_BODY, "maxDurationMinutes": 5}
    )

    assert response.json()["fields"][0]["field"] == "maxDurationMinutes"


async def test_closure_must_end_after_it_starts(agent):
    body = {**CLOSURE_BODY, "endAt": CLOSURE_BODY["startAt"]}

    response = await agent.client.post("/service-closures", json=body)

    assert response.json()["fields"][0]["field"] == "endAt"
