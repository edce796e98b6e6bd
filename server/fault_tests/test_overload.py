"""Overload slows the server down or is refused. It never stalls it or exhausts its memory."""

import asyncio
import resource
from collections import Counter
from io import BytesIO
from uuid import uuid4

import aiohttp
import pytest
from PIL import Image

from fault_tests.support.clients import open_socket
from fault_tests.support.database import list_ids
from tamiu.core.routing import API_PREFIX
from tamiu.service_requests.models import ServiceRequest
from tests.support.factory import encode_image

CONNECTION_COUNT = 500
MEMORY_LIMIT_BYTES = 1024**3


@pytest.fixture(autouse=True)
def memory_limit(deployment):
    resource.prlimit(deployment.server.process.pid, resource.RLIMIT_DATA, (MEMORY_LIMIT_BYTES,) * 2)


def encode_blank_png(edge, mode="1"):
    content = BytesIO()
    Image.new(mode, (edge, edge)).save(content, "PNG")
    return content.getvalue()


async def post_photo(site, content):
    return await site.guest.client.post("/photos", files={"file": ("photo.png", content)})


async def test_500_concurrent_orders_are_all_stored(deployment, site):
    async def post_order(session):
        url = f"{deployment.server.url}{API_PREFIX}/service-requests"
        async with session.post(url, json=site.build_order()) as response:
            return response.status

    async with aiohttp.ClientSession(
        connector=aiohttp.TCPConnector(limit=0),
        headers={"Authorization": f"Bearer {site.guest.token}"},
    ) as session:
        statuses = await asyncio.gather(*(post_order(session) for _ in range(CONNECTION_COUNT)))

    assert Counter(statuses) == {201: CONNECTION_COUNT}
    assert len(await list_ids(deployment, ServiceRequest)) == CONNECTION_COUNT


@pytest.mark.parametrize("path", ["/auth/sign-in", "/photos"])
async def test_body_of_two_gigabytes_is_refused_before_it_is_sent(deployment, site, path):
    settings = deployment.runtime.settings
    reader, writer = await asyncio.open_connection(settings.host, settings.port)

    writer.write(
        f"POST {API_PREFIX}{path} HTTP/1.1\r\nHost: localhost\r\nContent-Length: {2 * 1024**3}\r\n"
        f"Authorization: Bearer {site.guest.token}\r\n\r\n".encode()
    )

    assert b" 413 " in await reader.readline()
    writer.close()


async def test_chunked_body_is_refused_at_the_limit(site):
    async def generate_chunks():
        for _ in range(100):
            yield b" " * 100_000

    response = await site.guest.client.post("/service-requests", content=generate_chunks())

    assert response.status_code == 413


async def test_image_that_decompresses_to_gigabytes_gets_422(site):
    assert (await post_photo(site, encode_blank_png(30_000))).status_code == 422


async def test_concurrent_photos_of_the_largest_size_fit_in_memory(site):
    content = encode_blank_png(7_000, "RGBA")

    responses = await asyncio.gather(*(post_photo(site, content) for _ in range(5)))

    assert [response.status_code for response in responses] == [201] * 5


async def test_flood_of_uploads_gets_429(site):
    responses = await asyncio.gather(*(post_photo(site, encode_image()) for _ in range(80)))

    assert Counter(response.status_code for response in responses) == {201: 60, 429: 20}


async def test_flood_of_messages_gets_429(deployment, site):
    def build_message():
        return {"clientId": str(uuid4()), "threadId": str(site.stay_id), "body": "Hello"}

    async with open_socket(deployment, site.guest) as socket:
        acks = await asyncio.gather(
            *(socket.call("message:send", build_message()) for _ in range(300))
        )

    assert Counter(ack.get("status", "sent") for ack in acks) == {"sent": 60, 429: 240}
