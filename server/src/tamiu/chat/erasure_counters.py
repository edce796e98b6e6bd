"""Tells phones, also those that were offline, that their cached messages are out of date."""

from collections.abc import Iterable

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from tamiu.access.caller import Caller
from tamiu.access.sockets import list_rooms
from tamiu.chat.membership import list_thread_rooms
from tamiu.chat.models import ChatThread, ErasureCounter
from tamiu.chat.schemas import ChatErasedEvent, ChatErasuresReply
from tamiu.context import Context


async def record_erasure(context: Context, threads: Iterable[ChatThread]) -> None:
    # Sorted, so that concurrent deletions lock the counters in the same order.
    rooms = sorted({room for thread in threads for room in list_thread_rooms(thread)})
    if not rooms:
        return
    await context.db.execute(
        insert(ErasureCounter).on_conflict_do_update(
            index_elements=[ErasureCounter.room],
            set_={"erasure_count": ErasureCounter.erasure_count + 1},
        ),
        [{"room": room, "erasure_count": 1} for room in rooms],
    )
    context.emit("chat:erased", ChatErasedEvent(), *rooms)


async def count_erasures(context: Context, caller: Caller) -> ChatErasuresReply:
    erasure_count = await context.db.scalar(
        select(func.sum(ErasureCounter.erasure_count)).where(
            ErasureCounter.room.in_(list_rooms(caller))
        )
    )
    return ChatErasuresReply(erasure_count=erasure_count or 0)
