from tests.compliance.factories import import_standard
from tests.support.access import AccessRule, Call
from tests.training.factories import MP4_CONTENT, build_module, create_video_module

TEAM = ("staff", "manager", "other_manager", "agent")


async def arrange_module(world):
    await import_standard(world.factory.runtime)
    module = await create_video_module(world.agent)
    return Call(path={"moduleId": module["id"]}, json=build_module())


RULES = {
    "listTrainingModules": AccessRule(TEAM),
    "createTrainingModule": AccessRule(("agent",), arrange_module),
    "updateTrainingModule": AccessRule(("agent",), arrange_module),
    "completeTrainingModule": AccessRule(TEAM, arrange_module),
    "getTrainingVideo": AccessRule(TEAM, arrange_module),
    "uploadTrainingVideo": AccessRule(("agent",), Call(files={"file": ("a.mp4", MP4_CONTENT)})),
    "listTrainingProgress": AccessRule(("manager",)),
}
