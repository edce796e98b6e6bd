from tests.support.access import EVERYONE, AccessRule

RULES = {"checkHealth": AccessRule(EVERYONE)}
