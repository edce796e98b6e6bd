from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from tamiu.access.dependencies import SignedIn
from tamiu.access.sockets import SocketEvent
from tamiu.context import RequestContext
from tamiu.core.pagination import Page, PageQuery
from tamiu.notifications import inbox
from tamiu.notifications.schemas import (
    DeviceTokenInput,
    NotificationAckInput,
    NotificationReply,
    ReadNotificationsInput,
    UnreadCountReply,
)

router = APIRouter(tags=["notifications"])
socket_events = [SocketEvent("notification:ack", NotificationAckInput, inbox.acknowledge_push)]

NotificationId = Annotated[UUID, Path(alias="notificationId")]


@router.get("/notifications")
async def list_notifications(
    context: RequestContext, caller: SignedIn, query: Annotated[PageQuery, Query()]
) -> Page[NotificationReply]:
    return await inbox.list_notifications(context, caller, query)


@router.get("/notifications/unread-count")
async def count_unread_notifications(context: RequestContext, caller: SignedIn) -> UnreadCountReply:
    return UnreadCountReply(unread_count=await inbox.count_unread(context, caller))


@router.post("/notifications/read", status_code=204)
async def mark_notifications_read(
    context: RequestContext, caller: SignedIn, body: ReadNotificationsInput
) -> None:
    await inbox.mark_all_read(context, caller, body.created_until)


@router.post("/notifications/{notificationId}/read", status_code=204)
async def mark_notification_read(
    context: RequestContext, caller: SignedIn, notification_id: NotificationId
) -> None:
    await inbox.mark_one_read(context, caller, notification_id)


@router.put("/me/device-token", status_code=204)
async def register_device(
    context: RequestContext, caller: SignedIn, body: DeviceTokenInput
) -> None:
    await inbox.register_device(context, caller, body)
