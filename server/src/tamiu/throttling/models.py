from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from tamiu.core.database import Base


class ThrottleCounter(Base):
    __tablename__ = "throttle_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
