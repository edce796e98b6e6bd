"""Reads a multipart upload inside the route.

FastAPI would read a declared file parameter before it checks the caller.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import IO

from fastapi import Request
from starlette.datastructures import UploadFile

from tamiu.core.errors import InvalidFieldsError
from tamiu.core.i18n import LocalizedText

MULTIPART_OVERHEAD_BYTES = 16 * 1024

FILE_BODY_OPENAPI = {
    "requestBody": {
        "required": True,
        "content": {
            "multipart/form-data": {
                "schema": {
                    "type": "object",
                    "required": ["file"],
                    "properties": {"file": {"type": "string", "format": "binary"}},
                }
            }
        },
    }
}


@asynccontextmanager
async def open_uploaded_file(request: Request) -> AsyncIterator[IO[bytes]]:
    async with request.form(max_files=1, max_fields=0) as form:
        upload = form.get("file")
        if not isinstance(upload, UploadFile):
            raise InvalidFieldsError({"file": LocalizedText(en="Add a file.", id="Pilih berkas.")})
        yield upload.file
