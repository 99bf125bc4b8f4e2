"""PostgreSQL access: the engine, the base class of the tables, and migrations."""

from datetime import datetime
from typing import Any, ClassVar

from alembic import command
from alembic.config import Config
from sqlalchemy import DateTime, Engine, create_engine, make_url
from sqlalchemy.orm import DeclarativeBase

CONNECT_TIMEOUT_SECONDS = 2


class Base(DeclarativeBase):
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True)}


def create_database_engine(database_url: str) -> Engine:
    """Create a lazily connecting engine that replaces connections lost in a database restart."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_pre_ping=True,
        pool_timeout=CONNECT_TIMEOUT_SECONDS,
        # Without tcp_user_timeout, a query to a host that has vanished blocks for minutes.
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "tcp_user_timeout": CONNECT_TIMEOUT_SECONDS * 1000},
    )


def create_migration_config(engine: Engine) -> Config:
    config = Config()
    config.set_main_option("script_location", "lisan:migrations")
    config.attributes["engine"] = engine
    return config


def migrate_database(engine: Engine) -> None:
    """Apply every pending Alembic migration."""
    command.upgrade(create_migration_config(engine), "head")
