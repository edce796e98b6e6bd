from sqlalchemy.dialects.postgresql import insert

from tamiu.context import Context
from tamiu.core.codes import generate_code
from tamiu.stays.models import IssuedStayCode

CODE_LENGTH = 6


async def issue_code(context: Context) -> str:
    """Reserve a code that no stay has ever had."""
    while True:
        code = await context.db.scalar(
            insert(IssuedStayCode)
            .values(code=generate_code(CODE_LENGTH))
            .on_conflict_do_nothing()
            .returning(IssuedStayCode.code)
        )
        if code:
            return code
