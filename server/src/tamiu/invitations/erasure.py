from sqlalchemy import delete

from tamiu.accounts.models import User
from tamiu.context import Context
from tamiu.invitations.models import Invitation


async def erase_invitations(context: Context, user: User) -> None:
    await context.db.execute(
        delete(Invitation).where(
            (Invitation.email == user.email) | (Invitation.inviter_id == user.id)
        )
    )
