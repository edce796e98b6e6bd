from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from tamiu.chat.models import ChatSide, LocationSource, ThreadKind
from tamiu.core.geography import Coordinates
from tamiu.core.i18n import Locale, LocalizedText
from tamiu.core.pagination import PageQuery, validate_cursor
from tamiu.core.schemas import ApiModel, InvalidValueError, LocalizedDescriptionInput, TextLimits
from tamiu.core.search import SearchText
from tamiu.media.schemas import PhotoReply
from tamiu.properties.models import PropertyType

MAX_BODY_LENGTH = 2000
MAX_SEQUENCE = 2**31 - 1

SequenceNumber = Annotated[int, Field(strict=True, ge=0, le=MAX_SEQUENCE)]
EMPTY_MESSAGE = LocalizedText(en="Write a message first.", id="Tulis pesan terlebih dahulu.")


class SharedLocation(Coordinates):
    source: LocationSource


class SavedReplyTextInput(LocalizedDescriptionInput):
    @model_validator(mode="after")
    def require_one_language(self) -> Self:
        if not self.en and not self.id:
            raise InvalidValueError(EMPTY_MESSAGE)
        return self


class MessageInput(ApiModel):
    client_id: UUID
    thread_id: UUID
    body: Annotated[str, TextLimits(MAX_BODY_LENGTH)] = ""
    translations: SavedReplyTextInput | None = Field(
        default=None, description="Both languages of a saved reply. Only the team may send them."
    )
    photo_id: UUID | None = None
    location: SharedLocation | None = None
    urgent: bool = Field(default=False, description="Flags the sender's own support thread.")

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not (self.body or self.photo_id or self.location):
            raise InvalidValueError(EMPTY_MESSAGE)
        return self


class MessageReply(ApiModel):
    id: UUID
    thread_id: UUID
    sequence: int
    client_id: UUID
    sender_id: UUID
    # Empty once the sender has deleted the account.
    sender_name: str
    side: ChatSide
    body: str
    translations: LocalizedText | None
    photo: PhotoReply | None
    location: SharedLocation | None
    sent_at: datetime
    read_at: datetime | None


class MessageQuery(ApiModel):
    """Selects the newest messages between two exclusive sequence numbers."""

    after_sequence: int = Field(default=0, ge=0, le=MAX_SEQUENCE)
    cursor: int = Field(default=MAX_SEQUENCE, ge=1, le=MAX_SEQUENCE)
    limit: int = Field(default=50, ge=1, le=200)


class ThreadReference(ApiModel):
    thread_id: UUID


class ReadMessagesInput(ThreadReference):
    sequence: SequenceNumber


class MessagesReadEvent(ThreadReference):
    sequence: int
    reader_id: UUID
    reader_side: ChatSide
    read_at: datetime


class TypingEvent(ThreadReference):
    user_id: UUID
    name: str


class ChatErasuresReply(ApiModel):
    """When `erasureCount` changes, a client must discard the messages that it has cached."""

    erasure_count: int


class ChatErasedEvent(ApiModel):
    """The payload of `chat:erased`, which asks clients to fetch the erasure count again."""


class ThreadStayReply(ApiModel):
    id: UUID
    room: str
    check_in: date
    check_out: date
    property_id: UUID
    property_name: str
    property_type: PropertyType
    property_area: str
    property_address: str
    property_phone: str | None


class ThreadAssigneeReply(ApiModel):
    id: UUID
    name: str


class ChatThreadReply(ApiModel):
    id: UUID
    kind: ThreadKind
    own_side: ChatSide
    guest_name: str
    # The next three describe the user of a support thread.
    guest_phone: str | None
    guest_locale: Locale | None
    workplace_name: str | None
    stay: ThreadStayReply | None
    urgent: bool
    has_shared_location: bool
    is_closed: bool
    is_writable: bool
    assignee: ThreadAssigneeReply | None
    waiting_since: datetime | None
    last_message: MessageReply | None
    unread_count: int


class ThreadSection(StrEnum):
    """The parts of a team's thread list, in order. The value is the prefix of their cursors."""

    URGENT = "urgent_"
    WAITING = "waiting_"
    ANSWERED = ""


def split_thread_cursor(cursor: str) -> tuple[ThreadSection, str]:
    section = next(section for section in ThreadSection if cursor.startswith(section))
    return section, cursor.removeprefix(section)


def validate_thread_cursor(cursor: str) -> str:
    validate_cursor(split_thread_cursor(cursor)[1])
    return cursor


class ThreadQuery(PageQuery):
    """`limit` applies to each section, so a page can hold three times as many threads."""

    cursor: Annotated[str, Field(max_length=80), AfterValidator(validate_thread_cursor)] | None = (
        None
    )
    search: SearchText = ""


class InboxView(StrEnum):
    OPEN = "open"
    MINE = "mine"
    CLOSED = "closed"


class InboxQuery(ThreadQuery):
    view: InboxView = InboxView.OPEN


class InboxCountsReply(ApiModel):
    open_count: int
    mine_count: int
    waiting_count: int


class ClaimThreadInput(ApiModel):
    expected_assignee_id: UUID | None = Field(
        default=None, description="The agent to take the thread over from."
    )


class ResolveThreadInput(ApiModel):
    last_sequence: SequenceNumber = Field(description="The newest message that the caller saw.")


class SavedReplyScope(ApiModel):
    property_id: UUID | None = Field(default=None, description="Null for the agents' replies.")


class SavedReplyInput(SavedReplyScope):
    text: SavedReplyTextInput


class SavedReplyReply(ApiModel):
    id: UUID
    text: LocalizedText
