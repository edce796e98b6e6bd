"""Hospitals whose numbers appear in two or more public lists. None was dialled."""

from sqlalchemy.ext.asyncio import AsyncSession

from tamiu.core.reference_data import insert_missing_rows
from tamiu.providers.models import Provider, ProviderKind

# Import key, name, address, phone.
HOSPITALS = [
    ("ngoerah", "Prof. Ngoerah Hospital (Sanglah)", "Jl. Diponegoro, Denpasar", "+62361227911"),
    ("bimc-kuta", "BIMC Hospital Kuta", "Jl. Bypass Ngurah Rai 100X, Kuta", "+62361761263"),
    ("bimc-nusa-dua", "BIMC Hospital Nusa Dua", "ITDC Blok D, Nusa Dua", "+623613000911"),
    ("siloam", "Siloam Hospital", "Jl. Sunset Road 818, Kuta", "+62361779900"),
    ("mandara", "Bali Mandara Hospital", "Jl. Bypass Ngurah Rai 548, Sanur", "+623614490566"),
]


async def import_hospitals(db: AsyncSession) -> None:
    """Insert the hospitals as unverified: guests see one only after an agent has called it."""
    rows = [
        {
            "import_key": import_key,
            "kind": ProviderKind.MEDICAL,
            "name": name,
            "address": address,
            "phone": phone,
        }
        for import_key, name, address, phone in HOSPITALS
    ]
    await insert_missing_rows(db, Provider, rows)
