"""The scheduled refresh of the exchange rates."""

from datetime import UTC, datetime, timedelta

from sqlalchemy.exc import OperationalError

from lisan.rates.errors import RateFeedError
from lisan.rates.outage import clear_outage, record_failure
from lisan.rates.service import refresh_snapshot
from lisan.resources import Resources

REFRESH_TASK_NAME = "rates.refresh"
REFRESH_INTERVAL = timedelta(hours=1)
# The delays double from 1 s, so the last retry runs within 17 minutes, before the next scheduled refresh.
MAX_RETRY_COUNT = 10


def register_rate_tasks(resources: Resources) -> None:
    @resources.celery.task(
        name=REFRESH_TASK_NAME,
        shared=False,
        autoretry_for=(RateFeedError, OperationalError),
        retry_backoff=True,
        retry_jitter=False,
        max_retries=MAX_RETRY_COUNT,
    )
    def refresh_rates() -> None:
        try:
            refresh_snapshot(resources.database, resources.rate_feed)
        except Exception as error:
            record_failure(resources, error, datetime.now(UTC))
            raise
        clear_outage(resources)

    resources.celery.conf.beat_schedule[REFRESH_TASK_NAME] = {
        "task": REFRESH_TASK_NAME,
        "schedule": REFRESH_INTERVAL,
        # Jobs that were queued while no worker ran are dropped instead of running in a burst.
        "options": {"expires": REFRESH_INTERVAL.total_seconds()},
    }
