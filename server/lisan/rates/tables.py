"""The table of rate snapshots."""

from datetime import date, datetime

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from lisan.database import Base


class RateSnapshot(Base):
    __tablename__ = "rate_snapshots"

    id: Mapped[int] = mapped_column(primary_key=True)
    rates: Mapped[dict[str, float]] = mapped_column(JSONB)
    feed_date: Mapped[date]
    fetched_at: Mapped[datetime]
