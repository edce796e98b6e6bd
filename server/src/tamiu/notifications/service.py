"""Creates notifications in the transaction that causes them. `jobs` delivers them."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Insert, Select, bindparam, func, insert, select

from tamiu.access.account_lock import add_account_lock
from tamiu.accounts.models import User
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.database import Base
from tamiu.core.i18n import LocalizedText
from tamiu.notifications.mail import EmailContent, queue_email
from tamiu.notifications.models import Notification
from tamiu.notifications.sms import queue_alert_sms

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


def build_notification_insert(recipients: Recipients) -> Insert:
    """A hot path builds this once, and executes it with `build_notification_parameters`."""
    table = Base.metadata.tables[Notification.__tablename__]
    names = ["kind", "title", "body", "data", "quoted_user_id", "created_at", "push_due_at"]
    rows = select(
        func.gen_random_uuid(),
        User.id,
        *(bindparam(f"notification_{name}", type_=table.columns[name].type) for name in names),
    ).where(User.id.in_(recipients))
    return insert(table).from_select(["id", "user_id", *names], add_account_lock(rows))


def build_notification_parameters(content: NotificationContent) -> dict[str, object]:
    now = get_now()
    return {
        "notification_kind": content.kind,
        "notification_title": content.title,
        "notification_body": content.body,
        "notification_data": {key: str(value) for key, value in content.data.items()},
        "notification_quoted_user_id": content.quoted_user_id,
        "notification_created_at": now,
        "notification_push_due_at": now,
    }


async def notify_users(
    context: Context, recipients: Recipients, content: NotificationContent
) -> None:
    """Store one notification per recipient, with one statement."""
    await context.db.execute(
        build_notification_insert(recipients), build_notification_parameters(content)
    )


async def alert_users(
    context: Context,
    recipients: Recipients,
    content: NotificationContent,
    *,
    is_urgent: bool = False,
    include_sms: bool = True,
) -> None:
    """Notify, and also send e-mail and SMS, because a push reaches only a running app."""
    await notify_users(context, recipients, content)
    email = EmailContent(content.title, [content.body], quoted_user_id=content.quoted_user_id)
    for user in await context.db.scalars(select(User).where(User.id.in_(recipients))):
        if user.email:
            queue_email(context, user.email, user.locale, email)
        if include_sms and user.phone and context.adapters.sms_sender:
            title, body = content.title.translate(user.locale), content.body.translate(user.locale)
            text = f"Tamiu: {title}. {body}"
            await queue_alert_sms(
                context, user.phone, text, content.quoted_user_id, is_urgent=is_urgent
            )
