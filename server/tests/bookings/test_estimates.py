import pytest

from tests.bookings.factories import AIRPORT, NUSA_PENIDA, TEMPLE, VILLA


async def fetch_estimate(guest, pickup, drop_off):
    return await guest.client.post(
        "/transfer-estimates", json={"pickup": pickup, "dropOff": drop_off}
    )


@pytest.mark.parametrize("ends", [(VILLA, AIRPORT), (AIRPORT, VILLA)])
async def test_airport_route_uses_the_zone_table_in_both_directions(guest, zone, ends):
    assert (await fetch_estimate(guest, *ends)).json() == {
        "distanceKm": 38,
        "minDurationMinutes": 60,
        "maxDurationMinutes": 90,
        "isApproximate": False,
        "needsBoat": False,
    }


@pytest.mark.parametrize(("offset_degrees", "is_approximate"), [(0.026, False), (0.028, True)])
async def test_zone_applies_within_3_km_of_its_point(guest, zone, offset_degrees, is_approximate):
    pickup = {**VILLA, "lat": VILLA["lat"] + offset_degrees}

    assert (await fetch_estimate(guest, pickup, AIRPORT)).json()["isApproximate"] is is_approximate


async def test_nearest_of_two_overlapping_zones_applies(guest, travel_data):
    between_seminyak_and_kerobokan = {"lat": -8.672, "lng": 115.160}

    reply = (await fetch_estimate(guest, between_seminyak_and_kerobokan, AIRPORT)).json()

    assert reply["distanceKm"] == 15


@pytest.mark.parametrize(("great_circle_km", "road_km"), [(2, 3.5), (10, 16.9), (40, 55.6)])
async def test_other_routes_interpolate_the_road_factor(guest, great_circle_km, road_km):
    drop_off = {**VILLA, "lat": VILLA["lat"] + great_circle_km / 111.195}

    reply = (await fetch_estimate(guest, VILLA, drop_off)).json()

    assert reply["distanceKm"] == pytest.approx(road_km, abs=0.11)


async def test_formula_duration_is_a_range_labelled_approximate(guest, zone):
    reply = (await fetch_estimate(guest, VILLA, TEMPLE)).json()

    assert reply["isApproximate"]
    assert (reply["minDurationMinutes"], reply["maxDurationMinutes"]) == (35, 55)


@pytest.mark.parametrize("pickup", [VILLA, {"lat": -8.68, "lng": 115.44}])
async def test_route_to_another_island_needs_a_boat(guest, pickup):
    reply = (await fetch_estimate(guest, pickup, NUSA_PENIDA)).json()

    assert (reply["needsBoat"], reply["maxDurationMinutes"]) == (True, None)


async def test_point_outside_bali_is_refused(guest):
    response = await fetch_estimate(guest, VILLA, {"lat": -6.2, "lng": 106.8})

    assert (response.status_code, response.json()["message"]) == (
        422,
        "This point is outside Bali.",
    )


async def test_identical_ends_are_refused(guest):
    assert (await fetch_estimate(guest, VILLA, VILLA)).json()["fields"][0]["field"] == "dropOff"
