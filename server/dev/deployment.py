"""A disposable production server on its own database, for benchmarks and fault tests."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

import httpx

from dev.databases import create_temporary_database
from dev.server_process import ServerProcess
from dev.settings import DevSettings, find_free_port
from tamiu.context import Runtime
from tamiu.core.routing import API_PREFIX
from tamiu.main import build_adapters

CLIENT_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class Deployment:
    server: ServerProcess
    # Reaches the server's database from this process.
    runtime: Runtime
    # One connection pool for all clients.
    transport: httpx.AsyncHTTPTransport
    exit_stack: AsyncExitStack

    def create_client(self, token: str | None = None) -> httpx.AsyncClient:
        return httpx.AsyncClient(
            base_url=f"{self.server.url}{API_PREFIX}",
            headers={"Authorization": f"Bearer {token}"} if token else {},
            timeout=CLIENT_TIMEOUT_SECONDS,
            transport=self.transport,
        )


@asynccontextmanager
async def start_deployment(**setting_overrides: Any) -> AsyncIterator[Deployment]:
    async with AsyncExitStack() as exit_stack:
        directory = Path(exit_stack.enter_context(TemporaryDirectory()))
        settings = DevSettings(
            database_url=await exit_stack.enter_async_context(create_temporary_database()),
            media_directory=directory / "media",
            port=find_free_port(),
            **{"browser_origin_pattern": None, **setting_overrides},
        )
        runtime = Runtime(settings, build_adapters(settings))
        exit_stack.push_async_callback(runtime.engine.dispose)
        server = ServerProcess.from_settings(settings, directory / "server.log")
        await exit_stack.enter_async_context(server)
        transport = await exit_stack.enter_async_context(httpx.AsyncHTTPTransport())
        yield Deployment(server, runtime, transport, exit_stack)
