from tamiu.compliance.reference_data import import_criteria
from tamiu.core.clock import get_wita_date

SCORES = {"cleanliness": 80, "courtesy": 90, "response_time": 60}


async def import_standard(runtime):
    async with runtime.begin() as context:
        await import_criteria(context.db)


def build_audit(**fields):
    return {"date": str(get_wita_date()), "scores": SCORES, **fields}


def build_action(**fields):
    due_date = str(get_wita_date())
    return {"criterion": "safety", "text": "Refresh first aid", "dueDate": due_date, **fields}


async def post_audit(agent, property, **fields):
    return await agent.client.post(f"/properties/{property.id}/audits", json=build_audit(**fields))


async def get_compliance(actor, property):
    return (await actor.client.get(f"/properties/{property.id}/compliance")).json()


async def list_reports(actor, property):
    return (await actor.client.get(f"/properties/{property.id}/reports")).json()["items"]
