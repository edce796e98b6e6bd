from datetime import timedelta

from dev.demo.people import seed_people
from dev.demo.stays import renew_login_stay, seed_stays
from tamiu.stays.models import StayStatus


async def test_demo_stay_is_renewed_only_after_it_has_ended(runtime, clock):
    async with runtime.begin() as context:
        await seed_stays(context, await seed_people(context))
        first = await renew_login_stay(context)
        assert await renew_login_stay(context) is first

        clock.shift(timedelta(days=10))
        renewed = await renew_login_stay(context)

    assert (first.current_status, renewed.current_status) == (StayStatus.ENDED, StayStatus.ACTIVE)
