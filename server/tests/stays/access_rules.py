from tests.stays.factories import build_stay_body, join_stay
from tests.support.access import SIGNED_IN, STAFF, AccessRule, Call


async def arrange_code(world):
    return Call(json={"code": world.stay.code})


async def arrange_stay_body(_world):
    return Call(json=build_stay_body())


async def arrange_relative(world):
    relative = await world.factory.create_user("Jonas Larsen")
    await join_stay(relative, world.stay.code)
    return Call(path={"userId": relative.id})


RULES = {
    "lookUpStay": AccessRule(SIGNED_IN, arrange_code),
    "joinStay": AccessRule(SIGNED_IN, arrange_code),
    "listGuestStays": AccessRule(SIGNED_IN),
    "getStay": AccessRule(("guest", *STAFF)),
    "removeStayMember": AccessRule(("guest", "manager"), arrange_relative),
    "listStays": AccessRule(STAFF),
    "createStay": AccessRule(("manager",), arrange_stay_body),
    "updateStay": AccessRule(("manager",), arrange_stay_body),
    "setCheckoutTime": AccessRule(("manager",), Call(json={"time": "15:00"})),
    "rotateStayCode": AccessRule(("manager",)),
    "endStay": AccessRule(("manager",)),
}
