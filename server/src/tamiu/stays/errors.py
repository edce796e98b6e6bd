from tamiu.core.errors import ConflictError, NotFoundError
from tamiu.core.i18n import LocalizedText


class InvalidStayCodeError(NotFoundError):
    code = "invalid_stay_code"
    message = LocalizedText(
        en="Code not valid for an active stay", id="Kode tidak berlaku untuk masa inap aktif"
    )


class StayFullError(ConflictError):
    code = "stay_full"
    message = LocalizedText(
        en="This stay has no room for more members. Please ask the front desk.",
        id="Anggota masa inap ini sudah penuh. Silakan hubungi resepsionis.",
    )


class StayEndedError(ConflictError):
    code = "stay_ended"
    message = LocalizedText(en="This stay has ended.", id="Masa inap ini sudah berakhir.")


class StayNotStartedError(ConflictError):
    code = "stay_not_started"
    message = LocalizedText(
        en="Requests open on the day of check-in.",
        id="Permintaan dapat dikirim mulai hari check-in.",
    )


class RoomOverlapError(ConflictError):
    code = "room_overlap"

    def __init__(self, room: str) -> None:
        super().__init__(
            LocalizedText(
                en=f"Room {room} already has a stay on some of these nights.",
                id=f"Kamar {room} sudah terisi pada sebagian malam ini.",
            )
        )
