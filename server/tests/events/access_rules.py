from tests.events.factories import build_event_input, create_event
from tests.support.access import SIGNED_IN, AccessRule, Call
from tests.support.factory import upload_photo


async def arrange_update(world):
    event = await create_event(world.agent)
    return Call(path={"eventId": event["id"]}, json=build_event_input())


async def arrange_photo(world):
    event = await create_event(world.agent, photoId=await upload_photo(world.agent))
    return Call(path={"eventId": event["id"]})


RULES = {
    "listEvents": AccessRule(SIGNED_IN),
    "listAllEvents": AccessRule(("agent",)),
    "createEvent": AccessRule(("agent",), Call(json=build_event_input())),
    "updateEvent": AccessRule(("agent",), arrange_update),
    "getEventPhoto": AccessRule(SIGNED_IN, arrange_photo),
}
