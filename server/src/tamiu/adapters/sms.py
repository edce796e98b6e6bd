from typing import Protocol

import httpx
from pydantic import SecretStr

from tamiu.adapters.errors import DeliveryError

GATEWAY_TIMEOUT_SECONDS = 10


class SmsSender(Protocol):
    async def send(self, phone: str, text: str) -> None: ...


class GatewaySmsSender:
    """Posts `{"to", "text"}` as JSON to the operator's gateway."""

    def __init__(self, url: str, token: SecretStr | None) -> None:
        self._url = url
        self._headers = {"Authorization": f"Bearer {token.get_secret_value()}"} if token else {}
        # Loading the certificates blocks the event loop for about 100 ms, so it is done once.
        self._ssl_context = httpx.create_ssl_context()

    async def send(self, phone: str, text: str) -> None:
        try:
            async with httpx.AsyncClient(
                timeout=GATEWAY_TIMEOUT_SECONDS, verify=self._ssl_context
            ) as client:
                response = await client.post(
                    self._url, json={"to": phone, "text": text}, headers=self._headers
                )
            response.raise_for_status()
        except httpx.HTTPError as error:
            raise DeliveryError(f"The SMS gateway failed with {type(error).__name__}") from error
