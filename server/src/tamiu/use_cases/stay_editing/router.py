from fastapi import APIRouter

from tamiu.access.dependencies import SignedIn
from tamiu.context import RequestContext
from tamiu.service_requests.stay_changes import update_open_requests
from tamiu.stays import management
from tamiu.stays.access import lock_managed_stay
from tamiu.stays.replies import build_stay_reply
from tamiu.stays.router import StayId
from tamiu.stays.schemas import StayInput, StayReply

router = APIRouter(tags=["stays"])


@router.put("/stays/{stayId}")
async def update_stay(
    context: RequestContext, caller: SignedIn, stay_id: StayId, body: StayInput
) -> StayReply:
    """A changed `room` is a room move: open requests follow, except maintenance."""
    stay = await lock_managed_stay(context, caller, stay_id)
    await management.update_stay(context, stay, body)
    await update_open_requests(context, stay)
    return await build_stay_reply(context, stay)
