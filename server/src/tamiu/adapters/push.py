from typing import Protocol
from uuid import UUID

from tamiu.adapters.realtime import Realtime
from tamiu.core.rooms import get_user_room
from tamiu.core.schemas import ApiModel


class PushMessage(ApiModel):
    title: str
    body: str
    data: dict[str, str]


class PushSender(Protocol):
    async def send(self, user_id: UUID, title: str, body: str, data: dict[str, str]) -> None: ...


class SocketPushSender:
    """Delivers to the user's connected devices, which answer with `notification:ack`."""

    def __init__(self, realtime: Realtime) -> None:
        self._realtime = realtime

    async def send(self, user_id: UUID, title: str, body: str, data: dict[str, str]) -> None:
        message = PushMessage(title=title, body=body, data=data)
        await self._realtime.emit("notification:push", message, [get_user_room(user_id)])
