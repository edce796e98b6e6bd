from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.dialects.postgresql import insert

from tamiu.access.caller import Caller
from tamiu.accounts.models import User
from tamiu.compliance.criteria import require_criteria
from tamiu.compliance.models import Criterion
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.errors import ForbiddenError, InvalidFieldsError, NotFoundError
from tamiu.core.i18n import LocalizedText
from tamiu.core.routing import API_PREFIX
from tamiu.core.rows import get_row, save_row
from tamiu.properties.models import StaffMembership
from tamiu.training.models import ModuleKind, TrainingModule, TrainingProgress, TrainingVideo
from tamiu.training.schemas import MemberProgressReply, TrainingModuleInput, TrainingModuleReply

BODY_REQUIRED = LocalizedText(
    en="Write the guide in at least one language.", id="Tulis panduan dalam setidaknya satu bahasa."
)
VIDEO_REQUIRED = LocalizedText(en="Upload the video first.", id="Unggah videonya terlebih dahulu.")


def select_visible_modules(caller: Caller) -> Select[TrainingModule, datetime]:
    """Agents see drafts too; staff see what is published."""
    if not caller.is_agent and not caller.staff_roles:
        raise ForbiddenError
    statement = select(TrainingModule, TrainingProgress.completed_at).outerjoin(
        TrainingProgress,
        (TrainingProgress.module_id == TrainingModule.id)
        & (TrainingProgress.user_id == caller.user_id),
    )
    return statement if caller.is_agent else statement.where(TrainingModule.published)


def build_module_reply(
    module: TrainingModule, completed_at: datetime | None
) -> TrainingModuleReply:
    video_url = f"{API_PREFIX}/training-modules/{module.id}/video?version={module.video_id}"
    return TrainingModuleReply(
        id=module.id,
        title=module.title,
        kind=module.kind,
        criterion=module.criterion,
        body=module.body,
        video_id=module.video_id,
        url=video_url if module.video_id else None,
        duration_minutes=module.duration_minutes,
        published=module.published,
        completed_at=completed_at,
    )


async def list_modules(context: Context, caller: Caller) -> list[TrainingModuleReply]:
    rows = await context.db.execute(
        select_visible_modules(caller)
        .join(Criterion, Criterion.key == TrainingModule.criterion)
        .order_by(Criterion.position, TrainingModule.created_at)
    )
    return [build_module_reply(module, completed_at) for module, completed_at in rows]


async def get_module(context: Context, caller: Caller, module_id: UUID) -> TrainingModuleReply:
    statement = select_visible_modules(caller).where(TrainingModule.id == module_id)
    row = (await context.db.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError
    return build_module_reply(*row)


async def save_module(
    context: Context, module: TrainingModule, changes: TrainingModuleInput
) -> None:
    await require_criteria(context.db, {"criterion": changes.criterion})
    is_video = changes.kind is ModuleKind.VIDEO
    video = await context.db.get(TrainingVideo, changes.video_id) if changes.video_id else None
    if changes.published and is_video and video is None:
        raise InvalidFieldsError({"videoId": VIDEO_REQUIRED})
    if changes.published and not is_video and not (changes.body.en or changes.body.id):
        raise InvalidFieldsError({"body": BODY_REQUIRED})
    module.video_id = video.id if video and is_video else None
    await save_row(context.db, module, changes, exclude={"video_id"})


async def create_module(context: Context, changes: TrainingModuleInput) -> TrainingModuleReply:
    module = TrainingModule()
    await save_module(context, module, changes)
    return build_module_reply(module, None)


async def update_module(
    context: Context, caller: Caller, module_id: UUID, changes: TrainingModuleInput
) -> TrainingModuleReply:
    module = await get_row(context.db, TrainingModule, module_id)
    await save_module(context, module, changes)
    return await get_module(context, caller, module_id)


async def complete_module(context: Context, caller: Caller, module_id: UUID) -> TrainingModuleReply:
    await get_module(context, caller, module_id)
    await context.db.execute(
        insert(TrainingProgress)
        .values(user_id=caller.user_id, module_id=module_id, completed_at=get_now())
        .on_conflict_do_nothing()
    )
    return await get_module(context, caller, module_id)


async def list_team_progress(context: Context, property_id: UUID) -> list[MemberProgressReply]:
    completed_module_ids = (
        select(func.array_agg(TrainingProgress.module_id))
        .join(TrainingModule)
        .where(TrainingProgress.user_id == User.id, TrainingModule.published)
        .scalar_subquery()
    )
    rows = await context.db.execute(
        select(User.id, User.name, StaffMembership.role, completed_module_ids)
        .join_from(User, StaffMembership)
        .where(StaffMembership.property_id == property_id, StaffMembership.active)
        .order_by(User.name)
    )
    return [
        MemberProgressReply(
            user_id=user_id, name=name, role=role, completed_module_ids=module_ids or []
        )
        for user_id, name, role, module_ids in rows
    ]
