from tamiu.properties.models import Property
from tests.support.access import SIGNED_IN, STAFF, AccessRule, Call
from tests.support.factory import upload_photo


async def arrange_photo(world):
    photo_id = await upload_photo(world.manager)
    async with world.factory.runtime.begin() as context:
        (await context.db.get_one(Property, world.villa.id)).photo_id = photo_id
    return Call()


RULES = {
    "listAssignees": AccessRule(STAFF),
    "getPropertyPhoto": AccessRule(SIGNED_IN, arrange_photo),
}
