from tests.service_requests.factories import build_order_body, place_order
from tests.support.access import SIGNED_IN, STAFF, AccessRule, Call
from tests.support.factory import upload_photo

GUEST_AND_STAFF = ("guest", *STAFF)


async def arrange_order(world):
    return Call(json=build_order_body(world.stay))


async def arrange_manual_order(world):
    return Call(json=build_order_body(world.stay, channel="phone"))


def with_request(json=None):
    async def arrange_request(world):
        photo_id = await upload_photo(world.guest)
        request = await place_order(world.guest, world.stay, photoId=photo_id)
        return Call(path={"requestId": request["id"]}, json=json)

    return arrange_request


RULES = {
    "createServiceRequest": AccessRule(("guest",), arrange_order),
    "createManualRequest": AccessRule(STAFF, arrange_manual_order),
    "listRequestQueue": AccessRule(STAFF),
    "listStayRequests": AccessRule(GUEST_AND_STAFF),
    "getStayStatement": AccessRule(GUEST_AND_STAFF),
    "getServiceRequest": AccessRule(GUEST_AND_STAFF, with_request()),
    "getServiceRequestPhoto": AccessRule(GUEST_AND_STAFF, with_request()),
    "transitionServiceRequest": AccessRule(STAFF, with_request({"status": "accepted"})),
    "assignServiceRequest": AccessRule(STAFF, with_request({"assigneeId": None})),
    "getRequestActivity": AccessRule(STAFF, with_request()),
    "addRequestNote": AccessRule(STAFF, with_request({"body": "Use the garden path"})),
    "listRejectReasons": AccessRule(SIGNED_IN),
}
