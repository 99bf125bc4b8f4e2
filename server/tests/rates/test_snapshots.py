from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from lisan.rates.tables import RateSnapshot


def test_rates_are_unavailable_before_the_first_refresh(client):
    response = client.get("/rates")

    assert (response.status_code, response.json()["code"]) == (503, "rates_unavailable")


def test_rates_come_from_the_latest_refresh(client, feed, run_command):
    run_command("refresh-rates")
    feed.set_rates({"EUR": 0.93, "TRY": 33.25})
    run_command("refresh-rates")

    body = client.get("/rates").json()

    assert (body["base"], body["rates"]) == ("USD", {"EUR": 0.93, "TRY": 33.25, "USD": 1})


def test_fetched_at_is_the_time_of_the_fetch_for_rates_of_four_days_ago(client, feed, run_command):
    feed.set_rates({"TRY": 32.5}, age_days=4)
    start_time = datetime.now(UTC).replace(microsecond=0)
    run_command("refresh-rates")

    fetched_at = datetime.fromisoformat(client.get("/rates").json()["fetchedAt"])

    assert start_time <= fetched_at <= datetime.now(UTC)


def test_fetched_at_is_the_feed_date_for_rates_of_five_days_ago(client, feed, run_command):
    feed.set_rates({"TRY": 32.5}, age_days=5)
    run_command("refresh-rates")

    assert client.get("/rates").json()["fetchedAt"] == f"{feed.date}T00:00:00Z"


@pytest.mark.parametrize("body", ["", "[]", "{}", "<html>Maintenance</html>", '[{"date": "2026-09-29", "base": "US'])
def test_malformed_response_does_not_replace_the_snapshot(client, feed, run_command, body):
    run_command("refresh-rates")
    feed.body = body

    result = run_command("refresh-rates")

    assert "the feed's response is invalid" in result.stderr
    assert client.get("/rates").json()["rates"] == {"EUR": 0.92, "TRY": 32.5, "USD": 1}


def test_much_smaller_response_does_not_replace_the_snapshot(client, feed, run_command):
    run_command("refresh-rates")
    feed.set_rates({"TRY": 40})

    result = run_command("refresh-rates")

    assert result.stderr == "Error: the feed returned 2 currencies, but the latest snapshot has 3\n"
    assert client.get("/rates").json()["rates"]["TRY"] == 32.5


def test_operator_can_accept_a_smaller_response(client, feed, run_command):
    run_command("refresh-rates")
    feed.set_rates({"TRY": 40})

    run_command("refresh-rates", "--allow-fewer-currencies")

    assert client.get("/rates").json()["rates"] == {"TRY": 40, "USD": 1}


def test_refresh_deletes_the_oldest_snapshots(resources, feed, run_command, monkeypatch):
    monkeypatch.setattr("lisan.rates.service.MAX_SNAPSHOT_COUNT", 2)

    for rate in (31, 32, 33):
        feed.set_rates({"TRY": rate})
        run_command("refresh-rates")

    with resources.database.connect() as connection:
        assert sorted(rates["TRY"] for rates in connection.scalars(select(RateSnapshot.rates))) == [32, 33]


def test_refresh_command_needs_no_redis(run_command, unused_port):
    result = run_command("refresh-rates", redis_url=f"redis://127.0.0.1:{unused_port}")

    assert result.stdout.startswith("Stored 3 exchange rates")
