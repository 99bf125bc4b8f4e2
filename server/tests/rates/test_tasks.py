"""The refresh job in a real Celery worker."""

from datetime import UTC, datetime, timedelta
from unittest.mock import Mock

from celery.beat import Service

from lisan.rates.errors import RateFeedError
from lisan.rates.outage import record_failure
from lisan.rates.tasks import REFRESH_TASK_NAME
from lisan.worker import create_worker


def start_outage_yesterday(resources):
    record_failure(resources, RateFeedError("status 502"), datetime.now(UTC) - timedelta(hours=24))


def test_beat_refreshes_the_rates_an_hour_after_its_last_run(resources, client, start_worker, wait_until):
    scheduler = Service(create_worker(resources)).get_scheduler()
    scheduler.schedule[REFRESH_TASK_NAME].last_run_at -= timedelta(hours=1)
    scheduler.close()

    start_worker("--beat")

    assert wait_until(lambda: client.get("/rates").json().get("rates")) == {"EUR": 0.92, "TRY": 32.5, "USD": 1}


def test_job_retries_until_the_feed_recovers(resources, client, feed, start_worker, wait_until):
    feed.queued_statuses = [502, 503]
    start_worker()

    resources.celery.send_task(REFRESH_TASK_NAME)

    wait_until(lambda: client.get("/rates").is_success)
    assert len(feed.requests) == 3


def test_failed_job_mails_the_operator_after_24_hours(resources, feed, inbox, start_worker, wait_until):
    start_outage_yesterday(resources)
    feed.body = "[]"
    start_worker(
        environment={
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(inbox.settings.port),
            "SMTP_SECURITY": "none",
            "SMTP_SENDER": "lisan@example.com",
            "SMTP_RECIPIENT": "operator@example.com",
        }
    )

    resources.celery.send_task(REFRESH_TASK_NAME)

    assert wait_until(lambda: inbox.messages)[0]["Subject"] == "Lisan cannot refresh its exchange rates"


def test_unexpected_error_counts_as_a_failed_refresh(resources, inbox, monkeypatch):
    resources.settings.smtp = inbox.settings
    start_outage_yesterday(resources)
    monkeypatch.setattr(resources.rate_feed, "fetch_rates", Mock(side_effect=ValueError))

    create_worker(resources).tasks[REFRESH_TASK_NAME].apply()

    assert len(inbox.messages) == 1


def test_successful_job_ends_the_outage(resources, start_worker, wait_until):
    start_outage_yesterday(resources)
    (outage_key,) = resources.redis.keys(f"{resources.settings.redis_prefix}:*")
    start_worker()

    resources.celery.send_task(REFRESH_TASK_NAME)

    assert wait_until(lambda: not resources.redis.exists(outage_key))
