from collections.abc import Sequence

from tamiu.accounts.recipients import select_agent_ids
from tamiu.bookings.enums import BookingEventKind as Kind
from tamiu.bookings.enums import BookingType
from tamiu.bookings.labels import TYPE_LABELS
from tamiu.bookings.models import BookingEvent, TravelBooking
from tamiu.context import Context
from tamiu.core.i18n import LocalizedText
from tamiu.notifications.service import NotificationContent, notify_users

# For what an agent or the server did.
GUEST_TITLES = {
    Kind.REQUESTED: LocalizedText(en="Your booking was changed", id="Pemesanan Anda diubah"),
    Kind.QUOTED: LocalizedText(en="Your quote is ready", id="Harga pemesanan Anda sudah ada"),
    Kind.CONFIRMED: LocalizedText(en="Your booking is confirmed", id="Pemesanan dikonfirmasi"),
    Kind.DONE: LocalizedText(en="How was it? Rate your booking", id="Beri nilai pemesanan Anda"),
    Kind.CANCELLED: LocalizedText(en="Your booking was cancelled", id="Pemesanan Anda dibatalkan"),
    Kind.INVOICE_EXPIRED: LocalizedText(en="Your invoice expired", id="Tagihan Anda kedaluwarsa"),
    Kind.PAYMENT_RECEIVED: LocalizedText(en="Payment received", id="Pembayaran diterima"),
    Kind.PAYMENT_FAILED: LocalizedText(en="Payment not received", id="Pembayaran tidak diterima"),
    Kind.REFUND_DUE: LocalizedText(en="We will refund you", id="Dana Anda akan dikembalikan"),
    Kind.REFUNDED: LocalizedText(en="Your refund was sent", id="Dana Anda sudah dikembalikan"),
}
MEDICAL_TITLE = LocalizedText(en="We are arranging medical help", id="Bantuan medis sedang diatur")
# For what the guest did that leaves work for an agent.
AGENT_TITLES = {
    Kind.REQUESTED: LocalizedText(en="A booking needs a quote", id="Pemesanan perlu diberi harga"),
    Kind.PAYMENT_REPORTED: LocalizedText(en="A transfer was reported", id="Ada laporan transfer"),
    Kind.REFUND_DUE: LocalizedText(en="A refund is due", id="Ada dana yang perlu dikembalikan"),
}
FREE_BOOKING_TITLE = LocalizedText(
    en="A booking needs confirmation", id="Pemesanan perlu dikonfirmasi"
)


def find_agent_title(event: BookingEvent) -> LocalizedText | None:
    # A free booking has no payment, which is what brings any other one to the agents.
    is_free_booking = event.kind is Kind.QUOTED and event.amount_idr == 0
    return FREE_BOOKING_TITLE if is_free_booking else AGENT_TITLES.get(event.kind)


def find_guest_title(booking: TravelBooking, kind: Kind) -> LocalizedText | None:
    is_new_medical_booking = booking.type is BookingType.MEDICAL and kind is Kind.QUOTED
    return MEDICAL_TITLE if is_new_medical_booking else GUEST_TITLES.get(kind)


def build_notification(
    booking: TravelBooking, kind: str, title: LocalizedText
) -> NotificationContent:
    label = TYPE_LABELS[booking.type]
    return NotificationContent(
        kind=kind,
        title=title,
        body=LocalizedText(
            en=f"{label.en} · {booking.reference}", id=f"{label.id} · {booking.reference}"
        ),
        data={"bookingId": booking.id},
    )


async def notify_about_booking(
    context: Context, booking: TravelBooking, events: Sequence[BookingEvent]
) -> None:
    for event in events:
        if event.actor_id == booking.user_id:
            if title := find_agent_title(event):
                content = build_notification(booking, "booking_needs_agent", title)
                await notify_users(context, select_agent_ids(), content)
        elif title := find_guest_title(booking, event.kind):
            content = build_notification(booking, "booking_updated", title)
            await notify_users(context, [booking.user_id], content)
