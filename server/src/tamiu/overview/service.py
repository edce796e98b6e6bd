from uuid import UUID

from sqlalchemy import exists, func, select

from tamiu.catalog.models import CatalogItem
from tamiu.context import Context
from tamiu.core.clock import combine_wita, get_wita_date
from tamiu.invitations.models import Invitation
from tamiu.invitations.sending import IS_OPEN
from tamiu.overview.schemas import OverviewReply, SetupProgressReply, StayMovementReply
from tamiu.properties.models import Property, StaffMembership
from tamiu.ratings.models import FollowUpStatus, Rating
from tamiu.stays.models import Stay


async def get_overview(context: Context, property_id: UUID) -> OverviewReply:
    today = get_wita_date()
    result = await context.db.scalars(
        select(Stay)
        .where(
            Stay.property_id == property_id,
            # Implied by the dates, but lets the index skip past stays.
            Stay.scheduled_end_at >= combine_wita(today),
            (Stay.check_in == today) | (Stay.check_out == today),
            Stay.ended_at.is_(None) | (Stay.ended_at >= combine_wita(today)),
        )
        .order_by(func.length(Stay.room), Stay.room)
    )
    stays = result.all()
    open_follow_up_count = await context.db.scalar(
        select(func.count()).where(
            Rating.property_id == property_id, Rating.follow_up_status == FollowUpStatus.OPEN
        )
    )
    return OverviewReply(
        setup=await get_setup_progress(context, property_id),
        open_follow_up_count=open_follow_up_count,
        arrivals=[
            StayMovementReply.model_validate(stay) for stay in stays if stay.check_in == today
        ],
        departures=[
            StayMovementReply.model_validate(stay) for stay in stays if stay.check_out == today
        ],
    )


async def get_setup_progress(context: Context, property_id: UUID) -> SetupProgressReply:
    member_count = (
        select(func.count()).where(StaffMembership.property_id == property_id).scalar_subquery()
    )
    has_invitation = exists().where(Invitation.property_id == property_id, IS_OPEN)
    result = await context.db.execute(
        select(
            exists().where(CatalogItem.property_id == property_id).label("has_catalog"),
            exists().where(Stay.property_id == property_id).label("has_stay"),
            (Property.phone.is_not(None) & (Property.address != "")).label("has_contact_details"),
            ((member_count > 1) | has_invitation).label("has_colleague"),
        ).where(Property.id == property_id)
    )
    return SetupProgressReply.model_validate(result.one())
