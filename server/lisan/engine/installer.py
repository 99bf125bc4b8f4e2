"""Model installation: fetch, verify, convert to ONNX and publish atomically."""

import gzip
import hashlib
import io
import shutil
import zlib
from pathlib import Path

from filelock import FileLock

from lisan.engine.catalog import CatalogFile, CatalogModel
from lisan.engine.checksums import find_corrupt_file, write_checksums
from lisan.engine.errors import ModelFileError
from lisan.engine.marian_reader import read_marian_model
from lisan.engine.source import DirectoryModelSource, ModelSource
from lisan.engine.store import SOURCE_VOCABULARY_FILE, TARGET_VOCABULARY_FILE, ModelStore


def install_model(model: CatalogModel, source: ModelSource, store: ModelStore) -> None:
    """Install `model` unless it is installed. Concurrent callers wait for the first one."""
    with _create_lock(model, store):
        if store.is_installed(model):
            return
        staging_directory = store.directory / f".{model.direction}.staging"
        # The directory exists if a previous installation was killed; its files are overwritten.
        staging_directory.mkdir(exist_ok=True)
        try:
            _convert_model(model, source, staging_directory)
            staging_directory.rename(store.get_model_directory(model))
        finally:
            shutil.rmtree(staging_directory, ignore_errors=True)


def is_model_local(model: CatalogModel, source: ModelSource, store: ModelStore) -> bool:
    """Return whether `model` is installed, or can be installed without a download."""
    return store.is_installed(model) or (isinstance(source, DirectoryModelSource) and source.offers_model(model))


def remove_corrupt_model(model: CatalogModel, store: ModelStore) -> None:
    """Uninstall `model` if one of its files is missing or corrupt."""
    with _create_lock(model, store):
        if store.is_installed(model) and find_corrupt_file(store.get_model_directory(model)):
            shutil.rmtree(store.get_model_directory(model))


def _create_lock(model: CatalogModel, store: ModelStore) -> FileLock:
    store.directory.mkdir(parents=True, exist_ok=True)
    return FileLock(store.directory / f".{model.direction}.lock")


def _convert_model(model: CatalogModel, source: ModelSource, output_directory: Path) -> None:
    # Importing onnx takes a third of a command's start-up time, and only a conversion needs it.
    from lisan.engine.network import write_graphs

    contents = {role: _read_verified_file(file, source) for role, file in model.files.items()}
    (output_directory / SOURCE_VOCABULARY_FILE).write_bytes(contents.get("srcvocab") or contents["vocab"])
    (output_directory / TARGET_VOCABULARY_FILE).write_bytes(contents.get("trgvocab") or contents["vocab"])
    file_name = model.files["model"].path
    try:
        write_graphs(read_marian_model(contents["model"], file_name), output_directory)
    except KeyError as error:
        raise ModelFileError(f"{file_name} has no item {error}") from error
    write_checksums(output_directory)


def _read_verified_file(file: CatalogFile, source: ModelSource) -> bytes:
    try:
        with gzip.open(io.BytesIO(source.read_file(file))) as stream:
            content = stream.read(file.size_bytes + 1)
    except (gzip.BadGzipFile, EOFError, zlib.error) as error:
        raise ModelFileError(f"{file.path} is not a valid gzip file") from error
    if hashlib.sha256(content).hexdigest() != file.sha256:
        raise ModelFileError(f"{file.path} does not match the catalog's SHA-256")
    return content
