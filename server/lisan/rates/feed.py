"""The client of a rate feed in the format of Frankfurter v2."""

import datetime
import statistics
from dataclasses import dataclass
from typing import Annotated, Final, Literal, Protocol

import httpx
from pydantic import BaseModel, Field, HttpUrl, SecretStr, TypeAdapter, ValidationError

from lisan.errors import describe_validation_error
from lisan.rates.errors import RateFeedError

BASE_CURRENCY: Final = "USD"
REQUIRED_CURRENCY = "TRY"
FEED_TIMEOUT = httpx.Timeout(20, connect=5)


@dataclass(frozen=True)
class FeedRates:
    date: datetime.date
    rates: dict[str, float]
    """Units of each currency for one unit of `BASE_CURRENCY`."""


class RateFeed(Protocol):
    def fetch_rates(self) -> FeedRates:
        """Return the latest rates, or raise `RateFeedError`."""


class HttpRateFeed:
    def __init__(self, base_url: HttpUrl, key: SecretStr | None) -> None:
        self._url = f"{str(base_url).rstrip('/')}/v2/rates"
        self._headers = {"Authorization": f"Bearer {key.get_secret_value()}"} if key else {}

    def fetch_rates(self) -> FeedRates:
        try:
            response = httpx.get(
                self._url,
                params={"base": BASE_CURRENCY},
                headers=self._headers,
                timeout=FEED_TIMEOUT,
                follow_redirects=True,
            )
        except httpx.HTTPError as error:
            raise RateFeedError(f"the request to RATES_FEED_URL failed with {type(error).__name__}") from error
        if not response.is_success:
            raise RateFeedError(f"the feed answered {response.url.path} with status {response.status_code}")
        return parse_feed(response.content)


class _FeedRow(BaseModel):
    date: datetime.date
    base: Literal["USD"]
    quote: str = Field(pattern="^[A-Z]{3}$")
    rate: float = Field(gt=0, allow_inf_nan=False)


_FEED_ROWS: TypeAdapter[list[_FeedRow]] = TypeAdapter(Annotated[list[_FeedRow], Field(min_length=1)])


def parse_feed(content: bytes) -> FeedRates:
    """Parse a response body. One invalid row rejects all of it."""
    try:
        rows = _FEED_ROWS.validate_json(content, strict=True)
    except ValidationError as error:
        raise RateFeedError(f"the feed's response is invalid: {describe_validation_error(error.errors())}") from None
    rates = {row.quote: row.rate for row in rows} | {BASE_CURRENCY: 1.0}
    if REQUIRED_CURRENCY not in rates:
        raise RateFeedError(f"the feed's response has no {REQUIRED_CURRENCY} rate")
    # Each row has its own observation date. With the median, a few current rows cannot hide a stalled feed,
    # and a few rarely quoted currencies do not make the others look old.
    return FeedRates(date=statistics.median_low(row.date for row in rows), rates=rates)
