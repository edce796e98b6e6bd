from enum import StrEnum
from uuid import UUID

from pydantic import StrictBool

from tamiu.core.i18n import Locale
from tamiu.core.schemas import ApiModel, Name, Phone
from tamiu.properties.models import StaffRole


class UserRole(StrEnum):
    GUEST = "guest"
    STAFF = "staff"
    MANAGER = "manager"
    AGENT = "agent"


class MembershipReply(ApiModel):
    property_id: UUID
    property_name: str
    role: StaffRole


class ProfileReply(ApiModel):
    id: UUID
    name: str
    email: str | None
    phone: str | None
    locale: Locale
    push_enabled: bool
    role: UserRole
    memberships: list[MembershipReply]


class ProfileInput(ApiModel):
    """An absent field stays as it is. A null `phone` removes the contact number."""

    name: Name | None = None
    phone: Phone | None = None
    locale: Locale | None = None
    push_enabled: StrictBool | None = None
