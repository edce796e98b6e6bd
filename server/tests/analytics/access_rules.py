from tests.support.access import AccessRule

RULES = {"getAnalytics": AccessRule(("manager",))}
