from tests.partners.factories import build_partner
from tests.support.access import AccessRule, Call

RULES = {
    "listPartners": AccessRule(("agent",)),
    "createPartner": AccessRule(("agent",), Call(json=build_partner())),
    "getPartner": AccessRule(("agent",)),
    "updatePartner": AccessRule(("agent",), Call(json=build_partner())),
}
