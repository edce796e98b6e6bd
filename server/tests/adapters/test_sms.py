import pytest
from aiohttp import web
from aiohttp.test_utils import RawTestServer
from pydantic import SecretStr

from tamiu.adapters.errors import DeliveryError
from tamiu.adapters.sms import GatewaySmsSender


async def send_through_gateway(handle_request):
    async with RawTestServer(handle_request) as gateway:
        sender = GatewaySmsSender(str(gateway.make_url("/sms")), SecretStr("key"))
        await sender.send("+6281234567890", "Hello")


async def test_sender_posts_the_message_with_the_gateway_token():
    received = []

    async def record_request(request):
        received.append((request.headers["Authorization"], await request.json()))
        return web.Response()

    await send_through_gateway(record_request)

    assert received == [("Bearer key", {"to": "+6281234567890", "text": "Hello"})]


async def test_gateway_refusal_raises_a_delivery_error():
    async def refuse_request(_request):
        return web.Response(status=502)

    with pytest.raises(DeliveryError):
        await send_through_gateway(refuse_request)
