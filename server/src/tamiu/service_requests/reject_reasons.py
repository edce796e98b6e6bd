"""Preset reasons, so that staff pick in their language and the guest reads in theirs."""

from enum import StrEnum

from tamiu.core.i18n import LocalizedText


class RejectPreset(StrEnum):
    UNAVAILABLE = "unavailable"
    CLOSED = "closed"
    TIME_NOT_POSSIBLE = "time_not_possible"
    DUPLICATE = "duplicate"
    GUEST_WITHDREW = "guest_withdrew"


REJECT_PRESET_TEXTS = {
    RejectPreset.UNAVAILABLE: LocalizedText(en="This has run out", id="Stok sedang habis"),
    RejectPreset.CLOSED: LocalizedText(en="This service is closed now", id="Layanan sedang tutup"),
    RejectPreset.TIME_NOT_POSSIBLE: LocalizedText(
        en="We cannot do it at that time", id="Tidak bisa pada waktu tersebut"
    ),
    RejectPreset.DUPLICATE: LocalizedText(
        en="We already have this request", id="Permintaan ini sudah kami terima"
    ),
    RejectPreset.GUEST_WITHDREW: LocalizedText(en="No longer needed", id="Tidak diperlukan lagi"),
}
