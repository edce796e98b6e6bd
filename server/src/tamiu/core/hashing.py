import hmac

from tamiu.core.settings import Settings


def hash_secret(settings: Settings, value: str) -> str:
    """Return a keyed hash, so that a copy of the database cannot be used to guess `value`."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, value.encode(), "sha256").hex()
