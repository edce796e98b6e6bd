"""Real Socket.IO clients against the app on a loopback port."""

import asyncio
from collections import defaultdict

import pytest
import socketio
import uvicorn

from tamiu.http_server import get_uvicorn_options

TIMEOUT_SECONDS = 60


async def wait_until(is_ready):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not is_ready():  # noqa: ASYNC110
            await asyncio.sleep(0.01)


class SocketClient:
    def __init__(self):
        self.client = socketio.AsyncClient(reconnection=False)
        self.received = defaultdict(list)
        self.client.on("*", lambda name, payload: self.received[name].append(payload))

    async def connect(self, url, token):
        await self.client.connect(
            url, auth={"token": token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )

    async def call(self, name, payload):
        """Send an event and return its ack."""
        return await self.client.call(name, payload, timeout=TIMEOUT_SECONDS)

    async def wait_for_event(self, name):
        await wait_until(lambda: self.received[name])
        return self.received[name].pop(0)

    async def wait_for_disconnect(self):
        await wait_until(lambda: not self.client.connected)


@pytest.fixture(scope="session")
async def server_url(app, runtime):
    # Without the lifespan no job ticks; a test runs the job that it is about.
    config = uvicorn.Config(app, lifespan="off", **get_uvicorn_options(runtime.settings))
    server = uvicorn.Server(config)
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    yield f"http://{runtime.settings.host}:{runtime.settings.port}"
    server.should_exit = True
    await task


@pytest.fixture
async def connect_socket(server_url):
    sockets = []

    async def connect_socket(token):
        sockets.append(socket := SocketClient())
        await socket.connect(server_url, token)
        return socket

    yield connect_socket
    for socket in sockets:
        await socket.client.disconnect()
