import asyncio
import os
import shutil
from pathlib import Path
from typing import IO, Protocol


class MediaStorage(Protocol):
    """Stores files by key. The server makes every key; none comes from a client."""

    async def save(self, key: str, source: IO[bytes]) -> None: ...

    async def delete(self, key: str) -> None: ...

    def get_path(self, key: str) -> Path: ...


class DirectoryMediaStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    async def save(self, key: str, source: IO[bytes]) -> None:
        await asyncio.to_thread(self._write_file, self.get_path(key), source)

    async def delete(self, key: str) -> None:
        await asyncio.to_thread(self.get_path(key).unlink, missing_ok=True)

    def get_path(self, key: str) -> Path:
        return self._directory / key

    @staticmethod
    def _write_file(path: Path, source: IO[bytes]) -> None:
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as target:
            shutil.copyfileobj(source, target)
            target.flush()
            os.fsync(target.fileno())
