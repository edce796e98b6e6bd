from collections import Counter
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, field_validator

from tamiu.catalog.models import ItemArtwork, ItemIcon, ServiceCategory
from tamiu.core.i18n import LocalizedText
from tamiu.core.pagination import PageQuery
from tamiu.core.schemas import ApiModel, Instant, InvalidValueError, TextLimits
from tamiu.media.schemas import PhotoReply
from tamiu.service_requests.models import RequestChannel, RequestStatus
from tamiu.service_requests.reject_reasons import RejectPreset
from tamiu.stays.schemas import Room

MAX_QUANTITY = 20
MAX_LINE_COUNT = 50
MAX_TOTAL_IDR = 1_000_000_000 * MAX_QUANTITY * MAX_LINE_COUNT


class RequestLineInput(ApiModel):
    item_id: UUID
    qty: Annotated[int, Field(strict=True, ge=1, le=MAX_QUANTITY)]


class OrderInput(ApiModel):
    client_id: UUID
    category: ServiceCategory
    items: list[RequestLineInput] = Field(default_factory=list, max_length=MAX_LINE_COUNT)
    note: Annotated[str, TextLimits(300)] = ""
    photo_id: UUID | None = None
    preferred_at: Instant | None = None
    # The total that the user saw. A higher total is refused.
    expected_total_idr: Annotated[int, Field(strict=True, ge=0, le=MAX_TOTAL_IDR)] | None = None

    @field_validator("items")
    @classmethod
    def merge_duplicate_lines(cls, lines: list[RequestLineInput]) -> list[RequestLineInput]:
        quantities: Counter[UUID] = Counter()
        for line in lines:
            quantities[line.item_id] += line.qty
        if any(qty > MAX_QUANTITY for qty in quantities.values()):
            raise InvalidValueError(
                LocalizedText(
                    en=f"Order at most {MAX_QUANTITY} of each item.",
                    id=f"Pesan paling banyak {MAX_QUANTITY} untuk setiap item.",
                )
            )
        return [RequestLineInput(item_id=item_id, qty=qty) for item_id, qty in quantities.items()]


class ServiceRequestInput(OrderInput):
    stay_id: UUID


class ManualRequestInput(OrderInput):
    """Needs `stayId`, or `room` for an empty room. The guests of the stay can read `note`."""

    channel: RequestChannel
    stay_id: UUID | None = None
    room: Room | None = None

    @field_validator("channel")
    @classmethod
    def reject_app_channel(cls, channel: RequestChannel) -> RequestChannel:
        # Analytics and account deletion read `app` as "written by the guest who created it".
        if channel is RequestChannel.APP:
            raise InvalidValueError(
                LocalizedText(
                    en="Choose how this request reached you.",
                    id="Pilih cara permintaan ini diterima.",
                )
            )
        return channel


class TransitionInput(ApiModel):
    status: RequestStatus
    # For `accepted`. The defaults are the preferred time or else 20 minutes, and the caller.
    promised_minutes: Literal[10, 20, 30] | None = None
    assignee_id: UUID | None = None
    # `rejected` needs one of these, or both.
    reject_preset: RejectPreset | None = None
    reject_reason: Annotated[str, TextLimits(300)] = ""
    internal_note: Annotated[str, TextLimits(1000)] = ""


class AssignmentInput(ApiModel):
    assignee_id: UUID | None


class RequestNoteInput(ApiModel):
    body: Annotated[str, TextLimits(1000, min_length=1)]


class QueueScope(StrEnum):
    OPEN = "open"
    FINISHED = "finished"


class QueueQuery(PageQuery):
    """`status` overrides `scope`. Open requests sort oldest first by default, others newest."""

    scope: QueueScope = QueueScope.OPEN
    status: RequestStatus | None = None
    category: ServiceCategory | None = None
    channel: RequestChannel | None = None
    assignee_id: UUID | None = None
    sort: Literal["oldest", "newest"] | None = None


class RequestLineReply(ApiModel):
    """A copy of the item as it was when ordered."""

    item_id: UUID
    qty: int
    price_idr: int
    name: LocalizedText
    photo: PhotoReply | None
    artwork: ItemArtwork | None
    icon: ItemIcon | None


class ServiceRequestReply(ApiModel):
    """The same for guests and staff, and the payload of `request:created` and `request:updated`."""

    id: UUID
    client_id: UUID
    version: int
    property_id: UUID
    stay_id: UUID | None
    room: str
    room_name: str
    guest_name: str
    category: ServiceCategory
    channel: RequestChannel
    items: list[RequestLineReply]
    total_idr: int
    note: str
    photo: PhotoReply | None
    preferred_at: datetime | None
    status: RequestStatus
    assigned_to: UUID | None
    assignee_name: str | None
    accepted_by_name: str | None
    reject_reason: LocalizedText | None
    created_at: datetime
    overdue_at: datetime
    promised_at: datetime | None
    accepted_at: datetime | None
    started_at: datetime | None
    completed_at: datetime | None
    closed_at: datetime | None
    is_overdue: bool
    is_past_promised_at: bool
    rating_stars: int | None
    # Set while the request is completed and has no rating.
    rateable_until: datetime | None


class RequestStatusEventReply(ApiModel):
    status: RequestStatus
    actor_name: str
    created_at: datetime


class RequestNoteReply(ApiModel):
    """Also the payload of `request:noted`, which only the property's room receives."""

    id: UUID
    request_id: UUID
    author_name: str
    body: str
    created_at: datetime


class RequestActivityReply(ApiModel):
    status_events: list[RequestStatusEventReply]
    notes: list[RequestNoteReply]


class RejectReasonReply(ApiModel):
    preset: RejectPreset
    text: LocalizedText


class StatementEntryReply(ApiModel):
    request_id: UUID
    category: ServiceCategory
    items: list[RequestLineReply]
    total_idr: int
    completed_at: datetime


class StatementReply(ApiModel):
    """The completed requests that cost something, oldest first, and what is still open."""

    entries: list[StatementEntryReply]
    total_idr: int
    open_request_count: int
    open_total_idr: int
