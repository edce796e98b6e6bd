"""Invitation tokens: short enough to type, and with 79 random bits too long to guess."""

from tamiu.core.codes import generate_code, normalize_code
from tamiu.core.hashing import hash_secret
from tamiu.core.settings import Settings

GROUP_COUNT = 4
GROUP_LENGTH = 4


def generate_token() -> str:
    return "-".join(generate_code(GROUP_LENGTH) for _ in range(GROUP_COUNT))


def hash_token(settings: Settings, token: str) -> str:
    return hash_secret(settings, normalize_code(token))
