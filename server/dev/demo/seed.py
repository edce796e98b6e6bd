from collections.abc import Awaitable, Callable

from dev.demo.bookings import seed_bookings
from dev.demo.chat import seed_property_chats, seed_support_chats
from dev.demo.compliance import seed_compliance
from dev.demo.history import seed_history
from dev.demo.people import LOGIN_BY_ROLE, DemoPeople, seed_people
from dev.demo.providers import seed_providers
from dev.demo.service_requests import seed_service_requests
from dev.demo.stays import seed_catalogs, seed_stays
from tamiu.accounts.service import find_user
from tamiu.context import Context
from tamiu.use_cases.reference_data import import_reference_data

# Run in order, once per database.
SEED_STEPS: list[Callable[[Context, DemoPeople], Awaitable[None]]] = [
    seed_catalogs,
    seed_stays,
    seed_service_requests,
    seed_history,
    seed_providers,
    seed_property_chats,
    seed_support_chats,
    seed_bookings,
    seed_compliance,
]


async def seed_demo_data(context: Context) -> None:
    await import_reference_data(context.db)
    if await find_user(context, LOGIN_BY_ROLE["agent"]["email"]) is None:
        people = await seed_people(context)
        for run_step in SEED_STEPS:
            await run_step(context, people)
