from tests.support.access import AccessRule

RULES = {"getOverview": AccessRule(("manager",))}
