from sqlalchemy import update

from tamiu.accounts.models import User
from tamiu.context import Context
from tamiu.ratings.models import Rating


async def erase_ratings(context: Context, user: User) -> None:
    """Stars and tags stay, with no author."""
    await context.db.execute(
        update(Rating)
        .where(Rating.user_id == user.id)
        .values(user_id=None, comment="", follow_up_note="")
    )
