from tests.support.access import AccessRule, Call


async def arrange_promotion(world):
    return Call(path={"userId": world.staff.id}, json={"role": "manager"})


RULES = {
    "getPropertyTeam": AccessRule(("manager",)),
    "setStaffRole": AccessRule(("manager",), arrange_promotion),
    "getPartnerManagers": AccessRule(("agent",)),
    "getAgentTeam": AccessRule(("agent",)),
}
