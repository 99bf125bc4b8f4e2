"""The `lisan` command."""

from typing import Any

import click
from kombu.exceptions import OperationalError as BrokerError
from pydantic import ValidationError
from sqlalchemy.exc import DatabaseError

from lisan.database import migrate_database
from lisan.engine.commands import install_models
from lisan.errors import LisanError
from lisan.packs.commands import build_packs
from lisan.rates.commands import refresh_rates
from lisan.resources import Resources, create_resources
from lisan.settings import Settings
from lisan.worker import create_worker


class ErrorReportingGroup(click.Group):
    """A command group that reports an expected failure in a message instead of a traceback."""

    def invoke(self, ctx: click.Context) -> Any:
        try:
            return super().invoke(ctx)
        except LisanError as error:
            raise click.ClickException(str(error)) from error
        except DatabaseError as error:
            advice = "check DATABASE_URL, and that `lisan migrate` has run"
            raise click.ClickException(f"PostgreSQL is not usable; {advice}.\n{error.orig}") from error
        except BrokerError as error:
            raise click.ClickException(f"Redis is not usable; check REDIS_URL.\n{error}") from error


@click.group(cls=ErrorReportingGroup)
@click.pass_context
def cli(context: click.Context) -> None:
    """Administer a Lisan server. Settings come from the environment."""
    if context.obj is None:
        context.obj = create_resources(_read_settings())


@cli.command("migrate")
@click.pass_obj
def apply_migrations(resources: Resources) -> None:
    """Apply the pending database migrations."""
    migrate_database(resources.database)


@cli.command("celery", context_settings={"ignore_unknown_options": True})
@click.argument("arguments", nargs=-1, type=click.UNPROCESSED)
@click.pass_obj
def run_celery(resources: Resources, arguments: tuple[str, ...]) -> None:
    """Run a Celery command with Lisan's jobs, such as `worker` or `beat`."""
    create_worker(resources).start(list(arguments))


def _read_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{'_'.join(map(str, detail['loc'])).upper()}: {detail['msg']}" for detail in error.errors()]
        raise click.ClickException("\n".join(["invalid environment variables", *problems])) from error


cli.add_command(install_models)
cli.add_command(build_packs)
cli.add_command(refresh_rates)
