"""The catalog of Mozilla's models: one entry for each direction to or from English."""

from typing import Literal

from lisan.data_files import PACKAGE_DATA_DIRECTORY
from lisan.languages import ENGLISH
from lisan.schemas import CamelCaseModel

FileRole = Literal["model", "vocab", "srcvocab", "trgvocab"]


class CatalogFile(CamelCaseModel):
    """A gzip-compressed file. `sha256` and `size_bytes` describe its uncompressed content."""

    path: str
    sha256: str
    size_bytes: int


class CatalogModel(CamelCaseModel):
    source: str
    target: str
    version: str
    flores_chrf: float | None
    files: dict[FileRole, CatalogFile]

    @property
    def direction(self) -> str:
        return f"{self.source}-{self.target}"


class Catalog(CamelCaseModel):
    base_url: str
    models: list[CatalogModel]


CATALOG = Catalog.model_validate_json((PACKAGE_DATA_DIRECTORY / "model_catalog.json").read_bytes())
_MODELS_BY_PAIR = {(model.source, model.target): model for model in CATALOG.models}


def get_catalog_model(source: str, target: str) -> CatalogModel:
    """Return the model from `source` to `target`. One of the two must be English."""
    return _MODELS_BY_PAIR[source, target]


def list_language_models(language: str) -> list[CatalogModel]:
    """Return the models between `language` and English. English itself needs none."""
    if language == ENGLISH:
        return []
    return [get_catalog_model(language, ENGLISH), get_catalog_model(ENGLISH, language)]
