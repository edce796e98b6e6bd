from uuid import UUID

from tamiu.access.caller import Caller
from tamiu.context import Context
from tamiu.core.rows import save_row
from tamiu.media.schemas import build_photo_reply
from tamiu.media.service import require_own_photo
from tamiu.properties.models import Property
from tamiu.property_settings.schemas import PropertySettingsInput, PropertySettingsReply


async def get_settings(context: Context, property_id: UUID) -> PropertySettingsReply:
    partner = await context.db.get_one(Property, property_id)
    photo_path = f"/properties/{property_id}/photo"
    return PropertySettingsReply(
        name=partner.name,
        phone=partner.phone,
        address=partner.address,
        photo=build_photo_reply(photo_path, partner.photo_id) if partner.photo_id else None,
        sla_minutes=partner.sla_minutes,
        wifi_name=partner.wifi_name,
        wifi_password=partner.wifi_password,
        house_notes=partner.house_notes,
    )


async def update_settings(
    context: Context, caller: Caller, property_id: UUID, settings: PropertySettingsInput
) -> PropertySettingsReply:
    partner = await context.db.get_one(Property, property_id)
    await require_own_photo(context, caller.user_id, settings.photo_id, current_id=partner.photo_id)
    await save_row(context.db, partner, settings)
    return await get_settings(context, property_id)
