"""Conditional GET, so that a client does not download an unchanged list again."""

from hashlib import sha256
from typing import Annotated, Any

from fastapi import Header, Response

IfNoneMatch = Annotated[str, Header(alias="If-None-Match")]

NOT_MODIFIED_RESPONSES: dict[int | str, dict[str, Any]] = {
    304: {"description": "If-None-Match holds the current ETag"}
}


def compute_etag(content: str) -> str:
    return f'"{sha256(content.encode()).hexdigest()[:32]}"'


def matches_etag(if_none_match: str, etag: str) -> bool:
    # A proxy that compresses the reply marks the tag as weak.
    return etag in (tag.strip().removeprefix("W/") for tag in if_none_match.split(","))


def build_tagged_response(etag: str, json_body: str | None) -> Response:
    """Answer 304 when `json_body` is None."""
    headers = {"ETag": etag, "Cache-Control": "private, no-cache"}
    if json_body is None:
        return Response(status_code=304, headers=headers)
    return Response(json_body, media_type="application/json", headers=headers)
