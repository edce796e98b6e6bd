"""Runs the production entry on an empty, temporary database, until standard input closes."""

import asyncio
import json
import sys

from dev.deployment import start_deployment
from dev.settings import DevSettings


async def run_empty_server() -> None:
    origin_pattern = DevSettings().browser_origin_pattern
    async with start_deployment(browser_origin_pattern=origin_pattern) as deployment:
        database_url = deployment.runtime.settings.database_url
        print(
            json.dumps({"apiUrl": deployment.server.url, "databaseUrl": database_url}), flush=True
        )
        await asyncio.to_thread(sys.stdin.read)


if __name__ == "__main__":
    asyncio.run(run_empty_server())
