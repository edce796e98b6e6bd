from sqlalchemy import delete

from tamiu.accounts.models import User
from tamiu.context import Context
from tamiu.training.models import TrainingProgress


async def erase_training_progress(context: Context, user: User) -> None:
    await context.db.execute(delete(TrainingProgress).where(TrainingProgress.user_id == user.id))
