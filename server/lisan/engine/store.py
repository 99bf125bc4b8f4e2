"""The directory of installed models, and the files of one installed model."""

from pathlib import Path

from lisan.engine.catalog import CATALOG, CatalogModel

# Increment when the converted files change, so that models are installed again.
CONVERSION_VERSION = 2

ENCODER_FILE = "encoder.onnx"
DECODER_FILE = "decoder.onnx"
EMBEDDING_FILE = "embedding.bin"
SOURCE_VOCABULARY_FILE = "source.spm"
TARGET_VOCABULARY_FILE = "target.spm"
MODEL_FILES = (ENCODER_FILE, DECODER_FILE, EMBEDDING_FILE, SOURCE_VOCABULARY_FILE, TARGET_VOCABULARY_FILE)


class ModelStore:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def get_model_directory(self, model: CatalogModel) -> Path:
        return self.directory / f"{model.direction}_{model.version}_v{CONVERSION_VERSION}"

    def is_installed(self, model: CatalogModel) -> bool:
        """A model directory is published by one rename, so it is complete if it exists."""
        return self.get_model_directory(model).is_dir()

    def list_installed_models(self) -> list[CatalogModel]:
        return [model for model in CATALOG.models if self.is_installed(model)]
