from tests.compliance import factories
from tests.support.access import SIGNED_IN, AccessRule, Call

MANAGER_OR_AGENT = ("manager", "agent")


async def arrange_audit_entry(world):
    await factories.import_standard(world.factory.runtime)
    return Call(json=factories.build_audit())


async def arrange_audit(world):
    await factories.import_standard(world.factory.runtime)
    await factories.post_audit(world.agent, world.villa, actions=[factories.build_action()])
    [action] = (await factories.get_compliance(world.agent, world.villa))["actions"]
    [report] = await factories.list_reports(world.agent, world.villa)
    return Call(path={"actionId": action["id"], "reportId": report["id"]}, json={"done": True})


RULES = {
    "listComplianceCriteria": AccessRule(SIGNED_IN),
    "listComplianceSummaries": AccessRule(("agent",)),
    "getCompliance": AccessRule(MANAGER_OR_AGENT),
    "getServiceMetrics": AccessRule(MANAGER_OR_AGENT),
    "recordAudit": AccessRule(("agent",), arrange_audit_entry),
    "setImprovementActionDone": AccessRule(("manager",), arrange_audit),
    "listReports": AccessRule(MANAGER_OR_AGENT),
    "getReport": AccessRule(MANAGER_OR_AGENT, arrange_audit),
}
