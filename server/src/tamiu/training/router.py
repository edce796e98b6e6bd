from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Request
from fastapi.responses import FileResponse

from tamiu.access.dependencies import Agent, PropertyId, PropertyManager, SignedIn
from tamiu.context import RequestContext
from tamiu.core.pagination import Page, build_single_page
from tamiu.media.uploads import FILE_BODY_OPENAPI, MULTIPART_OVERHEAD_BYTES, open_uploaded_file
from tamiu.training import service, videos
from tamiu.training.schemas import (
    MemberProgressReply,
    TrainingModuleInput,
    TrainingModuleReply,
    TrainingVideoReply,
)

router = APIRouter(tags=["training"])

ModuleId = Annotated[UUID, Path(alias="moduleId")]


@router.get("/training-modules")
async def list_training_modules(
    context: RequestContext, caller: SignedIn
) -> Page[TrainingModuleReply]:
    return build_single_page(await service.list_modules(context, caller))


@router.post("/training-modules", status_code=201)
async def create_training_module(
    context: RequestContext, _caller: Agent, body: TrainingModuleInput
) -> TrainingModuleReply:
    return await service.create_module(context, body)


@router.put("/training-modules/{moduleId}")
async def update_training_module(
    context: RequestContext, caller: Agent, module_id: ModuleId, body: TrainingModuleInput
) -> TrainingModuleReply:
    return await service.update_module(context, caller, module_id, body)


@router.put("/training-modules/{moduleId}/completion")
async def complete_training_module(
    context: RequestContext, caller: SignedIn, module_id: ModuleId
) -> TrainingModuleReply:
    return await service.complete_module(context, caller, module_id)


@router.get("/training-modules/{moduleId}/video", response_class=FileResponse)
async def get_training_video(
    context: RequestContext, caller: SignedIn, module_id: ModuleId
) -> FileResponse:
    module = await service.get_module(context, caller, module_id)
    return videos.serve_video(context, module.video_id)


@router.post(
    "/training-videos",
    status_code=201,
    max_body_size=videos.MAX_VIDEO_BYTES + MULTIPART_OVERHEAD_BYTES,
    openapi_extra=FILE_BODY_OPENAPI,
)
async def upload_training_video(
    context: RequestContext, _caller: Agent, request: Request
) -> TrainingVideoReply:
    # Returns the database connection to the pool for the minutes that an upload can take.
    await context.commit()
    async with open_uploaded_file(request) as source:
        return TrainingVideoReply(id=await videos.store_video(context, source))


@router.get("/properties/{propertyId}/training-progress")
async def list_training_progress(
    context: RequestContext, _caller: PropertyManager, property_id: PropertyId
) -> Page[MemberProgressReply]:
    return build_single_page(await service.list_team_progress(context, property_id))
