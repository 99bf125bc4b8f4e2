"""One mail to the operator for each long run of failed refreshes.

The state is a Redis hash, because an unreachable database is one of the failures to report.
"""

import logging
from datetime import datetime, timedelta

from lisan.mail import MailError, send_operator_mail
from lisan.resources import Resources

ALERT_DELAY = timedelta(hours=24)

logger = logging.getLogger(__name__)


def record_failure(resources: Resources, error: Exception, failed_at: datetime) -> None:
    """Start or continue an outage. Mail the operator when it has lasted `ALERT_DELAY`, if SMTP is configured."""
    redis, key, smtp_settings = resources.redis, _get_outage_key(resources), resources.settings.smtp
    redis.hsetnx(key, "started_at", failed_at.isoformat())
    started_at = datetime.fromisoformat(str(redis.hget(key, "started_at")))
    if smtp_settings is None or failed_at - started_at < ALERT_DELAY:
        return
    if not redis.hsetnx(key, "alerted_at", failed_at.isoformat()):
        return
    try:
        send_operator_mail(
            smtp_settings,
            subject="Lisan cannot refresh its exchange rates",
            body=f"Every refresh has failed since {started_at:%Y-%m-%d %H:%M %Z}.\n\nLatest error: {error}\n",
        )
    except MailError:
        logger.exception("The outage mail was not sent; the next failed refresh sends it again")
        redis.hdel(key, "alerted_at")


def clear_outage(resources: Resources) -> None:
    resources.redis.delete(_get_outage_key(resources))


def _get_outage_key(resources: Resources) -> str:
    return f"{resources.settings.redis_prefix}:rates_outage"
