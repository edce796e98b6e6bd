from fastapi import APIRouter

from tamiu.access.dependencies import SignedIn
from tamiu.context import RequestContext
from tamiu.use_cases.own_account import deletion, profile
from tamiu.use_cases.own_account.schemas import ProfileInput, ProfileReply

router = APIRouter(tags=["accounts"])


@router.get("/me")
async def get_profile(context: RequestContext, caller: SignedIn) -> ProfileReply:
    return await profile.get_profile(context, caller)


@router.patch("/me")
async def update_profile(
    context: RequestContext, caller: SignedIn, body: ProfileInput
) -> ProfileReply:
    return await profile.update_profile(context, caller, body)


@router.delete("/me", status_code=204)
async def delete_account(context: RequestContext, caller: SignedIn) -> None:
    await deletion.delete_account(context, caller)
