"""Session tokens: the typed boundary around python-jose."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from jose import JWTError, jwt

from tamiu.core.clock import get_now
from tamiu.core.errors import UnauthorizedError
from tamiu.core.settings import Settings

ALGORITHM = "HS256"
# The session row ends a token much sooner unless it is in use.
MAX_TOKEN_AGE = timedelta(days=730)


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID


def encode_token(settings: Settings, claims: TokenClaims) -> str:
    payload = {
        "sub": str(claims.user_id),
        "jti": str(claims.session_id),
        "exp": get_now() + MAX_TOKEN_AGE,
    }
    token: str = jwt.encode(payload, settings.secret_key.get_secret_value(), ALGORITHM)
    return token


def decode_token(settings: Settings, token: str) -> TokenClaims:
    try:
        payload = jwt.decode(
            token,
            settings.secret_key.get_secret_value(),
            algorithms=[ALGORITHM],
            options={"require_exp": True, "require_sub": True, "require_jti": True},
        )
        return TokenClaims(user_id=UUID(payload["sub"]), session_id=UUID(payload["jti"]))
    except (JWTError, ValueError) as error:
        raise UnauthorizedError from error
