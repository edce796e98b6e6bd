import asyncio
import shutil

from dev.deployment import start_deployment
from tests.support.factory import upload_photo


async def run_command(*command):
    process = await asyncio.create_subprocess_exec(*map(str, command))
    assert await process.wait() == 0


async def test_backup_restores_into_a_working_system(deployment, site, tmp_path):
    order = {**site.build_order(), "photoId": await upload_photo(site.guest)}
    request = (await site.guest.client.post("/service-requests", json=order)).json()
    source, dump_path = deployment.runtime.settings, tmp_path / "tamiu.dump"
    await run_command("pg_dump", "--format=custom", f"--file={dump_path}", source.database_url)

    async with start_deployment() as restored:
        target = restored.runtime.settings
        await restored.server.stop()
        await run_command("pg_restore", "--clean", f"--dbname={target.database_url}", dump_path)
        shutil.copytree(source.media_directory, target.media_directory)
        await restored.server.start()
        staff_client = restored.create_client(site.staff[0].token)
        path = f"/service-requests/{request['id']}"

        accepted = await staff_client.post(f"{path}/transitions", json={"status": "accepted"})
        photo = await staff_client.get(f"{path}/photo")

    assert (accepted.json()["totalIdr"], photo.status_code) == (90_000, 200)
