"""The typed boundary around python-socketio."""

import re
from collections.abc import Awaitable, Callable, Sequence
from typing import Any, cast

import socketio
from pydantic import BaseModel
from starlette.types import ASGIApp

from tamiu.adapters.redis_manager import RedisManager
from tamiu.core.settings import Settings

MAX_SOCKET_MESSAGE_BYTES = 64 * 1024

HandshakeRefusedError: type[Exception] = socketio.exceptions.ConnectionRefusedError


class Realtime:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._server = socketio.AsyncServer(
            async_mode="asgi",
            # Polling would need sticky sessions.
            transports=["websocket"],
            client_manager=RedisManager(settings.redis_url) if settings.redis_url else None,
            cors_allowed_origins=self._is_origin_allowed,
            max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
        )

    def _is_origin_allowed(self, origin: str | None) -> bool:
        pattern = self._settings.browser_origin_pattern
        # React Native sends the API's own origin.
        return origin in (None, self._settings.public_url) or bool(
            origin and pattern and re.fullmatch(pattern, origin)
        )

    def wrap_app(self, http_app: ASGIApp) -> ASGIApp:
        return cast(ASGIApp, socketio.ASGIApp(self._server, other_asgi_app=http_app))

    def add_handler(self, event: str, handler: Callable[..., Awaitable[Any]]) -> None:
        self._server.on(event, handler)

    async def emit(self, event: str, payload: BaseModel, rooms: Sequence[str]) -> None:
        # python-socketio broadcasts to every client when it is given no room.
        if rooms:
            await self._server.emit(event, payload.model_dump(mode="json"), to=list(rooms))

    async def enter_rooms(self, socket_id: str, rooms: Sequence[str]) -> None:
        for room in rooms:
            await self._server.enter_room(socket_id, room)

    async def disconnect(self, socket_id: str) -> None:
        await self._server.disconnect(socket_id)
