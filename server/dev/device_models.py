"""`python -m dev.device_models`: real models, and the server's results on them, for the app's tests and benchmarks.

A DIRECTION is written like `en-tr`. Standard input and output are JSON. Nothing is downloaded.
"""

import json
import sys
from pathlib import Path

import click
from sentencepiece import SentencePieceProcessor

from dev.settings import DevSettings
from lisan.engine.catalog import CATALOG
from lisan.engine.export import export_device_files
from lisan.engine.installer import install_model
from lisan.engine.store import SOURCE_VOCABULARY_FILE
from lisan.resources import create_resources

RESOURCES = create_resources(DevSettings())
HAS_MIRROR = Path(RESOURCES.settings.model_source).is_dir()
LOCAL_MODELS = {
    model.direction: model
    for model in CATALOG.models
    if RESOURCES.model_store.is_installed(model) or (HAS_MIRROR and RESOURCES.model_source.offers_model(model))
}


@click.group()
def cli() -> None:
    """Hand the development server's models to the app's tests."""


@cli.command("list")
def list_directions() -> None:
    """Print the directions that are installed or mirrored."""
    json.dump(list(LOCAL_MODELS), sys.stdout)


@cli.command("export")
@click.argument("direction", type=click.Choice(LOCAL_MODELS))
@click.argument("output_directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
def export_files(direction: str, output_directory: Path) -> None:
    """Write the files that the app's engine loads, and print their names."""
    files = export_device_files(_prepare_model_directory(direction))
    for name, content in files.items():
        (output_directory / name).write_bytes(content)
    json.dump(list(files), sys.stdout)


@cli.command("tokenize")
@click.argument("direction", type=click.Choice(LOCAL_MODELS))
def tokenize_texts(direction: str) -> None:
    """For each text in the input, print SentencePiece's token IDs and the text that they decode to."""
    vocabulary = SentencePieceProcessor(model_file=str(_prepare_model_directory(direction) / SOURCE_VOCABULARY_FILE))
    sequences = [vocabulary.encode(text) for text in json.load(sys.stdin)]
    json.dump([{"tokenIds": token_ids, "text": vocabulary.decode(token_ids)} for token_ids in sequences], sys.stdout)


def _prepare_model_directory(direction: str) -> Path:
    model = LOCAL_MODELS[direction]
    install_model(model, RESOURCES.model_source, RESOURCES.model_store)
    return RESOURCES.model_store.get_model_directory(model)


if __name__ == "__main__":
    cli()
