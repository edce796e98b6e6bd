from tamiu.core.errors import ConflictError
from tamiu.core.i18n import LocalizedText, format_rupiah
from tamiu.service_requests.models import RequestStatus
from tamiu.service_requests.schemas import ServiceRequestReply

STATUS_CONFLICT_MESSAGES = {
    RequestStatus.NEW: ("has not been accepted yet", "belum diterima"),
    RequestStatus.ACCEPTED: ("has already been accepted", "sudah diterima"),
    RequestStatus.IN_PROGRESS: ("is already in progress", "sudah dikerjakan"),
    RequestStatus.COMPLETED: ("has already been completed", "sudah selesai"),
    RequestStatus.REJECTED: ("has been rejected", "sudah ditolak"),
    RequestStatus.CANCELLED: ("has been cancelled", "sudah dibatalkan"),
}


class StatusConflictError(ConflictError):
    code = "status_conflict"

    def __init__(self, current: ServiceRequestReply) -> None:
        english, indonesian = STATUS_CONFLICT_MESSAGES[current.status]
        message = LocalizedText(en=f"This request {english}.", id=f"Permintaan ini {indonesian}.")
        super().__init__(message, current=current)


class ItemUnavailableError(ConflictError):
    code = "item_unavailable"
    message = LocalizedText(
        en="An item in this order is no longer on the menu.",
        id="Ada item dalam pesanan ini yang sudah tidak tersedia.",
    )


class ItemSoldOutError(ConflictError):
    code = "item_sold_out"

    def __init__(self, name: LocalizedText) -> None:
        super().__init__(
            LocalizedText(
                en=f"{name.en or name.id} is sold out.", id=f"{name.id or name.en} sedang habis."
            )
        )


class PriceChangedError(ConflictError):
    code = "price_changed"

    def __init__(self, total_idr: int) -> None:
        total = format_rupiah(total_idr)
        super().__init__(
            LocalizedText(
                en=f"A price has changed. The total is now {total.en}.",
                id=f"Ada harga yang berubah. Totalnya kini {total.id}.",
            )
        )


class StayHasChargesError(ConflictError):
    code = "stay_has_charges"
    message = LocalizedText(
        en="Your current stay has charges. You can delete your account after checkout.",
        id="Masa inap Anda masih memiliki tagihan. Akun dapat dihapus setelah check-out.",
    )
