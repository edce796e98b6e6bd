from tests.support.access import AccessRule, Call


async def arrange_staff_member(world):
    return Call(path={"userId": world.staff.id})


async def arrange_second_agent(world):
    return Call(path={"userId": (await world.factory.create_user(is_agent=True)).id})


RULES = {
    "deactivateTeamMember": AccessRule(("manager",), arrange_staff_member),
    "deactivateAgent": AccessRule(("agent",), arrange_second_agent),
    "deactivatePartner": AccessRule(("agent",)),
    "reactivatePartner": AccessRule(("agent",)),
}
