"""Creates notifications in the transaction that causes them. `jobs` delivers them."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, func, insert, literal, select

from tamiu.accounts.models import User
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.i18n import LocalizedText
from tamiu.notifications.mail import EmailContent, queue_email, queue_sms
from tamiu.notifications.models import Notification

Recipients = Select[UUID] | Collection[UUID]


@dataclass(frozen=True)
class NotificationContent:
    # `kind` and `data` tell the app which screen a tap opens.
    kind: str
    title: LocalizedText
    body: LocalizedText
    data: Mapping[str, UUID | str]
    # The user whose name or words the text holds. Deleting that account deletes the notification.
    quoted_user_id: UUID | None = None


async def notify_users(
    context: Context, recipients: Recipients, content: NotificationContent
) -> None:
    """Store one notification per recipient, with one statement."""
    now = get_now()
    values = {
        "kind": content.kind,
        "title": content.title,
        "body": content.body,
        "data": {key: str(value) for key, value in content.data.items()},
        "quoted_user_id": content.quoted_user_id,
        "created_at": now,
        "push_due_at": now,
    }
    columns = Notification.__table__.columns
    rows = select(
        func.gen_random_uuid(),
        User.id,
        *(literal(value, columns[name].type) for name, value in values.items()),
    ).where(User.id.in_(recipients), User.auth_id.is_not(None))
    await context.db.execute(insert(Notification).from_select(["id", "user_id", *values], rows))


async def alert_users(
    context: Context, recipients: Recipients, content: NotificationContent
) -> None:
    """Notify, and also send e-mail and SMS, because a push reaches only a running app."""
    await notify_users(context, recipients, content)
    email = EmailContent(content.title, [content.body], quoted_user_id=content.quoted_user_id)
    for user in await context.db.scalars(select(User).where(User.id.in_(recipients))):
        if user.email:
            queue_email(context, user.email, user.locale, email)
        if user.phone and context.adapters.sms_sender:
            title, body = content.title.translate(user.locale), content.body.translate(user.locale)
            queue_sms(context, user.phone, f"Tamiu: {title}. {body}", content.quoted_user_id)
