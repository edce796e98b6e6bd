"""Account deletion. Each domain says when it must be refused, and erases its own data."""

from collections.abc import Awaitable, Callable

from tamiu.access.account_lock import lock_account_exclusively
from tamiu.access.caller import Caller
from tamiu.accounts.models import User
from tamiu.accounts.sessions import revoke_all_sessions
from tamiu.bookings.erasure import erase_bookings
from tamiu.chat.erasure import erase_chat_data
from tamiu.consultations.erasure import erase_consultation_notes
from tamiu.context import Context
from tamiu.invitations.erasure import erase_invitations
from tamiu.media.models import Photo
from tamiu.media.service import delete_unreferenced_photos
from tamiu.notifications.erasure import erase_notifications
from tamiu.ratings.erasure import erase_ratings
from tamiu.service_requests.erasure import erase_service_requests
from tamiu.stays.erasure import erase_stay_memberships
from tamiu.training.erasure import erase_training_progress
from tamiu.use_cases.deactivation.service import end_all_roles

DeletionStep = Callable[[Context, User], Awaitable[None]]

# Run in order, in one transaction: a step refuses the deletion by raising a `ConflictError`.
DELETION_STEPS: list[DeletionStep] = [
    end_all_roles,
    erase_invitations,
    erase_service_requests,
    erase_ratings,
    erase_chat_data,
    erase_stay_memberships,
    erase_bookings,
    erase_training_progress,
    erase_consultation_notes,
    erase_notifications,
]


async def delete_account(context: Context, caller: Caller) -> None:
    user = await lock_account_exclusively(context, caller.user_id)
    for run_step in DELETION_STEPS:
        await run_step(context, user)
    await delete_unreferenced_photos(context, Photo.uploader_id == user.id)
    await revoke_all_sessions(context, user.id)
    user.name = ""
    user.auth_id = user.email = user.phone = user.password_hash = None
    user.is_agent = False
