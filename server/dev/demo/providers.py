"""Invented providers, with numbers that nobody answers."""

from datetime import timedelta

from dev.demo.people import DemoPeople
from tamiu.context import Context
from tamiu.core.clock import get_wita_date
from tamiu.core.i18n import LocalizedText
from tamiu.providers.models import Provider, ProviderKind

# Kind, name, address, description in English and in Indonesian.
PROVIDERS = [
    (
        ProviderKind.MEDICAL,
        "Taman Asih Clinic",
        "Jalan Taman Asih 4, Ubud",
        "Open 24 h · home visits",
        "Buka 24 jam · kunjungan rumah",
    ),
    (
        ProviderKind.MEDICAL,
        "Bukit Lestari Hospital",
        "Jalan Bukit Lestari 17, Gianyar",
        "Emergency room",
        "Unit gawat darurat",
    ),
    (ProviderKind.TRANSPORT, "Sari Trans", "Ubud", "Cars and scooters", "Mobil dan skuter"),
    (ProviderKind.TICKETS, "Tiket Dewata", "Denpasar", "Temple tickets", "Tiket pura"),
    (ProviderKind.GUIDE, "Made Wirata", "Ubud", "English, Japanese", "Inggris, Jepang"),
    (ProviderKind.ADMIN, "Visa Lancar", "Sanur", "Visa extensions", "Perpanjangan visa"),
]


async def seed_providers(context: Context, _people: DemoPeople) -> None:
    context.db.add_all(
        Provider(
            kind=kind,
            name=name,
            address=address,
            description=LocalizedText(en=english, id=indonesian),
            phone=f"+62361555020{index}",
            certified=kind is ProviderKind.GUIDE,
            verified_at=get_wita_date() - timedelta(days=10 + index),
        )
        for index, (kind, name, address, english, indonesian) in enumerate(PROVIDERS)
    )
    await context.db.flush()
