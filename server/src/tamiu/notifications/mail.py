"""Queues e-mail in the transaction that causes it."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.i18n import Locale, LocalizedText
from tamiu.core.pages import render_template
from tamiu.notifications.models import MessageChannel, OutgoingMessage


@dataclass(frozen=True)
class EmailContent:
    subject: LocalizedText
    paragraphs: Sequence[LocalizedText]
    code: str | None = None
    link_url: str | None = None
    # The user whose name or words the text holds. Deleting that account deletes the message.
    quoted_user_id: UUID | None = None


def queue_email(context: Context, address: str, locale: Locale, content: EmailContent) -> None:
    subject = content.subject.translate(locale)
    paragraphs = [paragraph.translate(locale) for paragraph in content.paragraphs]
    html = render_template(
        "notifications/templates/email.html",
        locale,
        subject=subject,
        paragraphs=paragraphs,
        code=content.code,
        link_url=content.link_url,
    )
    context.db.add(
        OutgoingMessage(
            channel=MessageChannel.EMAIL,
            address=address,
            subject=subject,
            text="\n\n".join(filter(None, [*paragraphs, content.code, content.link_url])),
            html=html,
            quoted_user_id=content.quoted_user_id,
            due_at=get_now(),
        )
    )
