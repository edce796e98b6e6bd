from uuid import UUID

from tamiu.access.caller import Caller
from tamiu.accounts.models import User
from tamiu.bookings.details import ProductDetails
from tamiu.bookings.enums import BookingType
from tamiu.bookings.errors import QuoteChangedError
from tamiu.bookings.models import TravelBooking
from tamiu.bookings.quotes import compute_quote
from tamiu.bookings.replies import build_booking_reply
from tamiu.bookings.repository import load_booking, save_booking
from tamiu.bookings.schemas import (
    BookingInput,
    BookingPlanInput,
    BookingQuoteReply,
    BookingReply,
    MedicalBookingInput,
)
from tamiu.bookings.transitions import set_quote
from tamiu.chat.models import ChatThread
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.codes import generate_code
from tamiu.core.errors import InvalidFieldsError, NotFoundError
from tamiu.core.i18n import LocalizedText
from tamiu.core.idempotency import find_original_id, hash_body
from tamiu.core.rows import get_row
from tamiu.stays.errors import StayEndedError
from tamiu.stays.models import Stay, StayStatus

REFERENCE_LENGTH = 8

NOTE_REQUIRED = LocalizedText(
    en="Tell us what you need, so that we can quote it.",
    id="Jelaskan kebutuhan Anda agar kami dapat memberi harga.",
)


def hash_booking(body: BookingInput | MedicalBookingInput) -> str:
    # The expected price is left out: a retry may follow a refreshed quote.
    return hash_body(body, exclude={"expected_quote_idr"})


def build_booking(user_id: UUID, client_id: UUID, body_hash: str) -> TravelBooking:
    return TravelBooking(
        user_id=user_id,
        client_id=client_id,
        body_hash=body_hash,
        reference=generate_code(REFERENCE_LENGTH),
        version=0,
        invoices=[],
        events=[],
    )


def apply_plan(booking: TravelBooking, plan: BookingPlanInput, quote: BookingQuoteReply) -> None:
    if isinstance(plan.details, ProductDetails) and not (plan.details.tariff_id or plan.note):
        raise InvalidFieldsError({"note": NOTE_REQUIRED})
    booking.type = BookingType(plan.details.type)
    booking.details = plan.details.model_dump(mode="json")
    booking.start_at = plan.start_at
    booking.party_size = plan.party_size
    booking.note = plan.note
    booking.product_name = quote.product_name
    booking.estimate = quote.estimate.model_dump(mode="json") if quote.estimate else None


async def find_replay(
    context: Context, user_id: UUID, body: BookingInput | MedicalBookingInput
) -> BookingReply | None:
    # The lock orders this call with a concurrent duplicate, and with the account's deletion.
    user = await get_row(context.db, User, user_id, lock=True)
    if user.auth_id is None:
        raise NotFoundError
    is_creator = TravelBooking.user_id == user_id
    original_id = await find_original_id(
        context.db, TravelBooking, is_creator, body.client_id, hash_booking(body)
    )
    if original_id is None:
        return None
    return build_booking_reply(await load_booking(context, TravelBooking.id == original_id))


async def require_current_stay(context: Context, caller: Caller, stay_id: UUID) -> None:
    if stay_id not in caller.stay_ids:
        raise NotFoundError
    stay = await context.db.get_one(Stay, stay_id)
    if stay.current_status is StayStatus.ENDED:
        raise StayEndedError


async def create_booking(context: Context, caller: Caller, body: BookingInput) -> BookingReply:
    if replay := await find_replay(context, caller.user_id, body):
        return replay
    await require_current_stay(context, caller, body.stay_id)
    quote = await compute_quote(context, body)
    if body.expected_quote_idr is not None and (
        quote.quote_idr is None or quote.quote_idr > body.expected_quote_idr
    ):
        raise QuoteChangedError(current=quote)

    booking = build_booking(caller.user_id, body.client_id, hash_booking(body))
    booking.stay_id = body.stay_id
    apply_plan(booking, body, quote)
    set_quote(booking, quote.quote_idr, caller.user_id)
    context.db.add(booking)
    return await save_booking(context, booking)


async def create_medical_booking(
    context: Context, agent: Caller, body: MedicalBookingInput
) -> BookingReply:
    """Medical help is free of charge, and exempt from service closures."""
    thread = await get_row(context.db, ChatThread, body.thread_id)
    if thread.user_id is None:
        raise NotFoundError
    if replay := await find_replay(context, thread.user_id, body):
        return replay
    if not thread.urgent:
        raise NotFoundError

    booking = build_booking(thread.user_id, body.client_id, hash_booking(body))
    booking.type = BookingType.MEDICAL
    booking.start_at = body.start_at or get_now()
    booking.party_size = body.party_size
    booking.note = body.note
    set_quote(booking, 0, agent.user_id)
    context.db.add(booking)
    return await save_booking(context, booking)
