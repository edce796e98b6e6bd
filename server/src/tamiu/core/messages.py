"""Bilingual text that more than one domain uses."""

from tamiu.core.i18n import LocalizedText

EMPTY_TEXT = LocalizedText(en="", id="")
TIME_IN_PAST = LocalizedText(
    en="This time has already passed in Bali. Choose a later one.",
    id="Waktu ini sudah lewat di Bali. Pilih waktu yang lebih lambat.",
)
END_BEFORE_START = LocalizedText(
    en="The end must be after the start.", id="Waktu selesai harus setelah waktu mulai."
)
