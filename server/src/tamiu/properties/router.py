from fastapi import APIRouter
from fastapi.responses import FileResponse
from sqlalchemy import select

from tamiu.access.dependencies import PropertyId, PropertyStaff, SignedIn
from tamiu.accounts.models import User
from tamiu.context import RequestContext
from tamiu.core.pagination import Page, build_single_page
from tamiu.media.schemas import PhotoSize
from tamiu.media.service import serve_photo
from tamiu.properties.models import Property, StaffMembership
from tamiu.properties.schemas import AssigneeReply

router = APIRouter(tags=["properties"])


@router.get("/properties/{propertyId}/staff")
async def list_assignees(
    context: RequestContext, _caller: PropertyStaff, property_id: PropertyId
) -> Page[AssigneeReply]:
    rows = await context.db.execute(
        select(StaffMembership.user_id, User.name, StaffMembership.role)
        .join(User, User.id == StaffMembership.user_id)
        .where(StaffMembership.property_id == property_id, StaffMembership.active)
        .order_by(User.name)
    )
    return build_single_page([AssigneeReply.model_validate(row) for row in rows])


@router.get("/properties/{propertyId}/photo", response_class=FileResponse)
async def get_property_photo(
    context: RequestContext,
    _caller: SignedIn,
    property_id: PropertyId,
    size: PhotoSize = PhotoSize.FULL,
) -> FileResponse:
    """Open to every account, because a guest sees the photo before joining a stay."""
    photo_id = await context.db.scalar(select(Property.photo_id).where(Property.id == property_id))
    return serve_photo(context, photo_id, size)
