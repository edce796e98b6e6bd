import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope

from tamiu.core.settings import Settings

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class CaughtEmail:
    to: str
    subject: str
    text: str
    html: str


class SmtpCatcher:
    """A local SMTP server that keeps and logs what it receives."""

    def __init__(self) -> None:
        self.messages: list[CaughtEmail] = []

    @contextmanager
    def listen(self, settings: Settings) -> Iterator[None]:
        controller = Controller(
            self, hostname=settings.smtp_host, port=settings.smtp_port, ready_timeout=30
        )
        controller.start()
        try:
            yield
        finally:
            controller.stop()

    async def handle_DATA(self, _server: object, _session: object, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        parts = {part.get_content_subtype(): part.get_content() for part in message.iter_parts()}
        email = CaughtEmail(message["To"], message["Subject"], parts["plain"], parts["html"])
        self.messages.append(email)
        logger.info("E-mail to %s: %s\n%s", email.to, email.subject, email.text)
        return "250 OK"
