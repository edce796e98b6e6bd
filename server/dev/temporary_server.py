"""Runs the development server on a free port, with a database that is dropped when it stops."""

import asyncio
import os
import signal
import sys
from tempfile import TemporaryDirectory

from dev.databases import create_temporary_database
from dev.settings import find_free_port


async def run_temporary_server() -> int:
    async with create_temporary_database() as database_url:
        with TemporaryDirectory() as media_directory:
            settings = {
                "DATABASE_URL": database_url,
                "MEDIA_DIRECTORY": media_directory,
                "PORT": str(find_free_port()),
            }
            server = await asyncio.create_subprocess_exec(
                sys.executable, "-m", "dev", env=os.environ | settings
            )
            asyncio.get_running_loop().add_signal_handler(signal.SIGTERM, server.terminate)
            return await server.wait()


if __name__ == "__main__":
    sys.exit(asyncio.run(run_temporary_server()))
