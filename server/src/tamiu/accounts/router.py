from fastapi import APIRouter

from tamiu.access.dependencies import ClientAddress, RequestLocale, SignedIn
from tamiu.accounts import phone_sign_in, service, sessions
from tamiu.accounts.schemas import (
    PasswordResetCodeInput,
    PasswordResetInput,
    PhoneCodeInput,
    PhoneSignInInput,
    SessionReply,
    SignInInput,
    SignInOptionsReply,
    SignUpInput,
)
from tamiu.context import RequestContext

router = APIRouter(prefix="/auth", tags=["accounts"])


@router.get("/options")
async def get_sign_in_options(context: RequestContext) -> SignInOptionsReply:
    return SignInOptionsReply(phone_sign_in=context.adapters.sms_sender is not None)


@router.post("/sign-up", status_code=201)
async def sign_up(
    context: RequestContext, body: SignUpInput, locale: RequestLocale, address: ClientAddress
) -> SessionReply:
    return await service.sign_up(context, body, locale, address)


@router.post("/sign-in")
async def sign_in(
    context: RequestContext, body: SignInInput, address: ClientAddress
) -> SessionReply:
    return await service.sign_in(context, body, address)


@router.post("/sign-out", status_code=204)
async def sign_out(context: RequestContext, caller: SignedIn) -> None:
    await sessions.revoke_session(context, caller)


@router.post("/phone-codes", status_code=204)
async def send_phone_code(
    context: RequestContext, body: PhoneCodeInput, locale: RequestLocale, address: ClientAddress
) -> None:
    await phone_sign_in.send_phone_code(context, body.phone, locale, address)


@router.post("/phone-sign-in")
async def sign_in_by_phone(
    context: RequestContext, body: PhoneSignInInput, locale: RequestLocale
) -> SessionReply:
    """A new number without `name` gets 409 `name_required`, and its code stays valid."""
    return await phone_sign_in.sign_in_by_phone(context, body, locale)


@router.post("/password-reset-codes", status_code=204)
async def send_password_reset_code(
    context: RequestContext,
    body: PasswordResetCodeInput,
    locale: RequestLocale,
    address: ClientAddress,
) -> None:
    await service.send_password_reset_code(context, body.email, locale, address)


@router.post("/password-reset")
async def reset_password(context: RequestContext, body: PasswordResetInput) -> SessionReply:
    return await service.reset_password(context, body)
