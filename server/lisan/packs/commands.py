"""`lisan build-packs`."""

from collections.abc import Sequence

import click

from lisan.engine.errors import LanguageUnavailableError
from lisan.packs.content import PACK_LANGUAGES, get_lang_pair
from lisan.packs.service import build_pack, list_buildable_languages
from lisan.packs.tasks import BUILD_TASK_NAME
from lisan.resources import Resources


@click.command("build-packs")
@click.argument("languages", nargs=-1, type=click.Choice(PACK_LANGUAGES, case_sensitive=False), metavar="[LANGUAGE]...")
@click.option("--all", "build_all", is_flag=True, help="Build every pack whose models are installed or in a directory.")
@click.option("--queue", "use_queue", is_flag=True, help="Queue one job for each pack, for the workers to build.")
@click.pass_obj
def build_packs(resources: Resources, languages: Sequence[str], build_all: bool, use_queue: bool) -> None:
    """Build the offline pack between Turkish and each LANGUAGE code. No model is downloaded."""
    if build_all:
        languages = list_buildable_languages(resources)
        if not languages:
            click.echo("No pack was built, because no language has both of its models. Run install-models.", err=True)
    elif not languages:
        raise click.UsageError("pass at least one LANGUAGE code, or --all")

    if use_queue:
        _queue_builds(resources, languages)
    else:
        _run_builds(resources, languages)


def _queue_builds(resources: Resources, languages: Sequence[str]) -> None:
    for language in languages:
        resources.celery.send_task(BUILD_TASK_NAME, [language])
        click.echo(f"{get_lang_pair(language)}: queued")


def _run_builds(resources: Resources, languages: Sequence[str]) -> None:
    failures = []
    for language in languages:
        try:
            pack = build_pack(resources, language)
        except LanguageUnavailableError as error:
            failures.append(f"{get_lang_pair(language)}: {error}")
        else:
            click.echo(f"{pack.lang_pair}: version {pack.version}, {pack.size_bytes / 1e6:.1f} MB")
    if failures:
        raise click.ClickException("\n".join(failures))
