import secrets

from sqlalchemy.dialects.postgresql import insert

from tamiu.context import Context
from tamiu.stays.models import IssuedStayCode

# Omits 0, O, 1, I and L, which are easy to confuse.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 6


def normalize_code(typed_code: str) -> str:
    return "".join(character for character in typed_code.upper() if character.isalnum())


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


async def issue_code(context: Context) -> str:
    """Reserve a code that no stay has ever had."""
    while True:
        code = await context.db.scalar(
            insert(IssuedStayCode)
            .values(code=generate_code())
            .on_conflict_do_nothing()
            .returning(IssuedStayCode.code)
        )
        if code:
            return code
