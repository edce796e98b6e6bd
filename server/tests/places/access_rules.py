from tests.places.factories import build_place_input, create_place
from tests.support.access import SIGNED_IN, AccessRule, Call
from tests.support.factory import upload_photo


async def arrange_update(world):
    place = await create_place(world.agent)
    return Call(path={"placeId": place["id"]}, json=build_place_input())


async def arrange_photo(world):
    place = await create_place(world.agent, photoId=await upload_photo(world.agent))
    return Call(path={"placeId": place["id"]})


RULES = {
    "listPlaces": AccessRule(SIGNED_IN),
    "listAllPlaces": AccessRule(("agent",)),
    "createPlace": AccessRule(("agent",), Call(json=build_place_input())),
    "updatePlace": AccessRule(("agent",), arrange_update),
    "getPlacePhoto": AccessRule(SIGNED_IN, arrange_photo),
}
