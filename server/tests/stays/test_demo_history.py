from sqlalchemy import select

from dev.demo.history import seed_history
from dev.demo.people import seed_people
from dev.demo.stays import seed_catalogs
from tamiu.service_requests.models import ServiceRequest
from tamiu.stays.models import Stay


async def test_each_demo_history_request_belongs_to_the_stay_of_its_guest(runtime):
    async with runtime.begin() as context:
        people = await seed_people(context)
        await seed_catalogs(context, people)

        await seed_history(context, people)

        name_matches = await context.db.scalars(
            select(ServiceRequest.guest_name == Stay.guest_name)
            .select_from(ServiceRequest)
            .outerjoin(Stay, Stay.id == ServiceRequest.stay_id)
        )
        assert set(name_matches) == {True}
