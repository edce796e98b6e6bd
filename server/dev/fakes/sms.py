import logging
from dataclasses import dataclass

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SentSms:
    to: str
    text: str


class FakeSmsSender:
    """Logs each message, and so its code."""

    def __init__(self) -> None:
        self.messages: list[SentSms] = []

    async def send(self, phone: str, text: str) -> None:
        self.messages.append(SentSms(phone, text))
        logger.info("SMS to %s: %s", phone, text)
