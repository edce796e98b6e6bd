from datetime import time

from tamiu.catalog.schemas import MAX_ITEM_COUNT
from tamiu.core.errors import ConflictError
from tamiu.core.i18n import LocalizedText


class CatalogFullError(ConflictError):
    code = "catalog_full"
    message = LocalizedText(
        en=f"A catalogue holds at most {MAX_ITEM_COUNT} items. Delete one first.",
        id=f"Katalog memuat paling banyak {MAX_ITEM_COUNT} item. Hapus salah satu dahulu.",
    )


class CatalogNotEmptyError(ConflictError):
    code = "catalog_not_empty"
    message = LocalizedText(
        en="The starter catalogue can only be added to an empty catalogue.",
        id="Katalog awal hanya dapat ditambahkan ke katalog yang kosong.",
    )


class OutsideServiceHoursError(ConflictError):
    code = "outside_service_hours"

    def __init__(self, opens_at: time, closes_at: time) -> None:
        start, end = f"{opens_at:%H:%M}", f"{closes_at:%H:%M}"
        super().__init__(
            LocalizedText(
                en=f"This service runs from {start} to {end} WITA. Choose a time in these hours.",
                id=f"Layanan ini buka pukul {start} sampai {end} WITA. Pilih waktu pada jam itu.",
            )
        )
