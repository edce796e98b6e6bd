from datetime import timedelta

import pytest
from sqlalchemy import select

from tamiu.training.models import TrainingProgress
from tamiu.training.reference_data import import_guides
from tamiu.training.videos import MAX_VIDEO_BYTES, delete_abandoned_videos
from tests.compliance.factories import import_standard
from tests.training import factories


@pytest.fixture(autouse=True)
async def standard(runtime, reset_state):
    await import_standard(runtime)


async def list_modules(actor):
    return (await actor.client.get("/training-modules")).json()["items"]


async def import_reference_guides(runtime):
    async with runtime.begin() as context:
        await import_guides(context.db)


async def test_every_criterion_has_a_guide_in_both_languages(runtime, staff):
    await import_reference_guides(runtime)

    criteria = (await staff.client.get("/compliance-criteria")).json()["items"]
    guides = [module for module in await list_modules(staff) if all(module["body"].values())]
    assert [guide["criterion"] for guide in guides] == [criterion["key"] for criterion in criteria]


async def test_second_import_keeps_an_edited_guide(runtime, agent):
    await import_reference_guides(runtime)
    guide = (await list_modules(agent))[0]
    await agent.client.put(f"/training-modules/{guide['id']}", json=factories.build_module())
    edited_modules = await list_modules(agent)

    await import_reference_guides(runtime)

    assert await list_modules(agent) == edited_modules


async def test_staff_do_not_see_a_draft(agent, staff):
    await factories.create_module(agent, published=False)

    assert await list_modules(staff) == []


@pytest.mark.parametrize(
    ("fields", "expected_field"), [({"kind": "video"}, "videoId"), ({"body": {}}, "body")]
)
async def test_empty_module_cannot_be_published(agent, fields, expected_field):
    reply = await factories.create_module(agent, **fields)

    assert reply["fields"][0]["field"] == expected_field


async def test_manager_sees_completion_per_person(agent, manager, staff, villa):
    module = await factories.create_module(agent)
    for _ in range(2):
        await staff.client.put(f"/training-modules/{module['id']}/completion")

    team = (await manager.client.get(f"/properties/{villa.id}/training-progress")).json()["items"]

    assert {member["name"]: member["completedModuleIds"] for member in team} == {
        manager.name: [],
        staff.name: [module["id"]],
    }


async def test_account_deletion_erases_the_progress(runtime, agent, staff):
    module = await factories.create_module(agent)
    await staff.client.put(f"/training-modules/{module['id']}/completion")

    await staff.client.delete("/me")

    async with runtime.begin() as context:
        assert list(await context.db.scalars(select(TrainingProgress))) == []


async def test_video_is_served_by_range(agent, staff):
    module = await factories.create_video_module(agent)

    response = await staff.client.get(
        f"http://localhost{module['url']}", headers={"Range": "bytes=4-7"}
    )

    assert (response.status_code, response.content) == (206, b"ftyp")


async def test_file_that_is_not_a_video_gets_422(agent):
    assert (await factories.upload_video(agent, b"plain text")).status_code == 422


async def test_video_over_the_limit_is_refused_from_its_declared_length(agent):
    headers = {
        "Content-Length": str(MAX_VIDEO_BYTES * 2),
        "Content-Type": "multipart/form-data; boundary=x",
    }

    assert (await agent.client.post("/training-videos", headers=headers)).status_code == 413


async def test_unused_video_is_deleted_after_a_week(runtime, agent, clock, run_job):
    video_id = (await factories.upload_video(agent)).json()["id"]
    clock.shift(timedelta(days=8))

    await run_job(delete_abandoned_videos)

    assert list(runtime.settings.media_directory.rglob(f"{video_id}*")) == []
