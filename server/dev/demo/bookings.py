"""A confirmed booking for the guest login, and one booking in each of the agent's queues."""

from datetime import time, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select, update

from dev.demo.people import DemoPeople, create_demo_user
from tamiu.accounts.models import User
from tamiu.bookings import transitions
from tamiu.bookings.creation import apply_plan, build_booking
from tamiu.bookings.invoices.transitions import record_receipt, report_payment
from tamiu.bookings.models import TravelBooking
from tamiu.bookings.quotes import compute_quote
from tamiu.bookings.schemas import BookingPlanInput, BookingQuoteInput
from tamiu.bookings.tariffs.models import Tariff, TransferZone
from tamiu.context import Context
from tamiu.core.clock import combine_wita, get_wita_date
from tamiu.providers.models import Provider, ProviderKind
from tamiu.stays.models import Stay

VAN_SURCHARGE_IDR = 250_000

VILLA = {"kind": "property", "label": "Villa Kemuning, Ubud", "lat": -8.5069, "lng": 115.2625}
HOTEL = {"kind": "property", "label": "Pantai Biru Hotel, Canggu", "lat": -8.6558, "lng": 115.132}
AIRPORT = {"kind": "airport", "label": "Ngurah Rai Airport (DPS)", "lat": -8.7482, "lng": 115.1672}
TEMPLE = {"kind": "place", "label": "Tirta Empul", "lat": -8.4153, "lng": 115.3153}

Details = dict[str, object]


def build_transfer(pickup: Details, drop_off: Details, flight_number: str = "") -> Details:
    route = {"pickup": pickup, "drop_off": drop_off, "flight_number": flight_number}
    return {"type": "transfer", "vehicle_class": "car", "luggage_count": 2, **route}


async def build_product(context: Context, import_key: str, **details: object) -> Details:
    tariff = (await context.db.scalars(select(Tariff).filter_by(import_key=import_key))).one()
    return {"type": tariff.type.value, "tariff_id": tariff.id, **details}


async def add_booking(
    context: Context, guest: User, details: Details, day_offset: int, hour: int, note: str = ""
) -> TravelBooking:
    start_at = combine_wita(get_wita_date() + timedelta(days=day_offset), time(hour))
    values = {"party_size": 2, "details": details}
    # Quoted without a time, so that seeding also works in the week of Nyepi.
    quote = await compute_quote(context, BookingQuoteInput.model_validate(values))
    plan = BookingPlanInput.model_validate({**values, "start_at": start_at, "note": note})
    stay_id = await context.db.scalar(select(Stay.id).filter_by(guest_user_id=guest.id))
    booking = build_booking(guest.id, uuid4(), "")
    booking.stay_id = stay_id
    apply_plan(booking, plan, quote)
    transitions.set_quote(booking, quote.quote_idr, guest.id)
    context.db.add(booking)
    return booking


def pay_booking(booking: TravelBooking, agent_id: UUID) -> None:
    report_payment(booking, booking.invoices[-1])
    record_receipt(booking, booking.invoices[-1], agent_id)


async def seed_bookings(context: Context, people: DemoPeople) -> None:
    await context.db.execute(
        update(TransferZone).values(van_price_idr=TransferZone.car_price_idr + VAN_SURCHARGE_IDR)
    )
    operator = await context.db.scalar(select(Provider.id).filter_by(kind=ProviderKind.TRANSPORT))
    names = ("Lucas Moreau", "Anika Shah", "Jonas Weber", "Mei Ling Tan")
    lucas, anika, jonas, mei_ling = [await create_demo_user(context, name) for name in names]
    car = await build_product(context, "car-with-driver", pickup=VILLA, day_count=1)
    tickets = await build_product(context, "uluwatu-kecak")
    guide = await build_product(context, "licensed-guide", pickup=HOTEL, day_count=1, language="de")

    bookings = [
        confirmed := await add_booking(context, people.guest, car, 2, 8, "Rice terraces first"),
        await add_booking(context, lucas, build_transfer(VILLA, TEMPLE), 1, 9, "Wait two hours"),
        await add_booking(context, mei_ling, await build_product(context, "visa-extension"), 3, 10),
        reported := await add_booking(
            context, anika, build_transfer(AIRPORT, HOTEL, "NV 217"), 1, 15
        ),
        paid := await add_booking(context, jonas, guide, 2, 9),
        cancelled := await add_booking(context, mei_ling, tickets, 1, 18),
    ]
    report_payment(reported, reported.invoices[-1])
    for booking in (confirmed, paid, cancelled):
        pay_booking(booking, people.agent.id)
    transitions.cancel_own_booking(cancelled, "")
    transitions.confirm_booking(confirmed, people.agent.id)
    confirmed.provider_id, confirmed.plate = operator, "DK 1482 KM"
    confirmed.contact_name, confirmed.contact_phone = "Ketut Sudana", "+623615550210"
    for booking in bookings:
        booking.version = len(booking.events)
    await context.db.flush()
