from tests.property_settings.factories import build_settings
from tests.support.access import AccessRule, Call

RULES = {
    "getPropertySettings": AccessRule(("manager",)),
    "updatePropertySettings": AccessRule(("manager",), Call(json=build_settings())),
}
