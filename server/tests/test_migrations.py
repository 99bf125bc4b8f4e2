from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.isolation import create_isolated_settings
from lisan.database import Base, create_database_engine, create_migration_config


def test_migrations_produce_the_declared_tables(resources):
    with resources.database.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_downgrade_removes_every_table():
    with create_isolated_settings() as settings:
        engine = create_database_engine(str(settings.database_url))

        command.downgrade(create_migration_config(engine), "base")

        assert inspect(engine).get_table_names() == ["alembic_version"]
        engine.dispose()
