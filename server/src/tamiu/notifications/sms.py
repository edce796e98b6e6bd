"""Queues alert SMS within a daily total. An alert past it still goes by push and e-mail."""

import logging
from datetime import timedelta
from uuid import UUID

from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.notifications.models import MessageChannel, OutgoingMessage
from tamiu.throttling.service import RateLimit, increment_counter

logger = logging.getLogger(__name__)


async def queue_alert_sms(
    context: Context, phone: str, text: str, quoted_user_id: UUID | None, *, is_urgent: bool
) -> None:
    if await reserve_sms(context, is_urgent=is_urgent):
        context.db.add(
            OutgoingMessage(
                channel=MessageChannel.SMS,
                address=phone,
                text=text,
                quoted_user_id=quoted_user_id,
                due_at=get_now(),
            )
        )


async def reserve_sms(context: Context, *, is_urgent: bool) -> bool:
    """Count one SMS, and return whether it may be sent."""
    setting_name, max_count = (
        ("SMS_URGENT_ALERT_DAILY_LIMIT", context.settings.sms_urgent_alert_daily_limit)
        if is_urgent
        else ("SMS_ALERT_DAILY_LIMIT", context.settings.sms_alert_daily_limit)
    )
    daily_total = RateLimit(setting_name, max_count, timedelta(days=1))
    if await increment_counter(context, daily_total, "all"):
        logger.warning("An alert SMS was not sent: %s=%d is used up", setting_name, max_count)
        return False
    return True
