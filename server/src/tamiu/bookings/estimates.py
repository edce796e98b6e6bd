"""Transfer distance and duration, from the airport zone table or from a fitted formula."""

from dataclasses import dataclass
from itertools import pairwise

from sqlalchemy import bindparam, select

from tamiu.bookings.schemas import TransferEstimateReply
from tamiu.bookings.tariffs.models import TransferZone
from tamiu.context import Context
from tamiu.core.errors import InvalidFieldsError
from tamiu.core.geography import Coordinates, compute_great_circle_km
from tamiu.core.i18n import LocalizedText

AIRPORT = Coordinates(lat=-8.7482, lng=115.1672)
AIRPORT_RADIUS_KM = 1
ZONE_RADIUS_KM = 3
# A little over ZONE_RADIUS_KM at Bali's latitude.
ZONE_SEARCH_DEGREES = 0.03
MIN_DISTANCE_KM = 0.05

# Pairs of great-circle kilometres and a value, fitted to the 18 reference zones.
ROAD_FACTORS = [(5, 1.75), (15, 1.64), (30, 1.39)]
SPEEDS_KMH = [(5, 23.0), (15, 31.0), (30, 33.0)]
# The formula's median duration error is 19%, and delays are likelier than clear roads.
MIN_DURATION_FACTOR = 0.8
MAX_DURATION_FACTOR = 1.3
DURATION_STEP_MINUTES = 5

SAME_LOCATION = LocalizedText(
    en="Pickup and drop-off are the same place.", id="Titik jemput dan tujuan sama."
)

SELECT_NEARBY_ZONES = select(TransferZone).where(
    TransferZone.active,
    (TransferZone.lat - bindparam("lat")).between(-ZONE_SEARCH_DEGREES, ZONE_SEARCH_DEGREES),
    (TransferZone.lng - bindparam("lng")).between(-ZONE_SEARCH_DEGREES, ZONE_SEARCH_DEGREES),
)


@dataclass(frozen=True)
class TransferRoute:
    estimate: TransferEstimateReply
    zone: TransferZone | None


def interpolate_value(points: list[tuple[int, float]], distance_km: float) -> float:
    """Interpolate linearly between `points`, and hold the end values beyond them."""
    if distance_km <= points[0][0]:
        return points[0][1]
    for (start_km, start_value), (end_km, end_value) in pairwise(points):
        if distance_km <= end_km:
            fraction = (distance_km - start_km) / (end_km - start_km)
            return start_value + fraction * (end_value - start_value)
    return points[-1][1]


def round_duration(minutes: float) -> int:
    return max(1, round(minutes / DURATION_STEP_MINUTES)) * DURATION_STEP_MINUTES


def identify_island(point: Coordinates) -> str:
    if not (point.lat < -8.64 and point.lng > 115.40):
        return "bali"
    # A bridge joins Lembongan and Ceningan.
    return "lembongan" if point.lat > -8.712 and point.lng < 115.472 else "penida"


def estimate_from_formula(great_circle_km: float) -> TransferEstimateReply:
    road_km = great_circle_km * interpolate_value(ROAD_FACTORS, great_circle_km)
    minutes = 60 * road_km / interpolate_value(SPEEDS_KMH, great_circle_km)
    min_minutes = round_duration(minutes * MIN_DURATION_FACTOR)
    return TransferEstimateReply(
        distance_km=round(road_km, 1),
        min_duration_minutes=min_minutes,
        max_duration_minutes=max(
            round_duration(minutes * MAX_DURATION_FACTOR), min_minutes + DURATION_STEP_MINUTES
        ),
        is_approximate=True,
        needs_boat=False,
    )


def estimate_from_zone(zone: TransferZone) -> TransferEstimateReply:
    return TransferEstimateReply(
        distance_km=zone.road_km,
        min_duration_minutes=zone.min_duration_minutes,
        max_duration_minutes=zone.max_duration_minutes,
        is_approximate=False,
        needs_boat=False,
    )


def estimate_boat_route(great_circle_km: float) -> TransferEstimateReply:
    return TransferEstimateReply(
        distance_km=round(great_circle_km, 1),
        min_duration_minutes=None,
        max_duration_minutes=None,
        is_approximate=True,
        needs_boat=True,
    )


async def find_nearest_zone(context: Context, point: Coordinates) -> TransferZone | None:
    def compute_distance_km(zone: TransferZone) -> float:
        return compute_great_circle_km(point, Coordinates(lat=zone.lat, lng=zone.lng))

    zones = await context.db.scalars(SELECT_NEARBY_ZONES, {"lat": point.lat, "lng": point.lng})
    zone = min(zones, key=compute_distance_km, default=None)
    return zone if zone and compute_distance_km(zone) <= ZONE_RADIUS_KM else None


async def estimate_route(
    context: Context, pickup: Coordinates, drop_off: Coordinates
) -> TransferRoute:
    great_circle_km = compute_great_circle_km(pickup, drop_off)
    if great_circle_km < MIN_DISTANCE_KM:
        raise InvalidFieldsError({"dropOff": SAME_LOCATION})
    if identify_island(pickup) != identify_island(drop_off):
        return TransferRoute(estimate_boat_route(great_circle_km), None)
    for end, other_end in ((pickup, drop_off), (drop_off, pickup)):
        is_airport = compute_great_circle_km(end, AIRPORT) <= AIRPORT_RADIUS_KM
        if is_airport and (zone := await find_nearest_zone(context, other_end)):
            return TransferRoute(estimate_from_zone(zone), zone)
    return TransferRoute(estimate_from_formula(great_circle_km), None)
