"""A rate feed with the fixed figures of usd_rates.json. Their date is old, so the app labels them stale."""

import dataclasses
from pathlib import Path

from pydantic import TypeAdapter

from dev.settings import FAKE_RATES_FEED_URL
from lisan.rates.feed import FeedRates
from lisan.resources import Resources, create_resources
from lisan.settings import Settings

RATES_PATH = Path(__file__).parent / "usd_rates.json"


class FakeRateFeed:
    def fetch_rates(self) -> FeedRates:
        return TypeAdapter(FeedRates).validate_json(RATES_PATH.read_bytes())


def create_dev_resources(settings: Settings) -> Resources:
    """Create the resources, with the fake feed unless RATES_FEED_URL names a real one."""
    resources = create_resources(settings)
    if settings.rates_feed_url == FAKE_RATES_FEED_URL:
        return dataclasses.replace(resources, rate_feed=FakeRateFeed())
    return resources
