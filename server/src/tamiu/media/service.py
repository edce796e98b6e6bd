import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import partial
from typing import IO
from uuid import UUID, uuid4

from fastapi.responses import FileResponse
from sqlalchemy import ColumnElement, delete, exists, select

from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.database import Base
from tamiu.core.errors import InvalidFieldsError, NotFoundError
from tamiu.core.i18n import LocalizedText
from tamiu.media.images import encode_photo_sizes
from tamiu.media.models import Photo
from tamiu.media.schemas import PhotoSize

# Long enough for an outbox that uploaded a photo and then stayed offline.
UNUSED_PHOTO_RETENTION = timedelta(days=7)

# One thread bounds memory: a decoded picture can take 200 MB.
image_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image")


def get_storage_key(photo_id: UUID, size: PhotoSize) -> str:
    return f"photos/{photo_id.hex[:2]}/{photo_id}-{size}.jpg"


async def store_photo(context: Context, uploader_id: UUID, source: IO[bytes]) -> UUID:
    loop = asyncio.get_running_loop()
    encoded = await loop.run_in_executor(image_executor, encode_photo_sizes, source)
    photo = Photo(id=uuid4(), uploader_id=uploader_id)
    context.db.add(photo)
    # The row comes first, so that a refused insert leaves no files.
    await context.db.flush()
    for size, content in encoded.items():
        await context.adapters.media_storage.save(get_storage_key(photo.id, size), content)
    return photo.id


async def is_uploaded_by(context: Context, photo_id: UUID, user_id: UUID) -> bool:
    statement = select(exists().where(Photo.id == photo_id, Photo.uploader_id == user_id))
    return bool(await context.db.scalar(statement))


async def require_own_photo(
    context: Context, user_id: UUID, photo_id: UUID | None, *, current_id: UUID | None = None
) -> None:
    """Check a `photoId` input. An edit may keep `current_id`, whoever uploaded it."""
    if photo_id is None or photo_id == current_id:
        return
    if not await is_uploaded_by(context, photo_id, user_id):
        message = LocalizedText(
            en="This photo is no longer available. Add it again.",
            id="Foto ini tidak tersedia lagi. Tambahkan kembali.",
        )
        raise InvalidFieldsError({"photoId": message})


def serve_photo(context: Context, photo_id: UUID | None, size: PhotoSize) -> FileResponse:
    """The domain that owns the photo checks access first."""
    if photo_id is None:
        raise NotFoundError
    return FileResponse(
        context.adapters.media_storage.get_path(get_storage_key(photo_id, size)),
        media_type="image/jpeg",
        headers={"Cache-Control": "private, max-age=31536000, immutable"},
    )


async def delete_abandoned_photos(context: Context) -> None:
    await delete_unreferenced_photos(context, Photo.created_at < get_now() - UNUSED_PHOTO_RETENTION)


async def delete_unreferenced_photos(context: Context, condition: ColumnElement[bool]) -> None:
    """Delete the photos that match `condition` and that no foreign key refers to."""
    referring_columns = [
        foreign_key.parent
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is Photo.__table__
    ]
    photo_ids = await context.db.scalars(
        delete(Photo)
        .where(condition, *(~exists().where(column == Photo.id) for column in referring_columns))
        .returning(Photo.id)
    )
    for photo_id in photo_ids:
        for size in PhotoSize:
            key = get_storage_key(photo_id, size)
            context.run_after_commit(partial(context.adapters.media_storage.delete, key))
