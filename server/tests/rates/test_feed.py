import json
from datetime import date

import pytest
from pydantic import HttpUrl, SecretStr

from dev.fake_rate_feed import FakeRateFeed
from lisan.rates.errors import RateFeedError
from lisan.rates.feed import HttpRateFeed, parse_feed


def create_row(**overrides):
    return {"date": "2026-09-29", "base": "USD", "quote": "TRY", "rate": 32.5} | overrides


def parse_rows(*rows):
    return parse_feed(json.dumps(rows).encode())


def test_fetch_requests_usd_rates_below_the_base_url(feed):
    HttpRateFeed(HttpUrl(f"{feed.url}/fx/"), key=None).fetch_rates()

    assert feed.requests[0].path == "/fx/v2/rates?base=USD"


@pytest.mark.parametrize(("key", "expected_header"), [(SecretStr("abc"), "Bearer abc"), (None, None)])
def test_fetch_sends_the_optional_key_as_a_bearer_token(feed, key, expected_header):
    HttpRateFeed(HttpUrl(feed.url), key).fetch_rates()

    assert feed.requests[0].headers["Authorization"] == expected_header


def test_fetch_reports_an_error_status(feed):
    feed.queued_statuses = [502]

    with pytest.raises(RateFeedError, match="status 502"):
        HttpRateFeed(HttpUrl(feed.url), key=None).fetch_rates()


def test_fetch_reports_a_refused_connection(unused_port):
    with pytest.raises(RateFeedError, match="ConnectError"):
        HttpRateFeed(HttpUrl(f"http://127.0.0.1:{unused_port}"), key=None).fetch_rates()


def test_parse_adds_the_base_currency():
    assert parse_rows(create_row(rate=32)).rates == {"TRY": 32, "USD": 1}


@pytest.mark.parametrize("outlier_date", ["2026-09-01", "2026-10-20"])
def test_parse_takes_the_date_of_most_rows(outlier_date):
    parsed = parse_rows(create_row(), create_row(quote="EUR"), create_row(quote="AED", date=outlier_date))

    assert parsed.date == date(2026, 9, 29)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("rate", 0),
        ("rate", -0.92),
        ("rate", float("nan")),
        ("rate", float("inf")),
        ("rate", None),
        ("rate", True),
        ("base", "EUR"),
        ("quote", "euro"),
        ("date", "yesterday"),
    ],
)
def test_parse_names_the_invalid_field(field, value):
    with pytest.raises(RateFeedError, match=rf"1\.{field}: "):
        parse_rows(create_row(), create_row(**{"quote": "EUR", field: value}))


def test_parse_requires_the_turkish_lira():
    with pytest.raises(RateFeedError, match="no TRY rate"):
        parse_rows(create_row(quote="EUR"))


def test_fake_feed_has_more_than_160_currencies():
    assert len(FakeRateFeed().fetch_rates().rates) == 169
