from datetime import timedelta

from tamiu.accounts import codes
from tamiu.accounts.errors import NameRequiredError, PhoneSignInDisabledError, SmsNotSentError
from tamiu.accounts.models import User
from tamiu.accounts.schemas import PhoneSignInInput, SessionReply
from tamiu.accounts.service import find_user
from tamiu.accounts.sessions import create_session
from tamiu.adapters.errors import DeliveryError
from tamiu.context import Context
from tamiu.core.i18n import Locale, LocalizedText
from tamiu.throttling.service import RateLimit, count_attempt


async def send_phone_code(
    context: Context, phone: str, locale: Locale, client_address: str
) -> None:
    sms_sender = context.adapters.sms_sender
    if sms_sender is None:
        raise PhoneSignInDisabledError
    await codes.throttle_code_request(context, phone, client_address)
    daily_total = RateLimit("sms_total", context.settings.sms_daily_limit, timedelta(days=1))
    await count_attempt(context, daily_total, "all")
    code = await codes.issue_code(context, phone)
    text = LocalizedText(
        en=f"{code} is your Tamiu code. It is valid for {codes.CODE_LIFETIME_MINUTES} minutes.",
        id=f"{code} adalah kode Tamiu Anda. Berlaku {codes.CODE_LIFETIME_MINUTES} menit.",
    )
    # Sent now and not queued, because the user is waiting and must hear of a failure.
    try:
        await sms_sender.send(phone, text.translate(locale))
    except DeliveryError as error:
        raise SmsNotSentError from error


async def sign_in_by_phone(
    context: Context, credentials: PhoneSignInInput, locale: Locale
) -> SessionReply:
    """Sign in, creating the account if the number is new."""
    await codes.consume_code(context, credentials.phone, credentials.code)
    user = await find_user(context, credentials.phone)
    if user is None:
        if credentials.name is None:
            # The rollback restores the code, so the same one works with a name.
            raise NameRequiredError
        user = User(
            auth_id=credentials.phone, phone=credentials.phone, name=credentials.name, locale=locale
        )
        context.db.add(user)
        await context.db.flush()
    return create_session(context, user.id)
