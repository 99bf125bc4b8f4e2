"""`python -m dev.device_models`: real models for the app's tests and benchmarks.

A DIRECTION is written like `en-tr`. The output is JSON. Nothing is downloaded.
"""

import json
import sys
from pathlib import Path

import click

from dev.settings import DevSettings
from lisan.engine.catalog import CATALOG
from lisan.engine.export import export_device_files
from lisan.engine.installer import install_model, is_model_local
from lisan.resources import create_resources

RESOURCES = create_resources(DevSettings())
LOCAL_MODELS = {
    model.direction: model
    for model in CATALOG.models
    if is_model_local(model, RESOURCES.model_source, RESOURCES.model_store)
}


@click.group()
def cli() -> None:
    """Hand the development server's models to the app's tests."""


@cli.command("list")
def list_models() -> None:
    """Print the installation directory of each direction that is installed or mirrored."""
    directories = {name: str(RESOURCES.model_store.get_model_directory(model)) for name, model in LOCAL_MODELS.items()}
    json.dump(directories, sys.stdout)


@cli.command("export")
@click.argument("direction", type=click.Choice(LOCAL_MODELS))
@click.argument("output_directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
def export_files(direction: str, output_directory: Path) -> None:
    """Write the files that the app's engine loads, and print their names."""
    model = LOCAL_MODELS[direction]
    install_model(model, RESOURCES.model_source, RESOURCES.model_store)
    files = export_device_files(RESOURCES.model_store.get_model_directory(model))
    for name, content in files.items():
        (output_directory / name).write_bytes(content)
    json.dump(list(files), sys.stdout)


if __name__ == "__main__":
    cli()
