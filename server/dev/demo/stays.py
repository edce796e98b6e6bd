"""Stays and catalogues of the demo properties."""

from datetime import time, timedelta

from sqlalchemy import select

from dev.demo.people import LOGIN_BY_ROLE, DemoPeople, create_demo_user
from tamiu.accounts.models import User
from tamiu.catalog.models import ItemArtwork, ServiceCategory, ServiceHours
from tamiu.catalog.service import add_starter_catalog
from tamiu.context import Context
from tamiu.core.clock import get_wita_date
from tamiu.properties.models import Property
from tamiu.stays.management import create_stay
from tamiu.stays.models import Stay, StayMember, StayStatus
from tamiu.stays.schemas import StayInput

# Property index, room, room name, guest, check-in and check-out in days from today, has joined.
OTHER_STAYS = [
    (0, "7", "Lotus Suite", "Hiro Tanaka", -3, 2, True),
    (0, "3", "Garden Room", "Sofia Marin", -2, 1, True),
    (0, "5", "Rice Field Villa", "Daniel Okafor", -4, 6, True),
    (0, "9", "Jasmine Suite", "Priya Raman", 0, 3, True),
    (0, "2", "Garden Room", "Lukas Weber", -5, 0, False),
    (0, "14", "River Villa", "Chloé Martin", 0, 7, False),
    (0, "3", "Garden Room", "Budi Santoso", 1, 4, False),
    (0, "8", "Lotus Suite", "Olivia Bennett", 3, 9, False),
    (0, "12", "Frangipani Suite", "Min-jun Park", -7, -2, False),
    (0, "9", "Jasmine Suite", "Isabel Costa", -9, -3, False),
    (1, "204", "Ocean View", "Noah Fischer", -1, 4, True),
    (1, "118", "Pool Access", "Dewi Lestari", -2, 2, False),
    (2, "A2", "Cliff Villa", "Amelia Hart", -2, 5, True),
]


async def seed_catalogs(context: Context, people: DemoPeople) -> None:
    for demo_property in people.properties:
        for item in await add_starter_catalog(context, demo_property.id):
            item.available = item.artwork is not ItemArtwork.AYAM_BETUTU
        # The kitchen has no hours, so that food can be ordered whenever the demo is tried.
        context.db.add(
            ServiceHours(
                property_id=demo_property.id,
                category=ServiceCategory.ROOM_SERVICE,
                opens_at=time(6),
                closes_at=time(23),
            )
        )


async def seed_stays(context: Context, people: DemoPeople) -> None:
    await create_login_stay(context, people.properties[0], people.guest)
    for index, room, room_name, name, first_day, last_day, has_joined in OTHER_STAYS:
        body = build_stay_input(room, room_name, name, first_day, last_day)
        stay = await create_stay(context, people.properties[index].id, body)
        if has_joined:
            await add_first_guest(context, stay, await create_demo_user(context, name))


def build_stay_input(
    room: str, room_name: str, guest_name: str, first_day: int, last_day: int
) -> StayInput:
    today = get_wita_date()
    return StayInput(
        room=room,
        room_name=room_name,
        guest_name=guest_name,
        check_in=today + timedelta(days=first_day),
        check_out=today + timedelta(days=last_day),
        confirm_overlap=True,
    )


async def add_first_guest(context: Context, stay: Stay, guest: User) -> None:
    stay.guest_user_id = guest.id
    await context.db.flush()
    context.db.add(StayMember(stay_id=stay.id, user_id=guest.id))


async def create_login_stay(context: Context, villa: Property, guest: User) -> Stay:
    body = build_stay_input("12", "Frangipani Suite", guest.name, -1, 4)
    stay = await create_stay(context, villa.id, body)
    await add_first_guest(context, stay, guest)
    return stay


async def find_login_stay(context: Context) -> Stay | None:
    """Find the latest stay of the guest login, unless that account was deleted."""
    return await context.db.scalar(
        select(Stay)
        .join(User, User.id == Stay.guest_user_id)
        .where(User.auth_id == LOGIN_BY_ROLE["guest"]["email"])
        .order_by(Stay.created_at.desc())
        .limit(1)
    )


async def get_demo_stay(context: Context, people: DemoPeople) -> Stay:
    result = await context.db.scalars(select(Stay).where(Stay.guest_user_id == people.guest.id))
    return result.one()


async def renew_login_stay(context: Context) -> Stay | None:
    """Return the guest login's stay, replacing it with a new one if it has ended."""
    stay = await find_login_stay(context)
    if stay is None or stay.current_status is not StayStatus.ENDED:
        return stay
    villa = await context.db.get_one(Property, stay.property_id)
    guest = await context.db.get_one(User, stay.guest_user_id)
    return await create_login_stay(context, villa, guest)
