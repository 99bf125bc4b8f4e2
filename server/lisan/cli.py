"""The `lisan` command."""

import click

from lisan.database import migrate_database
from lisan.engine.commands import install_models
from lisan.resources import Resources, create_resources
from lisan.settings import Settings
from lisan.worker import create_worker


@click.group()
@click.pass_context
def cli(context: click.Context) -> None:
    """Administer a Lisan server. Settings come from the environment."""
    if context.obj is None:
        context.obj = create_resources(Settings())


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


cli.add_command(install_models)
