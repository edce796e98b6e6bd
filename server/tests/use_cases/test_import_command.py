import asyncio

import pytest
from typer.testing import CliRunner

from tamiu.cli import cli
from tests.support.lists import list_items

LIST_PATHS = [
    "/places",
    "/events",
    "/providers",
    "/tariffs",
    "/transfer-zones",
    "/compliance-criteria",
    "/training-modules",
]


@pytest.fixture
def import_and_count_rows(runtime, agent):
    async def import_and_count_rows():
        environment = {"DATABASE_URL": runtime.settings.database_url}
        # In a thread, because the command starts its own event loop.
        await asyncio.to_thread(
            CliRunner().invoke,
            cli,
            ["import-reference-data"],
            env=environment,
            catch_exceptions=False,
        )
        return {path: len(await list_items(agent, path)) for path in LIST_PATHS}

    return import_and_count_rows


async def test_import_fills_every_reference_list(import_and_count_rows):
    row_counts = await import_and_count_rows()

    assert [path for path, row_count in row_counts.items() if row_count == 0] == []


async def test_second_import_adds_nothing(import_and_count_rows):
    first_row_counts = await import_and_count_rows()

    assert await import_and_count_rows() == first_row_counts
