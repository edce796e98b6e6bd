"""Invitation tokens: short enough to type, and with 79 random bits too long to guess."""

import re
import secrets

from tamiu.core.hashing import hash_secret
from tamiu.core.settings import Settings

# Omits 0, O, 1, I and L, which people confuse.
TOKEN_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
GROUP_COUNT = 4
GROUP_LENGTH = 4


def generate_token() -> str:
    return "-".join(
        "".join(secrets.choice(TOKEN_ALPHABET) for _ in range(GROUP_LENGTH))
        for _ in range(GROUP_COUNT)
    )


def hash_token(settings: Settings, token: str) -> str:
    """Ignore case, spaces and separators, which vary when `token` is typed."""
    return hash_secret(settings, re.sub(r"[^0-9A-Z]", "", token.upper()))
