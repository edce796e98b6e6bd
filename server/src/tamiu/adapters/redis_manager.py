import asyncio
import logging
import time
from collections.abc import AsyncIterator

import socketio
from redis import RedisError
from redis.asyncio import Redis

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 2
RECONNECT_DELAY_SECONDS = 1
OUTAGE_RESYNC_SECONDS = 30


class RedisManager(socketio.AsyncRedisManager):  # type: ignore[misc]
    """python-socketio's Redis manager, except that a gap in the subscription is not silent.

    Redis does not replay what a process missed, be it an event or a revocation. So during an
    outage, and when it ends, the process disconnects its sockets. Each client then reconnects,
    is authorised again and refetches.
    """

    def __init__(self, url: str) -> None:
        timeouts = {"socket_connect_timeout": TIMEOUT_SECONDS, "socket_timeout": TIMEOUT_SECONDS}
        super().__init__(url, redis_options=timeouts)
        self._subscriber = Redis.from_url(
            url, socket_connect_timeout=TIMEOUT_SECONDS, socket_timeout=None, socket_keepalive=True
        )

    async def _listen(self) -> AsyncIterator[bytes]:
        resynced_at: float | None = None
        while True:
            try:
                async with self._subscriber.pubsub() as subscription:
                    await subscription.subscribe(self.channel)
                    async for message in subscription.listen():
                        if message["type"] == "message":
                            yield message["data"]
                        elif resynced_at is not None:
                            resynced_at = None
                            await self._disconnect_local_sockets()
            except RedisError as error:
                if resynced_at is None or time.monotonic() - resynced_at > OUTAGE_RESYNC_SECONDS:
                    logger.error("The Redis subscription failed with %s", type(error).__name__)
                    resynced_at = time.monotonic()
                    await self._disconnect_local_sockets()
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _disconnect_local_sockets(self) -> None:
        for socket_id, _ in list(self.get_participants("/", None)):
            await self.server.disconnect(socket_id, ignore_queue=True)
