"""Changes that a guest or an agent makes to an existing booking."""

from uuid import UUID

from tamiu.access.caller import Caller
from tamiu.bookings import transitions
from tamiu.bookings.creation import apply_plan
from tamiu.bookings.enums import BookingType
from tamiu.bookings.models import TravelBooking
from tamiu.bookings.quotes import compute_quote
from tamiu.bookings.repository import is_visible_to, lock_booking, save_booking
from tamiu.bookings.schemas import BookingConfirmationInput, BookingPlanInput, BookingReply
from tamiu.context import Context
from tamiu.core.errors import InvalidFieldsError
from tamiu.core.i18n import LocalizedText
from tamiu.providers.models import Provider, ProviderKind

PROVIDER_KIND_BY_TYPE = {
    BookingType.TRANSFER: ProviderKind.TRANSPORT,
    BookingType.VEHICLE: ProviderKind.TRANSPORT,
    BookingType.TICKET: ProviderKind.TICKETS,
    BookingType.GUIDE: ProviderKind.GUIDE,
    BookingType.ADMIN: ProviderKind.ADMIN,
    BookingType.MEDICAL: ProviderKind.MEDICAL,
}

TYPE_FIXED = LocalizedText(
    en="The type of a booking cannot be changed.", id="Jenis pemesanan tidak dapat diubah."
)
PROVIDER_UNSUITABLE = LocalizedText(
    en="Choose a provider that offers this service.", id="Pilih penyedia yang melayani jasa ini."
)
GUIDE_UNCERTIFIED = LocalizedText(
    en="A guide must be certified, and verified by an agent.",
    id="Pemandu harus bersertifikat dan sudah diverifikasi agen.",
)
PLATE_REQUIRED = LocalizedText(
    en="Enter the number plate, so that the guest can find the vehicle.",
    id="Isi nomor pelat agar tamu dapat menemukan kendaraannya.",
)
REASON_REQUIRED = LocalizedText(
    en="Tell the guest why it is cancelled.", id="Beri tahu tamu alasan pembatalannya."
)


async def edit_booking(
    context: Context, agent: Caller, booking_id: UUID, plan: BookingPlanInput
) -> BookingReply:
    booking = await lock_booking(context, TravelBooking.id == booking_id)
    transitions.require_unpaid(booking)
    if plan.details.type != booking.type:
        raise InvalidFieldsError({"details.type": TYPE_FIXED})
    quote = await compute_quote(context, plan)
    apply_plan(booking, plan, quote)
    transitions.set_quote(booking, quote.quote_idr, agent.user_id)
    return await save_booking(context, booking)


async def requote_booking(
    context: Context, agent: Caller, booking_id: UUID, quote_idr: int
) -> BookingReply:
    booking = await lock_booking(context, TravelBooking.id == booking_id)
    transitions.requote_booking(booking, quote_idr, agent.user_id)
    return await save_booking(context, booking)


def require_suitable_provider(booking: TravelBooking, provider: Provider | None) -> None:
    kind = PROVIDER_KIND_BY_TYPE[booking.type]
    if provider is None or not provider.active or provider.kind is not kind:
        raise InvalidFieldsError({"providerId": PROVIDER_UNSUITABLE})
    if kind is ProviderKind.GUIDE and not provider.has_verified_certificate:
        raise InvalidFieldsError({"providerId": GUIDE_UNCERTIFIED})


async def confirm_booking(
    context: Context, agent: Caller, booking_id: UUID, body: BookingConfirmationInput
) -> BookingReply:
    provider = await context.db.get(Provider, body.provider_id)
    booking = await lock_booking(context, TravelBooking.id == booking_id)
    transitions.confirm_booking(booking, agent.user_id)
    require_suitable_provider(booking, provider)
    if PROVIDER_KIND_BY_TYPE[booking.type] is ProviderKind.TRANSPORT and not body.plate:
        raise InvalidFieldsError({"plate": PLATE_REQUIRED})
    booking.provider_id = body.provider_id
    booking.contact_name = body.contact_name
    booking.contact_phone = body.contact_phone
    booking.plate = body.plate
    return await save_booking(context, booking)


async def complete_booking(context: Context, agent: Caller, booking_id: UUID) -> BookingReply:
    booking = await lock_booking(context, TravelBooking.id == booking_id)
    transitions.complete_booking(booking, agent.user_id)
    return await save_booking(context, booking)


async def cancel_booking(
    context: Context, caller: Caller, booking_id: UUID, reason: str
) -> BookingReply:
    booking = await lock_booking(context, TravelBooking.id == booking_id, is_visible_to(caller))
    if not caller.is_agent:
        transitions.cancel_own_booking(booking, reason)
    elif reason:
        transitions.cancel_booking(booking, caller.user_id, reason)
    else:
        raise InvalidFieldsError({"reason": REASON_REQUIRED})
    return await save_booking(context, booking)
