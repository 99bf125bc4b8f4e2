"""`python -m dev`: the `lisan` command with development defaults, and the commands that only developers need."""

import sys

import click
import psycopg
from redis import RedisError

from dev.databases import create_database
from dev.fake_rate_feed import create_dev_resources
from dev.settings import DevSettings
from lisan.cli import cli
from lisan.database import migrate_database
from lisan.ocr.tesseract import list_missing_languages
from lisan.resources import Resources


@cli.command("prepare-database")
@click.pass_obj
def prepare_database(resources: Resources) -> None:
    """Create the database if it is absent, and migrate it."""
    try:
        create_database(str(resources.settings.database_url))
    except psycopg.Error as error:
        raise click.ClickException(f"PostgreSQL is not usable. Start it, or set DATABASE_URL.\n{error}") from None
    migrate_database(resources.database)


@cli.command("check-redis")
@click.pass_obj
def check_redis(resources: Resources) -> None:
    """Exit with status 1 unless Redis answers."""
    try:
        resources.redis.ping()
    except RedisError as error:
        raise click.ClickException(f"Redis does not answer. Start it, or set REDIS_URL.\n{error}") from None


@cli.command("check-tesseract")
@click.pass_obj
def check_tesseract(resources: Resources) -> None:
    """Exit with status 1 if Tesseract lacks the data of a language that needs it."""
    if missing_languages := list_missing_languages(resources.settings):
        sys.exit(f"Tesseract has no data for: {', '.join(missing_languages)}")


cli(obj=create_dev_resources(DevSettings()))
