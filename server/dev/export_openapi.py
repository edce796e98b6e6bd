"""Writes openapi.json, from which the app's API types are generated."""

import json

from dev.settings import SERVER_DIRECTORY
from tamiu.app import build_openapi_document

if __name__ == "__main__":
    document = json.dumps(build_openapi_document(), indent=2, sort_keys=True, ensure_ascii=False)
    (SERVER_DIRECTORY / "openapi.json").write_text(f"{document}\n", encoding="utf-8")
