"""`GET /rates`."""

from datetime import datetime
from typing import Literal

from fastapi import APIRouter
from pydantic import Field

from lisan.dependencies import SessionDep
from lisan.rates.errors import RatesUnavailableError
from lisan.rates.feed import BASE_CURRENCY
from lisan.rates.service import MAX_FEED_AGE, get_effective_time, get_latest_snapshot
from lisan.schemas import CamelCaseModel

router = APIRouter(tags=["rates"])


class RatesResponse(CamelCaseModel):
    base: Literal["USD"]
    rates: dict[str, float] = Field(description="Units of each currency for one unit of `base`, by ISO 4217 code.")
    fetched_at: datetime = Field(
        description=f"The time of the fetch, or the feed's own date if that was over {MAX_FEED_AGE.days} days earlier."
    )


@router.get("/rates")
def get_rates(session: SessionDep) -> RatesResponse:
    """Return the latest snapshot of exchange rates."""
    snapshot = get_latest_snapshot(session)
    if snapshot is None:
        raise RatesUnavailableError("no exchange rates have been fetched yet")
    return RatesResponse(base=BASE_CURRENCY, rates=snapshot.rates, fetched_at=get_effective_time(snapshot))
