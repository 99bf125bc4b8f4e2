"""Storage and retrieval of rate snapshots."""

from datetime import UTC, datetime, time, timedelta

from sqlalchemy import Engine, delete, select
from sqlalchemy.orm import Session

from lisan.rates.errors import RateFeedError
from lisan.rates.feed import FeedRates, RateFeed
from lisan.rates.tables import RateSnapshot

MAX_SNAPSHOT_COUNT = 168
MIN_CURRENCY_COUNT_RATIO = 0.9
# Central banks publish nothing over a weekend with a holiday on each side.
MAX_FEED_AGE = timedelta(days=4)


def refresh_snapshot(database: Engine, feed: RateFeed, *, allow_fewer_currencies: bool = False) -> FeedRates:
    """Store the feed's rates as the latest snapshot and delete the oldest, or raise `RateFeedError`."""
    fetched = feed.fetch_rates()
    with Session(database) as session, session.begin():
        latest = get_latest_snapshot(session)
        if latest and not allow_fewer_currencies and len(fetched.rates) < len(latest.rates) * MIN_CURRENCY_COUNT_RATIO:
            raise RateFeedError(
                f"the feed returned {len(fetched.rates)} currencies, but the latest snapshot has {len(latest.rates)}"
            )
        session.add(RateSnapshot(rates=fetched.rates, feed_date=fetched.date, fetched_at=datetime.now(UTC)))
        expired_ids = select(RateSnapshot.id).order_by(RateSnapshot.id.desc()).offset(MAX_SNAPSHOT_COUNT)
        session.execute(delete(RateSnapshot).where(RateSnapshot.id.in_(expired_ids)))
    return fetched


def get_latest_snapshot(session: Session) -> RateSnapshot | None:
    return session.scalar(select(RateSnapshot).order_by(RateSnapshot.id.desc()).limit(1))


def get_effective_time(snapshot: RateSnapshot) -> datetime:
    """Return the time of the fetch, or the feed's date if the rates were already old when they were fetched."""
    fetched_at = snapshot.fetched_at.astimezone(UTC).replace(microsecond=0)
    if fetched_at.date() - snapshot.feed_date > MAX_FEED_AGE:
        return datetime.combine(snapshot.feed_date, time.min, UTC)
    return fetched_at
