"""Clients that behave as the app does: they retry by client id, reconnect and refetch."""

import asyncio
from contextlib import asynccontextmanager, suppress
from uuid import uuid4

import httpx
from socketio.exceptions import SocketIOError

from tests.support.sockets import SocketClient, wait_until

TIMEOUT_SECONDS = 90
RETRY_DELAY_SECONDS = 0.1


async def poll_until(check):
    """Return the first truthy result of the coroutine function `check`."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not (result := await check()):  # noqa: ASYNC110
            await asyncio.sleep(RETRY_DELAY_SECONDS)
    return result


async def post_until_acknowledged(client, path, body):
    async def attempt_post():
        with suppress(httpx.TransportError):
            response = await client.post(path, json=body)
            if response.status_code != 503:
                return response.raise_for_status().json()
        return None

    return await poll_until(attempt_post)


async def list_queue(site):
    path = f"/properties/{site.property_id}/service-requests"
    response = await site.staff[0].client.get(path, params={"limit": 200})
    return response.raise_for_status().json()["items"]


class WriteStream:
    """Sends orders and chat messages one after another, as the outbox does."""

    WRITE_COUNT = 25

    def __init__(self, site):
        self.site = site
        self.request_ids = []
        self.message_ids = []

    async def send_all(self):
        await asyncio.gather(self._send_orders(), self._send_messages())

    async def _send_orders(self):
        for _ in range(self.WRITE_COUNT):
            await self._post("/service-requests", self.site.build_order(), self.request_ids)

    async def _send_messages(self):
        for _ in range(self.WRITE_COUNT):
            message = {"clientId": str(uuid4()), "threadId": str(self.site.stay_id), "body": "Hi"}
            await self._post("/messages", message, self.message_ids)

    async def _post(self, path, body, acknowledged_ids):
        reply = await post_until_acknowledged(self.site.guest.client, path, body)
        acknowledged_ids.append(reply["id"])


class LiveQueue:
    """A staff member's queue, built from socket events and a refetch after each connect."""

    def __init__(self, url, site):
        self.url = url
        self.site = site
        self.request_ids = set()
        self.connect_count = 0
        self._is_following = True

    async def _stay_connected(self):
        while self._is_following:
            socket = SocketClient()
            socket.client.on("request:created", lambda request: self.request_ids.add(request["id"]))
            try:
                await socket.connect(self.url, self.site.staff[0].token)
                self.request_ids.update([request["id"] for request in await list_queue(self.site)])
                self.connect_count += 1
                while self._is_following and socket.client.connected:  # noqa: ASYNC110
                    await asyncio.sleep(RETRY_DELAY_SECONDS)
            except (SocketIOError, httpx.HTTPError):
                await asyncio.sleep(RETRY_DELAY_SECONDS)
            finally:
                await socket.client.disconnect()

    @asynccontextmanager
    async def follow(self):
        task = asyncio.create_task(self._stay_connected())
        try:
            await wait_until(lambda: self.connect_count)
            yield self
        finally:
            self._is_following = False
            await task


@asynccontextmanager
async def open_socket(deployment, actor):
    socket = SocketClient()
    await socket.connect(deployment.server.url, actor.token)
    try:
        yield socket
    finally:
        await socket.client.disconnect()
