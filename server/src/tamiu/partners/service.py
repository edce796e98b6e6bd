"""The agents' directory of properties."""

from uuid import UUID

from sqlalchemy import exists, select

from tamiu.context import Context
from tamiu.core.errors import NotFoundError
from tamiu.core.geography import Coordinates
from tamiu.core.pagination import Page, build_page, paginate
from tamiu.core.rows import save_row
from tamiu.core.search import match_words
from tamiu.partners.schemas import PartnerInput, PartnerQuery, PartnerReply
from tamiu.properties.models import Property, StaffMembership, StaffRole

SELECT_PARTNERS = select(
    Property,
    exists().where(
        StaffMembership.property_id == Property.id,
        StaffMembership.role == StaffRole.MANAGER,
        StaffMembership.active,
    ),
)


def build_partner_reply(partner: Property, has_manager: bool) -> PartnerReply:
    return PartnerReply(
        id=partner.id,
        name=partner.name,
        type=partner.type,
        area=partner.area,
        location=Coordinates(lat=partner.lat, lng=partner.lng),
        phone=partner.phone,
        address=partner.address,
        sla_minutes=partner.sla_minutes,
        active=partner.active,
        has_manager=has_manager,
        created_at=partner.created_at,
    )


async def list_partners(context: Context, query: PartnerQuery) -> Page[PartnerReply]:
    statement = SELECT_PARTNERS.where(match_words(query.search, Property.name, Property.area))
    rows = await context.db.execute(paginate(statement, query, Property.created_at, Property.id))
    partners = [build_partner_reply(*row) for row in rows]
    return build_page(partners, query, lambda partner: (partner.created_at, partner.id))


async def get_partner(context: Context, property_id: UUID) -> PartnerReply:
    result = await context.db.execute(SELECT_PARTNERS.where(Property.id == property_id))
    row = result.one_or_none()
    if row is None:
        raise NotFoundError
    return build_partner_reply(*row)


async def save_partner(context: Context, partner: Property, details: PartnerInput) -> PartnerReply:
    partner.lat, partner.lng = details.location.lat, details.location.lng
    await save_row(context.db, partner, details, exclude={"location"})
    return await get_partner(context, partner.id)
