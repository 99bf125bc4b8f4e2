"""Create the tables of rate snapshots and packs."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "rate_snapshots",
        sa.Column("id", sa.Integer, primary_key=True),
        sa.Column("rates", JSONB, nullable=False),
        sa.Column("feed_date", sa.Date, nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "packs",
        sa.Column("lang_pair", sa.String, primary_key=True),
        sa.Column("required_lang_pair", sa.String),
        sa.Column("version", sa.Integer, nullable=False),
        sa.Column("format_version", sa.Integer, nullable=False),
        sa.Column("size_bytes", sa.Integer, nullable=False),
        sa.Column("installed_size_bytes", sa.Integer, nullable=False),
        sa.Column("sha256", sa.String, nullable=False),
        sa.Column("content_sha256", sa.String, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("packs")
    op.drop_table("rate_snapshots")
