from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Path, Query
from fastapi.responses import FileResponse
from pydantic import BaseModel

from tamiu.access.dependencies import Agent, PropertyId, PropertyStaff, SignedIn
from tamiu.access.sockets import SocketEvent
from tamiu.chat import erasure_counters, messages, saved_replies, sending, threads, workflow
from tamiu.chat.schemas import (
    ChatErasedEvent,
    ChatErasuresReply,
    ChatThreadReply,
    ClaimThreadInput,
    InboxCountsReply,
    InboxQuery,
    MessageInput,
    MessageQuery,
    MessageReply,
    MessagesReadEvent,
    ReadMessagesInput,
    ResolveThreadInput,
    SavedReplyInput,
    SavedReplyReply,
    SavedReplyScope,
    ThreadQuery,
    ThreadReference,
    TypingEvent,
)
from tamiu.context import RequestContext
from tamiu.core.pagination import Page, build_single_page
from tamiu.media.schemas import PhotoSize
from tamiu.media.service import serve_photo

router = APIRouter(tags=["chat"])
socket_events: list[SocketEvent[Any]] = [
    SocketEvent("message:send", MessageInput, sending.send_message),
    SocketEvent("message:read", ReadMessagesInput, messages.mark_messages_read),
    SocketEvent("typing", ThreadReference, messages.announce_typing),
]
socket_payloads: list[type[BaseModel]] = [ChatErasedEvent, MessagesReadEvent, TypingEvent]

ThreadId = Annotated[UUID, Path(alias="threadId")]


@router.get("/me/chat-threads")
async def list_own_threads(context: RequestContext, caller: SignedIn) -> Page[ChatThreadReply]:
    return build_single_page(await threads.list_own_threads(context, caller))


@router.get("/me/chat-erasures")
async def count_chat_erasures(context: RequestContext, caller: SignedIn) -> ChatErasuresReply:
    return await erasure_counters.count_erasures(context, caller)


@router.get("/properties/{propertyId}/chat-threads")
async def list_property_threads(
    context: RequestContext,
    caller: PropertyStaff,
    property_id: PropertyId,
    query: Annotated[ThreadQuery, Query()],
) -> Page[ChatThreadReply]:
    return await threads.list_property_threads(context, caller, property_id, query)


@router.get("/support-threads")
async def list_support_threads(
    context: RequestContext, caller: Agent, query: Annotated[InboxQuery, Query()]
) -> Page[ChatThreadReply]:
    return await threads.list_support_threads(context, caller, query)


@router.get("/support-threads/counts")
async def count_support_threads(context: RequestContext, caller: Agent) -> InboxCountsReply:
    return await threads.count_support_threads(context, caller)


@router.get("/chat-threads/{threadId}")
async def get_chat_thread(
    context: RequestContext, caller: SignedIn, thread_id: ThreadId
) -> ChatThreadReply:
    """`threadId` is a stay's id for its property chat, or a user's id for their support chat."""
    return await threads.get_thread(context, caller, thread_id)


@router.post("/chat-threads/{threadId}/claim")
async def claim_chat_thread(
    context: RequestContext, caller: Agent, thread_id: ThreadId, body: ClaimThreadInput
) -> ChatThreadReply:
    await workflow.claim_thread(context, caller, thread_id, body.expected_assignee_id)
    return await threads.get_thread(context, caller, thread_id)


@router.post("/chat-threads/{threadId}/resolve")
async def resolve_chat_thread(
    context: RequestContext, caller: SignedIn, thread_id: ThreadId, body: ResolveThreadInput
) -> ChatThreadReply:
    await workflow.resolve_thread(context, caller, thread_id, body.last_sequence)
    return await threads.get_thread(context, caller, thread_id)


@router.get("/chat-threads/{threadId}/messages")
async def list_messages(
    context: RequestContext,
    caller: SignedIn,
    thread_id: ThreadId,
    query: Annotated[MessageQuery, Query()],
) -> Page[MessageReply]:
    return await messages.list_messages(context, caller, thread_id, query)


@router.post("/messages", status_code=201)
async def send_message(
    context: RequestContext, caller: SignedIn, body: MessageInput
) -> MessageReply:
    """The same as the `message:send` socket event, for networks that block WebSockets."""
    return await sending.send_message(context, caller, body)


@router.get("/messages/{messageId}/photo", response_class=FileResponse)
async def get_message_photo(
    context: RequestContext,
    caller: SignedIn,
    message_id: Annotated[UUID, Path(alias="messageId")],
    size: PhotoSize = PhotoSize.FULL,
) -> FileResponse:
    return serve_photo(context, await messages.get_photo_id(context, caller, message_id), size)


@router.get("/saved-replies")
async def list_saved_replies(
    context: RequestContext, caller: SignedIn, query: Annotated[SavedReplyScope, Query()]
) -> Page[SavedReplyReply]:
    rows = await saved_replies.list_saved_replies(context, caller, query.property_id)
    return build_single_page([SavedReplyReply.model_validate(row) for row in rows])


@router.post("/saved-replies", status_code=201)
async def create_saved_reply(
    context: RequestContext, caller: SignedIn, body: SavedReplyInput
) -> SavedReplyReply:
    row = await saved_replies.create_saved_reply(context, caller, body)
    return SavedReplyReply.model_validate(row)


@router.delete("/saved-replies/{savedReplyId}", status_code=204)
async def delete_saved_reply(
    context: RequestContext,
    caller: SignedIn,
    saved_reply_id: Annotated[UUID, Path(alias="savedReplyId")],
) -> None:
    await saved_replies.delete_saved_reply(context, caller, saved_reply_id)
