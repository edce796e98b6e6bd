from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tamiu.core.database import Entity


class Photo(Entity):
    __tablename__ = "photos"

    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)


# A photo is kept for as long as a column of this type refers to it.
PhotoReference = Annotated[UUID | None, mapped_column(ForeignKey(Photo.id), index=True)]
