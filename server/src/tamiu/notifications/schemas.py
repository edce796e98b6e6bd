from datetime import datetime
from typing import Annotated
from uuid import UUID

from tamiu.core.i18n import LocalizedText
from tamiu.core.schemas import ApiModel, Instant, TextLimits
from tamiu.notifications.models import DevicePlatform


class NotificationReply(ApiModel):
    id: UUID
    kind: str
    title: LocalizedText
    body: LocalizedText
    data: dict[str, str]
    created_at: datetime
    read_at: datetime | None


class UnreadCountReply(ApiModel):
    unread_count: int


class ReadNotificationsInput(ApiModel):
    created_until: Instant


class NotificationAckInput(ApiModel):
    id: UUID


class DeviceTokenInput(ApiModel):
    token: Annotated[str, TextLimits(200, min_length=1)]
    platform: DevicePlatform
