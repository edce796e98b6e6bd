"""Bounds the cost of alert SMS. An alert past a limit still goes by push and e-mail."""

import logging
from datetime import timedelta

from tamiu.context import Context
from tamiu.throttling.service import RateLimit, increment_counter

logger = logging.getLogger(__name__)

# An urgent alert repeats until it is claimed, and one chat must not use up the daily total.
REPEAT_LIMIT = RateLimit("sms_alert_repeat", max_attempts=3, window=timedelta(hours=1))


async def reserve_alert_sms(context: Context, phone: str, text: str, *, is_urgent: bool) -> bool:
    """Count one SMS, and return whether it may be sent."""
    if await increment_counter(context, REPEAT_LIMIT, f"{phone}:{text}"):
        return False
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
