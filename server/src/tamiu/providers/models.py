from datetime import date
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from tamiu.core.database import Entity
from tamiu.core.i18n import LocalizedText
from tamiu.core.messages import EMPTY_TEXT


class ProviderKind(StrEnum):
    TRANSPORT = "transport"
    TICKETS = "tickets"
    GUIDE = "guide"
    MEDICAL = "medical"
    ADMIN = "admin"


class Provider(Entity):
    __tablename__ = "providers"

    kind: Mapped[ProviderKind] = mapped_column(index=True)
    name: Mapped[str]
    phone: Mapped[str]
    address: Mapped[str] = mapped_column(default="")
    description: Mapped[LocalizedText] = mapped_column(default=EMPTY_TEXT)
    certified: Mapped[bool] = mapped_column(default=False)
    verified_at: Mapped[date | None]
    # A removed provider keeps its row, for past bookings and so that no import restores it.
    active: Mapped[bool] = mapped_column(default=True)
    import_key: Mapped[str | None] = mapped_column(unique=True)

    @property
    def has_verified_certificate(self) -> bool:
        """Guests are told "certified" only when this holds."""
        return self.certified and self.verified_at is not None
