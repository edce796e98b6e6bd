from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tamiu.core.clock import WITA
from tamiu.core.database import Entity
from tamiu.core.i18n import LocalizedText
from tamiu.core.messages import EMPTY_TEXT
from tamiu.media.models import PhotoReference

DEFAULT_SLA_MINUTES = 30


class PropertyType(StrEnum):
    HOTEL = "hotel"
    VILLA = "villa"
    OTHER = "other"


class StaffRole(StrEnum):
    STAFF = "staff"
    MANAGER = "manager"


class Property(Entity):
    __tablename__ = "properties"

    name: Mapped[str]
    type: Mapped[PropertyType]
    lat: Mapped[float]
    lng: Mapped[float]
    area: Mapped[str]
    timezone: Mapped[str] = mapped_column(default=WITA.key)
    sla_minutes: Mapped[int] = mapped_column(default=DEFAULT_SLA_MINUTES)
    active: Mapped[bool] = mapped_column(default=True)
    # The latest of each. Months that lie wholly between the two get no report.
    deactivated_at: Mapped[datetime | None]
    reactivated_at: Mapped[datetime | None]
    photo_id: Mapped[PhotoReference]

    phone: Mapped[str | None]
    # In Indonesian, for a guest to show to a driver.
    address: Mapped[str] = mapped_column(default="")
    wifi_name: Mapped[str] = mapped_column(default="")
    wifi_password: Mapped[str] = mapped_column(default="")
    house_notes: Mapped[LocalizedText] = mapped_column(default=EMPTY_TEXT)


class StaffMembership(Entity):
    __tablename__ = "staff_memberships"
    __table_args__ = (UniqueConstraint("user_id", "property_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    property_id: Mapped[UUID] = mapped_column(ForeignKey(Property.id), index=True)
    role: Mapped[StaffRole]
    active: Mapped[bool] = mapped_column(default=True)
