import pytest
from typer.testing import CliRunner

from dev.server_process import build_environment
from tamiu.cli import cli


@pytest.mark.parametrize("secret_key", [None, "", "short"])
def test_production_refuses_to_start_without_a_signing_key(runtime, secret_key):
    environment = {**build_environment(runtime.settings), "SECRET_KEY": secret_key}

    result = CliRunner().invoke(cli, ["serve"], env=environment)

    assert result.exit_code == 1
    assert result.output.startswith("SECRET_KEY: ")


def test_production_refuses_two_workers_without_redis(runtime):
    environment = {**build_environment(runtime.settings), "WORKER_COUNT": "2", "REDIS_URL": None}

    result = CliRunner().invoke(cli, ["serve"], env=environment)

    assert "WORKER_COUNT=2 requires REDIS_URL" in result.output
