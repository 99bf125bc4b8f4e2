"""Alembic's environment. `lisan migrate` passes an engine; the `alembic` command reads DATABASE_URL."""

import os

from alembic import context

import lisan.packs.tables
import lisan.rates.tables  # noqa: F401  Importing a table registers it with Base.metadata.
from lisan.database import Base, create_database_engine

engine = context.config.attributes.get("engine") or create_database_engine(os.environ["DATABASE_URL"])

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
