from tests.consultations.factories import build_request, request_consultation
from tests.support.access import AccessRule, Call


async def arrange_cancellation(world):
    consultation = await request_consultation(world.manager, world.villa)
    return Call(path={"consultationId": consultation["id"]}, json={"status": "cancelled"})


RULES = {
    "listAllConsultations": AccessRule(("agent",)),
    "listPropertyConsultations": AccessRule(("manager",)),
    "requestConsultation": AccessRule(("manager",), Call(json=build_request())),
    "transitionConsultation": AccessRule(("manager", "agent"), arrange_cancellation),
}
