"""The typed boundary around APScheduler, which only ticks: due work is rows in PostgreSQL."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from tamiu.context import Context, Runtime
from tamiu.core.clock import get_now

logger = logging.getLogger(__name__)

DRAIN_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Job:
    run: Callable[[Context], Awaitable[None]]
    # None means `Settings.job_interval_seconds`.
    interval: timedelta | None = None


async def run_job(runtime: Runtime, job: Job) -> None:
    try:
        async with runtime.begin() as context:
            await job.run(context)
    except Exception:
        logger.exception("Job %s failed and runs again at its next tick", job.run.__name__)


@asynccontextmanager
async def run_scheduler(runtime: Runtime, jobs: Sequence[Job]) -> AsyncIterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC)
    default_interval = timedelta(seconds=runtime.settings.job_interval_seconds)
    running_tasks: set[asyncio.Task[None]] = set()

    async def run_tracked_job(job: Job) -> None:
        task = asyncio.create_task(run_job(runtime, job))
        running_tasks.add(task)
        task.add_done_callback(running_tasks.discard)
        await task

    for job in jobs:
        scheduler.add_job(
            run_tracked_job,
            "interval",
            args=(job,),
            name=job.run.__name__,
            seconds=(job.interval or default_interval).total_seconds(),
            next_run_time=get_now(),
            # Without this, a tick that is over a second late is dropped.
            misfire_grace_time=None,
        )
    scheduler.start()
    try:
        yield
    finally:
        # APScheduler cancels running jobs, and an e-mail cut off after sending would go twice.
        scheduler.pause()
        if running_tasks:
            await asyncio.wait(running_tasks, timeout=DRAIN_TIMEOUT_SECONDS)
        scheduler.shutdown(wait=False)
