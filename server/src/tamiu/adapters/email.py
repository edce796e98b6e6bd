from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol
from urllib.parse import urlsplit

import aiosmtplib

from tamiu.adapters.errors import DeliveryError
from tamiu.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 10


class EmailSender(Protocol):
    async def send(self, address: str, subject: str, text: str, html: str) -> None: ...


class SmtpEmailSender:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send(self, address: str, subject: str, text: str, html: str) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = settings.email_from
        message["To"] = address
        # A subject can quote a user's text, and a header cannot hold a line break.
        message["Subject"] = " ".join(subject.split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=urlsplit(settings.public_url).hostname)
        message.set_content(text)
        message.add_alternative(html, subtype="html")
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise DeliveryError(f"SMTP failed with {type(error).__name__}") from error
