from datetime import UTC, datetime, timedelta

import pytest

from lisan.rates.errors import RateFeedError
from lisan.rates.outage import clear_outage, record_failure

START_TIME = datetime(2026, 10, 1, 9, 30, tzinfo=UTC)


@pytest.fixture
def settings(settings, inbox):
    return settings.model_copy(update={"smtp": inbox.settings})


def record_failures(resources, *elapsed_hours):
    for hours in elapsed_hours:
        record_failure(resources, RateFeedError("status 502"), START_TIME + timedelta(hours=hours))


def test_no_mail_is_sent_in_the_first_24_hours(resources, inbox):
    record_failures(resources, 0, 23.9)

    assert inbox.messages == []


def test_operator_gets_one_mail_for_an_outage(resources, inbox):
    record_failures(resources, 0, 24, 25, 72)

    assert [message["To"] for message in inbox.messages] == ["Lisan operator <operator@example.com>"]


def test_mail_names_the_start_and_the_latest_error(resources, inbox):
    record_failures(resources, 0, 24)

    assert inbox.messages[0].get_body().get_content().splitlines() == [
        "Every refresh has failed since 2026-10-01 09:30 UTC.",
        "",
        "Latest error: status 502",
    ]


def test_success_restarts_the_24_hours(resources, inbox):
    record_failures(resources, 0)
    clear_outage(resources)

    record_failures(resources, 2, 25)

    assert inbox.messages == []


def test_second_outage_gets_its_own_mail(resources, inbox):
    record_failures(resources, 0, 24)
    clear_outage(resources)

    record_failures(resources, 30, 54)

    assert len(inbox.messages) == 2


def test_refused_mail_is_sent_after_the_next_failure(resources, inbox):
    inbox.is_accepting = False
    record_failures(resources, 0, 24)
    inbox.is_accepting = True

    record_failures(resources, 25)

    assert len(inbox.messages) == 1


def test_no_mail_is_sent_without_smtp_settings(resources, inbox):
    resources.settings.smtp = None

    record_failures(resources, 0, 24)

    assert inbox.messages == []
