from tamiu.catalog.models import CatalogItem, ServiceCategory
from tamiu.core.i18n import LocalizedText

ITEM_BODY = {
    "category": "food",
    "name": {"en": "Fried rice", "id": "Nasi goreng"},
    "priceIdr": 45000,
}


async def create_item(factory, property, **columns):
    defaults = {
        "property_id": property.id,
        "category": ServiceCategory.FOOD,
        "name": LocalizedText(en="Fried rice", id="Nasi goreng"),
        "price_idr": 45000,
    }
    return await factory.save(CatalogItem(**{**defaults, **columns}))
