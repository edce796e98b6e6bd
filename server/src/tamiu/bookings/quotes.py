"""Checks a planned booking and prices it from the tariffs."""

from datetime import datetime, timedelta

from tamiu.bookings.closures.service import Period, require_no_closure
from tamiu.bookings.details import (
    AdminDetails,
    DailyDetails,
    GuideDetails,
    TicketDetails,
    TransferDetails,
    TravelDetails,
    VehicleDetails,
)
from tamiu.bookings.enums import VehicleClass
from tamiu.bookings.estimates import estimate_route
from tamiu.bookings.schemas import BookingQuoteInput, BookingQuoteReply, TransferEstimateReply
from tamiu.bookings.tariffs.models import Tariff
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.errors import InvalidFieldsError
from tamiu.core.i18n import LocalizedText
from tamiu.core.messages import TIME_IN_PAST

BOOKING_HORIZON = timedelta(days=366)
GUIDE_DAY_DURATION = timedelta(hours=8)
# The limit for passengers, and separately for suitcases.
CAPACITY_BY_VEHICLE_CLASS = {VehicleClass.CAR: 4, VehicleClass.VAN: 12}

START_TOO_LATE = LocalizedText(
    en="You can book up to one year ahead.", id="Pemesanan paling jauh satu tahun ke depan."
)
TARIFF_UNAVAILABLE = LocalizedText(
    en="This option is no longer offered. Choose another.",
    id="Pilihan ini tidak tersedia lagi. Pilih yang lain.",
)


def require_party_fits(party_size: int, capacity: int | None) -> None:
    if capacity is not None and party_size > capacity:
        message = LocalizedText(
            en=f"This option takes at most {capacity} people. Choose a larger one, or book twice.",
            id=f"Pilihan ini maksimal untuk {capacity} orang. Pilih yang lebih besar, atau pesan "
            "dua kali.",
        )
        raise InvalidFieldsError({"partySize": message})


def require_luggage_fits(luggage_count: int, capacity: int) -> None:
    if luggage_count > capacity:
        message = LocalizedText(
            en=f"This vehicle takes at most {capacity} suitcases.",
            id=f"Kendaraan ini maksimal memuat {capacity} koper.",
        )
        raise InvalidFieldsError({"luggageCount": message})


def require_bookable_time(start_at: datetime) -> None:
    if start_at <= get_now():
        raise InvalidFieldsError({"startAt": TIME_IN_PAST})
    if start_at > get_now() + BOOKING_HORIZON:
        raise InvalidFieldsError({"startAt": START_TOO_LATE})


def list_travel_periods(
    start_at: datetime, details: TravelDetails, estimate: TransferEstimateReply | None
) -> list[Period]:
    """Return when someone must be on the road. A rental can stay parked during a closure."""
    match details:
        case VehicleDetails():
            return_at = start_at + timedelta(days=details.day_count)
            return [(start_at, start_at), (return_at, return_at)]
        case GuideDetails():
            starts = [start_at + timedelta(days=index) for index in range(details.day_count)]
            return [(start, start + GUIDE_DAY_DURATION) for start in starts]
        case _:
            minutes = (estimate.max_duration_minutes or 0) if estimate else 0
            return [(start_at, start_at + timedelta(minutes=minutes))]


async def quote_transfer(
    context: Context, details: TransferDetails, party_size: int
) -> BookingQuoteReply:
    capacity = CAPACITY_BY_VEHICLE_CLASS[details.vehicle_class]
    require_party_fits(party_size, capacity)
    require_luggage_fits(details.luggage_count, capacity)
    route = await estimate_route(context, details.pickup, details.drop_off)
    quote_idr = route.zone.get_price_idr(details.vehicle_class) if route.zone else None
    return BookingQuoteReply(quote_idr=quote_idr, product_name=None, estimate=route.estimate)


async def quote_product(
    context: Context,
    details: VehicleDetails | TicketDetails | GuideDetails | AdminDetails,
    party_size: int,
) -> BookingQuoteReply:
    if details.tariff_id is None:
        return BookingQuoteReply(quote_idr=None, product_name=None, estimate=None)
    tariff = await context.db.get(Tariff, details.tariff_id)
    if tariff is None or not tariff.active or tariff.type != details.type:
        raise InvalidFieldsError({"tariffId": TARIFF_UNAVAILABLE})
    require_party_fits(party_size, tariff.capacity)
    unit_count = details.day_count if isinstance(details, DailyDetails) else party_size
    quote_idr = None if tariff.price_idr is None else tariff.price_idr * unit_count
    return BookingQuoteReply(quote_idr=quote_idr, product_name=tariff.name, estimate=None)


async def compute_quote(context: Context, plan: BookingQuoteInput) -> BookingQuoteReply:
    if isinstance(plan.details, TransferDetails):
        quote = await quote_transfer(context, plan.details, plan.party_size)
    else:
        quote = await quote_product(context, plan.details, plan.party_size)
    if plan.start_at:
        require_bookable_time(plan.start_at)
        periods = list_travel_periods(plan.start_at, plan.details, quote.estimate)
        await require_no_closure(context, periods)
    return quote
