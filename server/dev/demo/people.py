"""The demo properties and the people who work at them."""

import json
from dataclasses import dataclass
from pathlib import Path

from tamiu.accounts.models import User
from tamiu.accounts.passwords import hash_password
from tamiu.context import Context
from tamiu.core.i18n import LocalizedText
from tamiu.properties.models import Property, PropertyType, StaffMembership, StaffRole

LOGINS: list[dict[str, str]] = json.loads(
    (Path(__file__).parent.parent / "accounts.json").read_text(encoding="utf-8")
)
LOGIN_BY_ROLE = {login["role"]: login for login in LOGINS}

HOUSE_NOTES = LocalizedText(
    en="Breakfast is served from 07:00 to 10:30. The pool closes at 21:00. "
    "Please drink only the filtered water in your room.",
    id="Sarapan tersedia pukul 07:00 sampai 10:30. Kolam renang tutup pukul 21:00. "
    "Mohon minum hanya air saring di kamar Anda.",
)

# Name, type, area, latitude, longitude, street address.
PROPERTIES = [
    ("Villa Kemuning", PropertyType.VILLA, "Ubud", -8.5069, 115.2625, "Jalan Kemuning Sari 8"),
    ("Pantai Biru Hotel", PropertyType.HOTEL, "Canggu", -8.6558, 115.1320, "Jalan Pantai Biru 21"),
    ("Karang Cliff Villas", PropertyType.VILLA, "Uluwatu", -8.8150, 115.0950, "Jalan Karang 3"),
]


@dataclass(frozen=True)
class DemoPeople:
    """The first property is the one that the test logins open."""

    properties: list[Property]
    guest: User
    staff: User
    colleagues: list[User]
    manager: User
    agent: User


async def create_demo_user(
    context: Context, name: str, login: dict[str, str] | None = None
) -> User:
    """Without `login` the user has no password, and only appears in other people's screens."""
    email = login["email"] if login else f"{name.lower().replace(' ', '.')}@example.com"
    password_hash = await hash_password(login["password"]) if login else None
    user = User(auth_id=email, email=email, name=name, password_hash=password_hash)
    context.db.add(user)
    await context.db.flush()
    return user


async def seed_people(context: Context) -> DemoPeople:
    people = DemoPeople(
        properties=[
            Property(
                name=name,
                type=property_type,
                area=area,
                lat=lat,
                lng=lng,
                address=f"{street}, {area}, Bali",
                phone=f"+62361555010{index}",
                wifi_name=name.replace(" ", ""),
                wifi_password="selamatdatang",
                house_notes=HOUSE_NOTES,
            )
            for index, (name, property_type, area, lat, lng, street) in enumerate(PROPERTIES)
        ],
        guest=await create_demo_user(context, "Emma Larsen", LOGIN_BY_ROLE["guest"]),
        staff=await create_demo_user(context, "Wayan", LOGIN_BY_ROLE["staff"]),
        colleagues=[await create_demo_user(context, name) for name in ("Kadek", "Putu")],
        manager=await create_demo_user(context, "Ayu Pratiwi", LOGIN_BY_ROLE["manager"]),
        agent=await create_demo_user(context, "Nyoman Arta", LOGIN_BY_ROLE["agent"]),
    )
    people.agent.is_agent = True
    for demo_property in people.properties:
        context.db.add(demo_property)
        await context.db.flush()
        for user in (people.staff, *people.colleagues, people.manager):
            role = StaffRole.MANAGER if user is people.manager else StaffRole.STAFF
            context.db.add(
                StaffMembership(user_id=user.id, property_id=demo_property.id, role=role)
            )
    await context.db.flush()
    return people
