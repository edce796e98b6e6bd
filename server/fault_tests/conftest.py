"""Every fault test starts its own production servers on its own database."""

import pytest

from benchmarks.island.dataset import create_site
from dev.deployment import start_deployment
from fault_tests.support.cluster import start_cluster
from tests.support.factory import Factory


@pytest.fixture
async def deployment():
    async with start_deployment(job_interval_seconds=0.2) as deployment:
        yield deployment


@pytest.fixture
def factory(deployment):
    return Factory(deployment.runtime, deployment.create_client)


@pytest.fixture
async def site(factory):
    return await create_site(factory)


@pytest.fixture
async def cluster():
    async with start_cluster() as cluster:
        yield cluster
