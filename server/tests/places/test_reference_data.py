from pathlib import Path

import pytest

from tamiu.core.geography import BaliCoordinates
from tamiu.places.reference_data import import_places
from tests.places.factories import update_place

ARTWORK_DIRECTORY = Path(__file__).parents[3] / "app" / "assets" / "artwork"


@pytest.fixture
async def places(run_job, guest):
    await run_job(lambda context: import_places(context.db))
    return (await guest.client.get("/places")).json()["items"]


def test_import_adds_89_places_on_bali(places):
    assert len([BaliCoordinates(**place["location"]) for place in places]) == 89


@pytest.mark.parametrize("language", ["en", "id"])
def test_every_place_has_its_own_description(places, language):
    assert len({place["description"][language] for place in places} - {""}) == len(places)


def test_every_place_has_artwork_that_the_app_bundles(places):
    bundled_names = {path.stem for path in ARTWORK_DIRECTORY.iterdir()}

    assert {place["artwork"] for place in places} <= bundled_names


async def test_second_import_keeps_edits_and_adds_nothing(places, run_job, agent):
    edited = (await update_place(agent, places[0], name="Renamed", isHidden=True)).json()

    await run_job(lambda context: import_places(context.db))

    items = (await agent.client.get("/places/all")).json()["items"]
    assert len(items) == 89
    assert edited in items
