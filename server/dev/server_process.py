"""Runs the production entry point as a child process, for benchmarks and fault tests."""

import asyncio
import os
import signal
import sys
from collections.abc import Mapping, Sequence
from contextlib import suppress
from pathlib import Path
from typing import Self

import httpx

from dev.settings import LOOPBACK_HOST, SERVER_DIRECTORY
from tamiu.core.settings import Settings

START_TIMEOUT_SECONDS = 120
TAMIU_COMMAND = str(Path(sys.executable).with_name("tamiu"))


def build_environment(settings: Settings) -> dict[str, str]:
    values = {
        **settings.model_dump(exclude_none=True),
        "secret_key": settings.secret_key.get_secret_value(),
    }
    return {name.upper(): str(value) for name, value in values.items()}


class ServerProcess:
    """An async context manager for a child process that answers `GET /health` on `port`."""

    def __init__(
        self, command: Sequence[str], port: int, environment: Mapping[str, str], log_path: Path
    ) -> None:
        self.url = f"http://{LOOPBACK_HOST}:{port}"
        self.log_path = log_path
        self._command = command
        self._environment = {**os.environ, **environment}

    @classmethod
    def from_settings(cls, settings: Settings, log_path: Path) -> Self:
        return cls([TAMIU_COMMAND, "serve"], settings.port, build_environment(settings), log_path)

    async def start(self) -> None:
        with self.log_path.open("ab") as log:
            self.process = await asyncio.create_subprocess_exec(
                *self._command, env=self._environment, cwd=SERVER_DIRECTORY, stdout=log, stderr=log
            )
        async with asyncio.timeout(START_TIMEOUT_SECONDS), httpx.AsyncClient() as client:
            while self.process.returncode is None:
                with suppress(httpx.TransportError):
                    await client.get(f"{self.url}/health")
                    return
                await asyncio.sleep(0.1)
        raise RuntimeError(f"{self._command} exited:\n{self.log_path.read_text()}")

    async def stop(self, stop_signal: signal.Signals = signal.SIGTERM) -> None:
        if self.process.returncode is None:
            self.process.send_signal(stop_signal)
        await self.process.wait()

    async def __aenter__(self) -> Self:
        await self.start()
        return self

    async def __aexit__(self, *_exception: object) -> None:
        await self.stop()
