import enum
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from pydantic_core import from_json
from sqlalchemy import DateTime, Dialect, Enum, MetaData, Text, TypeDecorator, make_url
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from tamiu.core.clock import get_now
from tamiu.core.i18n import LocalizedText
from tamiu.core.settings import DatabaseSettings

POOL_TIMEOUT_SECONDS = 10


class LocalizedTextType(TypeDecorator[LocalizedText]):
    impl = JSONB(none_as_null=True)
    cache_ok = True

    def process_bind_param(self, value: LocalizedText | None, dialect: Dialect) -> Any:
        # `model_dump()` of an input schema hands the text over as a plain dict.
        return None if value is None else dict(value)

    def process_result_value(self, value: Any, dialect: Dialect) -> LocalizedText | None:
        return None if value is None else LocalizedText.model_validate(value)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        LocalizedText: LocalizedTextType,
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class Entity(Base):
    """A table with a random id and a creation time."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    created_at: Mapped[datetime] = mapped_column(default=get_now, sort_order=1)


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        make_url(settings.database_url).set(drivername="postgresql+asyncpg"),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        json_deserializer=from_json,
        # Bound values are personal data, and exceptions reach the log.
        hide_parameters=True,
    )
