"""Two server processes that share one database and one private Redis."""

import asyncio
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass, replace

from dev.deployment import Deployment, start_deployment
from dev.server_process import ServerProcess
from dev.settings import LOOPBACK_HOST, find_free_port
from tests.support.factory import Factory


class RedisProcess:
    def __init__(self):
        self.port = find_free_port()
        self.url = f"redis://{LOOPBACK_HOST}:{self.port}"

    async def start(self):
        options = ["--bind", LOOPBACK_HOST, "--port", str(self.port), "--save", ""]
        self.process = await asyncio.create_subprocess_exec(
            "redis-server", *options, stdout=asyncio.subprocess.PIPE
        )
        await self.process.stdout.readuntil(b"Ready to accept connections")

    async def kill(self):
        with suppress(ProcessLookupError):
            self.process.kill()
        await self.process.wait()


@dataclass(frozen=True)
class Cluster:
    first: Deployment
    second: Deployment
    redis: RedisProcess
    # Its clients call the first process.
    factory: Factory


@asynccontextmanager
async def start_cluster():
    redis = RedisProcess()
    await redis.start()
    try:
        async with start_deployment(redis_url=redis.url, job_interval_seconds=0.2) as first:
            settings = first.runtime.settings.model_copy(update={"port": find_free_port()})
            async with ServerProcess.from_settings(settings, first.server.log_path) as server:
                factory = Factory(first.runtime, first.create_client)
                yield Cluster(first, replace(first, server=server), redis, factory)
    finally:
        await redis.kill()
