from tests.service_requests.factories import complete_order
from tests.support.access import AccessRule, Call


async def arrange_low_rating(world):
    request = await complete_order(world.guest, world.staff, world.stay)
    return Call(json={"requestId": request["id"], "stars": 1})


async def arrange_follow_up(world):
    response = await world.guest.client.post(
        "/ratings", json=(await arrange_low_rating(world)).json
    )
    return Call(path={"ratingId": response.json()["id"]}, json={"note": "Apologised"})


RULES = {
    "createRating": AccessRule(("guest",), arrange_low_rating),
    "listFollowUps": AccessRule(("manager",)),
    "closeFollowUp": AccessRule(("manager",), arrange_follow_up),
}
