from tests.catalog.factories import ITEM_BODY, create_item
from tests.support.access import STAFF, AccessRule, Call
from tests.support.factory import upload_photo

FOOD = {"category": "food"}


def with_item(json=None):
    async def arrange_item(world):
        photo_id = await upload_photo(world.manager)
        item = await create_item(world.factory, world.villa, photo_id=photo_id)
        return Call(path={"itemId": item.id}, json=json)

    return arrange_item


RULES = {
    "getCatalog": AccessRule(("guest", *STAFF)),
    "addStarterCatalog": AccessRule(("manager",)),
    "reorderCatalogItems": AccessRule(("manager",), Call(json={"itemIds": []})),
    "createCatalogItem": AccessRule(("manager",), Call(json=ITEM_BODY)),
    "updateCatalogItem": AccessRule(("manager",), with_item(ITEM_BODY)),
    "setCatalogItemAvailability": AccessRule(STAFF, with_item({"available": False})),
    "deleteCatalogItem": AccessRule(("manager",), with_item()),
    "getCatalogItemPhoto": AccessRule(("guest", *STAFF), with_item()),
    "setServiceHours": AccessRule(
        ("manager",), Call(path=FOOD, json={"opensAt": "07:00", "closesAt": "22:00"})
    ),
    "clearServiceHours": AccessRule(("manager",), Call(path=FOOD)),
}
