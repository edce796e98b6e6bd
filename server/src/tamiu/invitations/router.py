from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from fastapi.responses import HTMLResponse

from tamiu.access.dependencies import ClientAddress, RequestLocale, SignedIn
from tamiu.accounts.schemas import SessionReply
from tamiu.context import RequestContext
from tamiu.core.errors import ApiError
from tamiu.core.i18n import LocalizedText
from tamiu.core.pages import render_app_link_page, render_page
from tamiu.invitations import acceptance, sending
from tamiu.invitations.schemas import (
    InvitationInput,
    InvitationPreviewReply,
    InvitationSignInInput,
    InvitationSignUpInput,
    InvitationTokenInput,
    SentInvitationReply,
)

router = APIRouter(prefix="/invitations", tags=["invitations"])
page_router = APIRouter(include_in_schema=False)

InvitationId = Annotated[UUID, Path(alias="invitationId")]


@router.post("", status_code=201)
async def send_invitation(
    context: RequestContext, caller: SignedIn, body: InvitationInput
) -> SentInvitationReply:
    return await sending.send_invitation(context, caller, body)


@router.post("/{invitationId}/resend")
async def resend_invitation(
    context: RequestContext, caller: SignedIn, invitation_id: InvitationId
) -> SentInvitationReply:
    return await sending.resend_invitation(context, caller, invitation_id)


@router.delete("/{invitationId}", status_code=204)
async def revoke_invitation(
    context: RequestContext, caller: SignedIn, invitation_id: InvitationId
) -> None:
    await sending.revoke_invitation(context, caller, invitation_id)


@router.post("/lookup")
async def look_up_invitation(
    context: RequestContext, body: InvitationTokenInput
) -> InvitationPreviewReply:
    return await acceptance.preview_invitation(context, body.token)


@router.post("/accept", status_code=204)
async def accept_invitation(
    context: RequestContext, caller: SignedIn, body: InvitationTokenInput
) -> None:
    await acceptance.accept_as_caller(context, caller, body.token)


@router.post("/sign-up", status_code=201)
async def accept_invitation_with_sign_up(
    context: RequestContext,
    body: InvitationSignUpInput,
    locale: RequestLocale,
    address: ClientAddress,
) -> SessionReply:
    return await acceptance.accept_with_sign_up(context, body, locale, address)


@router.post("/sign-in")
async def accept_invitation_with_sign_in(
    context: RequestContext, body: InvitationSignInInput, address: ClientAddress
) -> SessionReply:
    return await acceptance.accept_with_sign_in(context, body, address)


@page_router.get("/invitation/{token}")
async def show_invitation_page(
    context: RequestContext, token: str, locale: RequestLocale
) -> HTMLResponse:
    try:
        invitation = await acceptance.preview_invitation(context, token)
    except ApiError as error:
        return render_page(
            "invitations/templates/unavailable.html",
            locale,
            status_code=error.status,
            title=LocalizedText(en="Invitation", id="Undangan").translate(locale),
            message=error.message.translate(locale),
        )
    title = LocalizedText(
        en=f"Join {invitation.team_name}", id=f"Bergabung dengan {invitation.team_name}"
    )
    return render_app_link_page(locale, title=title, code=token, app_path=f"invitation/{token}")
