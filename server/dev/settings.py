import socket
from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr

from tamiu.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
LOOPBACK_HOST = "127.0.0.1"


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


class DevSettings(Settings):
    """The production settings, with a default for each so that none has to be set."""

    database_url: str = "postgresql:///tamiu_dev"
    secret_key: SecretStr = SecretStr("development-only-key-0123456789abcdef")
    public_url: str = Field(default_factory=lambda values: f"http://localhost:{values['port']}")
    media_directory: Path = SERVER_DIRECTORY / "var" / "media"
    browser_origin_pattern: str | None = r"http://(localhost|127\.0\.0\.1)(:\d+)?"
    smtp_host: str = LOOPBACK_HOST
    smtp_port: int = Field(default_factory=find_free_port)
    smtp_security: Literal["starttls", "tls", "none"] = "none"
    email_from: str = "Tamiu <no-reply@example.com>"
    payment_bank_name: str | None = "Bank Contoh"
    payment_account_name: str | None = "PT Tamiu Contoh"
    payment_account_number: str | None = "000 1234 5678"
