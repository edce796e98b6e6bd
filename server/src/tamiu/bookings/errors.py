from tamiu.core.errors import ConflictError
from tamiu.core.i18n import LocalizedText


class BookingClosedError(ConflictError):
    code = "booking_closed"
    message = LocalizedText(
        en="This booking is already finished or cancelled.",
        id="Pemesanan ini sudah selesai atau dibatalkan.",
    )


class BookingConfirmedError(ConflictError):
    code = "booking_confirmed"
    message = LocalizedText(
        en="This booking is already confirmed. Only Tamiu support can cancel it now.",
        id="Pemesanan ini sudah dikonfirmasi. Kini hanya dukungan Tamiu yang dapat membatalkannya.",
    )


class BookingNotConfirmedError(ConflictError):
    code = "booking_not_confirmed"
    message = LocalizedText(
        en="Confirm this booking before you mark it done.",
        id="Konfirmasi pemesanan ini sebelum menandainya selesai.",
    )


class BookingUnpaidError(ConflictError):
    code = "booking_unpaid"
    message = LocalizedText(
        en="This booking must be quoted and paid before it is confirmed.",
        id="Pemesanan ini harus diberi harga dan dibayar sebelum dikonfirmasi.",
    )


class QuoteLockedError(ConflictError):
    code = "quote_locked"
    message = LocalizedText(
        en="A booking that is paid, confirmed or free medical help cannot be quoted again.",
        id="Pemesanan yang sudah dibayar, dikonfirmasi, atau berupa bantuan medis gratis tidak "
        "dapat diberi harga ulang.",
    )


class PaymentReportedError(ConflictError):
    code = "payment_reported"
    message = LocalizedText(
        en="A transfer was reported for this booking. It must be recorded or rejected first.",
        id="Ada laporan transfer untuk pemesanan ini. Catat atau tolak laporan itu lebih dulu.",
    )


class NothingToPayError(ConflictError):
    code = "nothing_to_pay"
    message = LocalizedText(
        en="There is nothing to pay for this booking.",
        id="Tidak ada yang perlu dibayar untuk pemesanan ini.",
    )


class BookingStartPassedError(ConflictError):
    code = "booking_start_passed"
    message = LocalizedText(
        en="The time of this booking has passed. Please make a new booking.",
        id="Waktu pemesanan ini sudah lewat. Silakan buat pemesanan baru.",
    )


class InvoiceStatusError(ConflictError):
    code = "invoice_status_changed"
    message = LocalizedText(
        en="This invoice has changed in the meantime. Check its state.",
        id="Tagihan ini baru saja berubah. Periksa statusnya.",
    )


class QuoteChangedError(ConflictError):
    code = "quote_changed"
    message = LocalizedText(
        en="The price has just changed. Check the new quote and book again.",
        id="Harga baru saja berubah. Periksa harga baru lalu pesan lagi.",
    )


class OpenPaidBookingError(ConflictError):
    code = "open_paid_booking"
    message = LocalizedText(
        en="You have a paid booking or a refund that is still open. You can delete your account "
        "once it is finished or refunded.",
        id="Anda masih punya pemesanan berbayar atau pengembalian dana yang belum selesai. Akun "
        "dapat dihapus setelah pemesanan selesai atau dana dikembalikan.",
    )
