"""`lisan install-models`."""

import click
from tqdm import tqdm

from lisan.engine.catalog import CATALOG, list_language_models
from lisan.engine.errors import ModelFileError
from lisan.engine.installer import install_model, remove_corrupt_model
from lisan.languages import LANGUAGES
from lisan.resources import Resources


@click.command("install-models")
@click.argument("languages", nargs=-1, type=click.Choice(LANGUAGES, case_sensitive=False), metavar="[LANGUAGE]...")
@click.option("--all", "install_all", is_flag=True, help="Install every model that MODEL_SOURCE offers.")
@click.pass_obj
def install_models(resources: Resources, languages: tuple[str, ...], install_all: bool) -> None:
    """Install the models between English and each LANGUAGE code, and replace those that are corrupt."""
    if install_all:
        models = [model for model in CATALOG.models if resources.model_source.offers_model(model)]
        if not models:
            raise click.ClickException(f"MODEL_SOURCE {resources.settings.model_source} has no model")
    elif languages:
        models = [model for language in languages for model in list_language_models(language)]
    else:
        raise click.UsageError("pass at least one LANGUAGE code, or --all")

    failures = []
    with tqdm(models, unit="model") as progress_bar:
        for model in progress_bar:
            progress_bar.set_description(model.direction)
            remove_corrupt_model(model, resources.model_store)
            try:
                install_model(model, resources.model_source, resources.model_store)
            except ModelFileError as error:
                failures.append(str(error))
    if failures:
        raise click.ClickException("\n".join(failures))
