from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query
from fastapi.responses import HTMLResponse

from tamiu.access.dependencies import (
    ClientAddress,
    PropertyId,
    PropertyManager,
    PropertyStaff,
    RequestLocale,
    SignedIn,
)
from tamiu.context import RequestContext
from tamiu.core.i18n import LocalizedText
from tamiu.core.pages import render_app_link_page
from tamiu.core.pagination import Page, build_single_page
from tamiu.stays import management, membership
from tamiu.stays.access import get_visible_stay, lock_managed_stay
from tamiu.stays.codes import CODE_LENGTH
from tamiu.stays.replies import build_stay_reply
from tamiu.stays.schemas import (
    CheckoutTimeInput,
    GuestStayReply,
    StayCodeInput,
    StayInput,
    StayListQuery,
    StayPreviewReply,
    StayReply,
)

router = APIRouter(tags=["stays"])
page_router = APIRouter(include_in_schema=False)

StayId = Annotated[UUID, Path(alias="stayId")]


@router.post("/stays/lookup")
async def look_up_stay(
    context: RequestContext, caller: SignedIn, address: ClientAddress, body: StayCodeInput
) -> StayPreviewReply:
    return await membership.look_up_stay(context, caller, address, body.code)


@router.post("/stays/join")
async def join_stay(
    context: RequestContext, caller: SignedIn, address: ClientAddress, body: StayCodeInput
) -> GuestStayReply:
    return await membership.join_stay(context, caller, address, body.code)


@router.get("/me/stays")
async def list_guest_stays(context: RequestContext, caller: SignedIn) -> Page[GuestStayReply]:
    return build_single_page(await membership.list_guest_stays(context, caller))


@router.get("/stays/{stayId}")
async def get_stay(context: RequestContext, caller: SignedIn, stay_id: StayId) -> StayReply:
    return await build_stay_reply(context, await get_visible_stay(context, caller, stay_id))


@router.delete("/stays/{stayId}/members/{userId}")
async def remove_stay_member(
    context: RequestContext,
    caller: SignedIn,
    stay_id: StayId,
    user_id: Annotated[UUID, Path(alias="userId")],
) -> StayReply:
    """For the first guest or a manager. It also rotates the code."""
    return await membership.remove_member(context, caller, stay_id, user_id)


@router.get("/properties/{propertyId}/stays")
async def list_stays(
    context: RequestContext,
    _caller: PropertyStaff,
    property_id: PropertyId,
    query: Annotated[StayListQuery, Query()],
) -> Page[StayReply]:
    return await management.list_stays(context, property_id, query)


@router.post("/properties/{propertyId}/stays", status_code=201)
async def create_stay(
    context: RequestContext, _caller: PropertyManager, property_id: PropertyId, body: StayInput
) -> StayReply:
    return await build_stay_reply(context, await management.create_stay(context, property_id, body))


@router.put("/stays/{stayId}/checkout-time")
async def set_checkout_time(
    context: RequestContext, caller: SignedIn, stay_id: StayId, body: CheckoutTimeInput
) -> StayReply:
    stay = await lock_managed_stay(context, caller, stay_id)
    await management.set_checkout_time(context, stay, body.time)
    return await build_stay_reply(context, stay)


@router.post("/stays/{stayId}/rotate-code")
async def rotate_stay_code(context: RequestContext, caller: SignedIn, stay_id: StayId) -> StayReply:
    stay = await lock_managed_stay(context, caller, stay_id)
    await management.rotate_code(context, stay)
    return await build_stay_reply(context, stay)


@router.post("/stays/{stayId}/end")
async def end_stay(context: RequestContext, caller: SignedIn, stay_id: StayId) -> StayReply:
    """Open requests stay workable. The statement gives their count, for the warning."""
    stay = await lock_managed_stay(context, caller, stay_id)
    management.end_stay(context, stay)
    return await build_stay_reply(context, stay)


@page_router.get("/join/{code}")
async def show_join_page(
    locale: RequestLocale, code: Annotated[str, Path(pattern=f"^[A-Za-z0-9]{{{CODE_LENGTH}}}$")]
) -> HTMLResponse:
    """The page never reads the stay, so it cannot be used to test codes."""
    title = LocalizedText(en="Join your stay", id="Gabung ke masa inap Anda")
    code = code.upper()
    return render_app_link_page(locale, title=title, code=code, app_path=f"join/{code}")
