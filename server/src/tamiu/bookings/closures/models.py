from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from tamiu.core.database import Entity
from tamiu.core.i18n import LocalizedText


class ServiceClosure(Entity):
    """A period, such as Nyepi, in which nobody can travel."""

    __tablename__ = "service_closures"

    # Set on imported rows, so that a second import skips them.
    import_key: Mapped[str | None] = mapped_column(unique=True)
    name: Mapped[LocalizedText]
    description: Mapped[LocalizedText]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    active: Mapped[bool] = mapped_column(default=True)
