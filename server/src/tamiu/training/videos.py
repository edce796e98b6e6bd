from datetime import timedelta
from functools import partial
from typing import IO
from uuid import UUID, uuid4

from fastapi.responses import FileResponse
from sqlalchemy import delete, exists

from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.errors import InvalidFieldsError, NotFoundError
from tamiu.core.i18n import LocalizedText
from tamiu.training.models import TrainingModule, TrainingVideo

MAX_VIDEO_BYTES = 200 * 1024 * 1024
UNUSED_VIDEO_RETENTION = timedelta(days=7)

NOT_A_VIDEO = LocalizedText(
    en="This file is not an MP4 or MOV video.", id="Berkas ini bukan video MP4 atau MOV."
)


def get_storage_key(video_id: UUID) -> str:
    return f"videos/{video_id}.mp4"


async def store_video(context: Context, source: IO[bytes]) -> UUID:
    # MP4 and MOV files both start with a file type box.
    if source.read(8)[4:] != b"ftyp":
        raise InvalidFieldsError({"file": NOT_A_VIDEO})
    source.seek(0)
    video = TrainingVideo(id=uuid4())
    await context.adapters.media_storage.save(get_storage_key(video.id), source)
    context.db.add(video)
    return video.id


def serve_video(context: Context, video_id: UUID | None) -> FileResponse:
    """`FileResponse` answers range requests, which players use to seek."""
    if video_id is None:
        raise NotFoundError
    path = context.adapters.media_storage.get_path(get_storage_key(video_id))
    return FileResponse(path, media_type="video/mp4", headers={"Cache-Control": "private"})


async def delete_abandoned_videos(context: Context) -> None:
    video_ids = await context.db.scalars(
        delete(TrainingVideo)
        .where(
            TrainingVideo.created_at < get_now() - UNUSED_VIDEO_RETENTION,
            ~exists().where(TrainingModule.video_id == TrainingVideo.id),
        )
        .returning(TrainingVideo.id)
    )
    for video_id in video_ids:
        key = get_storage_key(video_id)
        context.run_after_commit(partial(context.adapters.media_storage.delete, key))
