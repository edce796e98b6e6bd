from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Request
from fastapi.responses import FileResponse

from tamiu.access.dependencies import SignedIn
from tamiu.context import RequestContext
from tamiu.core.errors import NotFoundError
from tamiu.media import service
from tamiu.media.schemas import PhotoReply, PhotoSize, build_photo_reply
from tamiu.media.uploads import FILE_BODY_OPENAPI, MULTIPART_OVERHEAD_BYTES, open_uploaded_file
from tamiu.throttling.service import RateLimit, count_attempt

router = APIRouter(tags=["media"])

MAX_PHOTO_BYTES = 10 * 1024 * 1024
UPLOAD_LIMIT = RateLimit("photo_upload", max_attempts=60, window=timedelta(minutes=10))


@router.post(
    "/photos",
    status_code=201,
    max_body_size=MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES,
    openapi_extra=FILE_BODY_OPENAPI,
)
async def upload_photo(context: RequestContext, caller: SignedIn, request: Request) -> PhotoReply:
    await count_attempt(context, UPLOAD_LIMIT, caller.user_id)
    async with open_uploaded_file(request) as source:
        photo_id = await service.store_photo(context, caller.user_id, source)
    return build_photo_reply(f"/photos/{photo_id}", photo_id)


@router.get("/photos/{photoId}", response_class=FileResponse)
async def get_uploaded_photo(
    context: RequestContext,
    caller: SignedIn,
    photo_id: Annotated[UUID, Path(alias="photoId")],
    size: PhotoSize = PhotoSize.FULL,
) -> FileResponse:
    """Serve a photo to its uploader. Others get it from the domain that it is attached to."""
    if not await service.is_uploaded_by(context, photo_id, caller.user_id):
        raise NotFoundError
    return service.serve_photo(context, photo_id, size)
