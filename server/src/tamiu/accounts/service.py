"""Sign-up, sign-in and password reset by e-mail."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tamiu.access.account_lock import add_account_lock
from tamiu.accounts import codes
from tamiu.accounts.errors import EmailTakenError, InvalidCredentialsError
from tamiu.accounts.models import User
from tamiu.accounts.passwords import hash_password, verify_password
from tamiu.accounts.schemas import PasswordResetInput, SessionReply, SignInInput, SignUpInput
from tamiu.accounts.sessions import create_session, revoke_all_sessions
from tamiu.context import Context
from tamiu.core.errors import InvalidFieldsError
from tamiu.core.i18n import Locale, LocalizedText
from tamiu.notifications.mail import EmailContent, queue_email
from tamiu.throttling.service import RateLimit, count_attempt, refund_attempt

# The limits per address are looser because a whole hotel shares one address.
SIGN_UP_ACCOUNT_LIMIT = RateLimit("sign_up_account", 10, timedelta(hours=1))
SIGN_UP_ADDRESS_LIMIT = RateLimit("sign_up_address", 300, timedelta(hours=1))
SIGN_IN_ACCOUNT_LIMIT = RateLimit("sign_in_account", 10, timedelta(minutes=15))
SIGN_IN_ADDRESS_LIMIT = RateLimit("sign_in_address", 100, timedelta(minutes=15))


async def find_user(context: Context, auth_id: str) -> User | None:
    return await context.db.scalar(add_account_lock(select(User).where(User.auth_id == auth_id)))


async def create_email_user(db: AsyncSession, account: SignUpInput, locale: Locale) -> User:
    user = await db.scalar(
        insert(User)
        .values(
            auth_id=account.email,
            email=account.email,
            name=account.name,
            locale=locale,
            password_hash=await hash_password(account.password),
        )
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user is None:
        raise EmailTakenError
    return user


async def throttle_sign_up(context: Context, email: str, client_address: str) -> None:
    await count_attempt(context, SIGN_UP_ADDRESS_LIMIT, client_address)
    await count_attempt(context, SIGN_UP_ACCOUNT_LIMIT, email)


async def sign_up(
    context: Context, account: SignUpInput, locale: Locale, client_address: str
) -> SessionReply:
    await throttle_sign_up(context, account.email, client_address)
    user = await create_email_user(context.db, account, locale)
    return create_session(context, user.id)


async def sign_in(context: Context, credentials: SignInInput, client_address: str) -> SessionReply:
    # Read first: counting commits, so no connection is held while the password is hashed.
    user = await find_user(context, credentials.email)
    await count_attempt(context, SIGN_IN_ADDRESS_LIMIT, client_address)
    await count_attempt(context, SIGN_IN_ACCOUNT_LIMIT, credentials.email)
    is_valid = await verify_password(credentials.password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise InvalidCredentialsError
    await refund_attempt(context, SIGN_IN_ADDRESS_LIMIT, client_address)
    await refund_attempt(context, SIGN_IN_ACCOUNT_LIMIT, credentials.email)
    return create_session(context, user.id)


async def send_password_reset_code(
    context: Context, email: str, locale: Locale, client_address: str
) -> None:
    await codes.throttle_code_request(context, email, client_address)
    code = await codes.issue_code(context, email)
    if await find_user(context, email) is None:
        return
    minutes = codes.CODE_LIFETIME_MINUTES
    content = EmailContent(
        subject=LocalizedText(en="Reset your Tamiu password", id="Atur ulang kata sandi Tamiu"),
        paragraphs=[
            LocalizedText(
                en=f"Enter this code in the app within {minutes} minutes. "
                "If you did not ask for it, you can ignore this e-mail.",
                id=f"Masukkan kode ini di aplikasi dalam {minutes} menit. "
                "Jika Anda tidak memintanya, abaikan e-mail ini.",
            )
        ],
        code=code,
    )
    queue_email(context, email, locale, content)


async def reset_password(context: Context, reset: PasswordResetInput) -> SessionReply:
    await codes.consume_code(context, reset.email, reset.code)
    user = await find_user(context, reset.email)
    if user is None:
        raise InvalidFieldsError({"code": codes.INVALID_CODE})
    user.password_hash = await hash_password(reset.password)
    await revoke_all_sessions(context, user.id)
    return create_session(context, user.id)
