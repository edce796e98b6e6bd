"""After account deletion, no table and no file holds any of the person's details."""

import pytest
from sqlalchemy import Text, cast, func, select, update

from tamiu.core.clock import get_now
from tamiu.core.database import Base
from tamiu.service_requests.jobs import send_due_request_alerts
from tamiu.service_requests.models import ServiceRequest
from tests.bookings.factories import build_transfer, create_booking, create_zone
from tests.chat.factories import LOCATION, send_message
from tests.service_requests.factories import move_request, place_order
from tests.support.factory import upload_photo

NAME = "Zofia Quixote"
EMAIL = "zofia.quixote@example.com"
PHONE = "+6281399887766"
WORDS = "private words"
FLIGHT_NUMBER = "ZQ 9137"
LATITUDE = -8.471293
DETAILS = ["zofia", "quixote", PHONE[3:], WORDS, FLIGHT_NUMBER.lower(), str(LATITUDE)]


@pytest.fixture
async def guest(factory):
    return await factory.create_user(NAME, auth_id=EMAIL, email=EMAIL, phone=PHONE)


@pytest.fixture
async def used_account(runtime, factory, guest, stay, staff, manager, agent, run_job):
    """The guest has used every feature that stores something about them."""
    request = await place_order(guest, stay, note=WORDS, photoId=await upload_photo(guest))
    async with runtime.begin() as context:
        now = get_now()
        await context.db.execute(update(ServiceRequest).values(overdue_at=now, alert_due_at=now))
    await run_job(send_due_request_alerts)
    await move_request(staff, request, "accepted", internalNote=f"{NAME} is in the garden")
    await move_request(staff, request, "completed")
    rating = {"requestId": request["id"], "stars": 1, "comment": WORDS}
    (await guest.client.post("/ratings", json=rating)).raise_for_status()

    await send_message(guest, stay.id, WORDS, photoId=await upload_photo(guest))
    await send_message(guest, guest.id, WORDS, urgent=True, location={**LOCATION, "lat": LATITUDE})

    await create_zone(factory)
    await create_booking(guest, stay, build_transfer(flightNumber=FLIGHT_NUMBER), note=WORDS)
    await guest.client.post("/auth/password-reset-codes", json={"email": EMAIL})


async def find_details(runtime):
    """Return the pairs of table name and detail that the database holds."""
    found = set()
    async with runtime.begin() as context:
        for table in Base.metadata.tables.values():
            rows = await context.db.scalars(select(func.lower(cast(table.table_valued(), Text))))
            content = "\n".join(rows)
            found |= {(table.name, detail) for detail in DETAILS if detail in content}
    return found


async def test_search_finds_every_detail_before_deletion(runtime, used_account):
    assert {detail for _, detail in await find_details(runtime)} == set(DETAILS)


async def test_no_table_holds_a_detail_after_deletion(runtime, guest, used_account):
    (await guest.client.delete("/me")).raise_for_status()

    assert await find_details(runtime) == set()


@pytest.fixture
def earlier_files(runtime):
    return set(runtime.settings.media_directory.rglob("*.jpg"))


async def test_no_photo_remains_after_deletion(runtime, guest, earlier_files, used_account):
    await guest.client.delete("/me")

    assert set(runtime.settings.media_directory.rglob("*.jpg")) == earlier_files
