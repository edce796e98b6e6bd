"""Authenticates sockets, and runs each client event in its own unit of work."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from functools import partial
from typing import Any, Generic, TypeVar

from pydantic import BaseModel, ValidationError
from sqlalchemy import delete

from tamiu.access.caller import Caller, load_caller
from tamiu.access.models import SocketConnection
from tamiu.access.tokens import TokenClaims, decode_token
from tamiu.adapters.realtime import HandshakeRefusedError
from tamiu.context import Context, Runtime
from tamiu.core.error_handlers import convert_exception, convert_validation_errors
from tamiu.core.errors import UnauthorizedError
from tamiu.core.i18n import Locale
from tamiu.core.rooms import AGENTS_ROOM, get_property_room, get_stay_room, get_user_room

PayloadT = TypeVar("PayloadT", bound=BaseModel)


@dataclass(frozen=True)
class SocketEvent(Generic[PayloadT]):
    """An event that clients send. Its ack is `{data}` or `{status, error}`."""

    name: str
    payload_type: type[PayloadT]
    handler: Callable[[Context, Caller, PayloadT], Awaitable[BaseModel | None]]

    def parse_payload(self, payload: object) -> PayloadT:
        try:
            return self.payload_type.model_validate(payload)
        except ValidationError as error:
            raise convert_validation_errors(error.errors()) from error


def list_rooms(caller: Caller) -> list[str]:
    return [
        get_user_room(caller.user_id),
        *map(get_property_room, caller.staff_roles),
        *map(get_stay_room, caller.stay_ids),
        *([AGENTS_ROOM] if caller.is_agent else []),
    ]


class SocketGateway:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._claims_by_socket_id: dict[str, TokenClaims] = {}

    def add_handlers(self, events: Sequence[SocketEvent[Any]]) -> None:
        realtime = self._runtime.adapters.realtime
        realtime.add_handler("connect", self._handle_connect)
        realtime.add_handler("disconnect", self._handle_disconnect)
        for event in events:
            realtime.add_handler(event.name, partial(self._handle_event, event))

    async def _handle_connect(self, socket_id: str, _environ: object, auth: object = None) -> None:
        try:
            token = auth.get("token") if isinstance(auth, dict) else None
            await self._admit_socket(socket_id, decode_token(self._runtime.settings, str(token)))
        except Exception as exception:
            raise HandshakeRefusedError(convert_exception(exception).code) from exception

    async def _admit_socket(self, socket_id: str, claims: TokenClaims) -> None:
        async with self._runtime.begin() as context:
            context.db.add(
                SocketConnection(
                    socket_id=socket_id, user_id=claims.user_id, session_id=claims.session_id
                )
            )
            # Registered before access is read, so that a concurrent revocation finds the socket.
            await context.commit()
            caller = await load_caller(context, claims, will_write=False)
        await self._runtime.adapters.realtime.enter_rooms(socket_id, list_rooms(caller))
        self._claims_by_socket_id[socket_id] = claims

    async def _handle_disconnect(self, socket_id: str, _reason: object) -> None:
        self._claims_by_socket_id.pop(socket_id, None)
        async with self._runtime.begin() as context:
            await context.db.execute(
                delete(SocketConnection).where(SocketConnection.socket_id == socket_id)
            )

    async def _handle_event(
        self, event: SocketEvent[Any], socket_id: str, payload: object = None, *_extra: object
    ) -> dict[str, Any]:
        locale = Locale.EN
        try:
            if socket_id not in self._claims_by_socket_id:
                raise UnauthorizedError
            async with self._runtime.begin() as context:
                claims = self._claims_by_socket_id[socket_id]
                caller = await load_caller(context, claims, will_write=True)
                locale = caller.locale
                reply = await event.handler(context, caller, event.parse_payload(payload))
        except Exception as exception:
            # A handler that raises would send no ack.
            error = convert_exception(exception)
            return {"status": error.status, "error": error.build_reply(locale).model_dump()}
        return {"data": reply.model_dump(mode="json") if reply else None}
