from sqlalchemy import update

from tamiu.accounts.models import User
from tamiu.consultations.models import Consultation
from tamiu.context import Context


async def erase_consultation_notes(context: Context, user: User) -> None:
    """An agent's note can hold their phone number. The topic belongs to the property."""
    await context.db.execute(
        update(Consultation).where(Consultation.agent_id == user.id).values(note="")
    )
