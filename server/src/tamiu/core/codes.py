"""Random codes that people read out and type: stay codes, invitations and booking references."""

import re
import secrets

# Omits 0, O, 1, I and L, which are easy to confuse.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_code(length: int) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))


def normalize_code(typed_code: str) -> str:
    """Ignore case, spaces and separators."""
    return re.sub(r"[^0-9A-Z]", "", typed_code.upper())
