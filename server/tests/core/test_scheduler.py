import asyncio

from tamiu.scheduler import Job, run_scheduler


async def test_shutdown_waits_for_a_running_job(runtime):
    has_started, has_finished = asyncio.Event(), asyncio.Event()

    async def run_slow_job(_context):
        has_started.set()
        await asyncio.sleep(0.05)
        has_finished.set()

    async with run_scheduler(runtime, [Job(run_slow_job)]):
        await has_started.wait()

    assert has_finished.is_set()
