from datetime import timedelta
from uuid import UUID, uuid4

from tamiu.bookings.invoices.service import build_payment_token
from tamiu.bookings.tariffs.models import Tariff, TariffType, TransferZone
from tamiu.chat.models import ChatThread, ThreadKind
from tamiu.core.clock import get_now
from tamiu.core.i18n import LocalizedText
from tamiu.providers.models import ProviderKind
from tests.providers.factories import create_provider

VILLA = {"kind": "property", "label": "Villa Kemuning, Ubud", "lat": -8.5069, "lng": 115.2625}
AIRPORT = {"kind": "airport", "label": "Ngurah Rai Airport", "lat": -8.7482, "lng": 115.1672}
TEMPLE = {"kind": "place", "label": "Tirta Empul", "lat": -8.4153, "lng": 115.3153}
NUSA_PENIDA = {"kind": "place", "label": "Kelingking Beach", "lat": -8.7510, "lng": 115.4740}

TARIFF_BODY = {
    "type": "ticket",
    "name": {"en": "Water palace"},
    "description": {},
    "priceIdr": 90_000,
    "capacity": None,
    "active": True,
}
ZONE_BODY = {
    "name": "Ubud",
    "lat": VILLA["lat"],
    "lng": VILLA["lng"],
    "roadKm": 38,
    "minDurationMinutes": 60,
    "maxDurationMinutes": 90,
    "carPriceIdr": 400_000,
    "vanPriceIdr": None,
    "active": True,
}
CLOSURE_BODY = {
    "name": {"en": "Volcanic ash"},
    "description": {},
    "startAt": "2099-01-01T00:00:00Z",
    "endAt": "2099-01-02T00:00:00Z",
    "active": True,
}


def build_transfer(**overrides):
    defaults = {"pickup": VILLA, "dropOff": AIRPORT, "vehicleClass": "car", "luggageCount": 2}
    return {"type": "transfer", "flightNumber": "nv 482", **defaults, **overrides}


def build_rental(tariff, day_count=1):
    return {"type": "vehicle", "tariffId": str(tariff.id), "pickup": VILLA, "dayCount": day_count}


def build_guide(tariff, day_count=1):
    return {**build_rental(tariff, day_count), "type": "guide", "language": "en"}


def build_plan(details=None, **overrides):
    start_at = (get_now() + timedelta(days=3)).isoformat()
    return {
        "startAt": start_at,
        "partySize": 2,
        "details": details or build_transfer(),
        **overrides,
    }


def build_booking_body(stay, details=None, **overrides):
    return build_plan(details, **{"clientId": str(uuid4()), "stayId": str(stay.id), **overrides})


async def create_zone(factory, **columns):
    defaults = {"name": "Ubud", "lat": VILLA["lat"], "lng": VILLA["lng"], "road_km": 38}
    durations = {"min_duration_minutes": 60, "max_duration_minutes": 90}
    return await factory.save(
        TransferZone(**{**defaults, **durations, "car_price_idr": 400_000, **columns})
    )


async def create_tariff(factory, tariff_type=TariffType.VEHICLE, price_idr=100_000, **columns):
    name, description = LocalizedText(en="Scooter", id="Skuter"), LocalizedText(en="", id="")
    return await factory.save(
        Tariff(type=tariff_type, name=name, description=description, price_idr=price_idr, **columns)
    )


async def create_support_thread(factory, guest, **columns):
    return await factory.save(
        ChatThread(id=guest.id, kind=ThreadKind.SUPPORT, user_id=guest.id, **columns)
    )


async def create_booking(guest, stay, details=None, **overrides):
    body = build_booking_body(stay, details, **overrides)
    response = await guest.client.post("/bookings", json=body)
    assert response.status_code == 201, response.text
    return response.json()


async def fetch_booking(actor, booking):
    return (await actor.client.get(f"/bookings/{booking['id']}")).json()


async def post_booking_action(actor, booking, action, **body):
    return await actor.client.post(f"/bookings/{booking['id']}/{action}", json=body)


async def post_invoice_action(agent, booking, action, invoice_index=-1, **body):
    invoice_id = booking["invoices"][invoice_index]["id"]
    return await agent.client.post(f"/invoices/{invoice_id}/{action}", json=body)


def build_page_url(factory, booking, invoice_index=-1):
    invoice_id = UUID(booking["invoices"][invoice_index]["id"])
    settings = factory.runtime.settings
    return f"{settings.public_url}/pay/{build_payment_token(settings, invoice_id)}"


async def report_transfer(factory, booking, invoice_index=-1):
    return await factory.create_client().post(build_page_url(factory, booking, invoice_index))


async def build_confirmation(factory, kind=ProviderKind.TRANSPORT, **provider_columns):
    provider = await create_provider(factory, kind=kind, **provider_columns)
    contact = {"contactName": "Made Sudarma", "contactPhone": "0812-3456-7890"}
    return {"providerId": str(provider.id), "plate": "dk 1234 ab", **contact}


async def pay_and_confirm(factory, agent, booking):
    await post_invoice_action(agent, booking, "receipt")
    confirmation = await build_confirmation(factory)
    return (await post_booking_action(agent, booking, "confirmation", **confirmation)).json()


async def fetch_quote(guest, details=None, **overrides):
    return (
        await guest.client.post("/booking-quotes", json=build_plan(details, **overrides))
    ).json()


def get_refused_fields(reply):
    return [error["field"] for error in reply.get("fields", [])]
