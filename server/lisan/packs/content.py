"""The files of a pack. docs/pack-format.md describes them."""

import hashlib
from dataclasses import dataclass
from pathlib import Path

from lisan.data_files import PACKAGE_DATA_DIRECTORY
from lisan.engine.catalog import CATALOG, CatalogModel, list_language_models
from lisan.engine.export import export_device_files
from lisan.engine.store import ModelStore
from lisan.languages import ENGLISH, LANGUAGES, TURKISH
from lisan.schemas import CamelCaseModel

# Increment when a released app could not read the new content.
FORMAT_VERSION = 1
MANIFEST_FILE = "manifest.json"
NOTICE_PATHS = [Path(__file__).parent / "notices" / name for name in ("NOTICE.txt", "MPL-2.0.txt")]
TURKISH_DATA_PATHS = [PACKAGE_DATA_DIRECTORY / f"turkish_diacritics.{suffix}" for suffix in ("json", "LICENSE")]
PACK_LANGUAGES = [ENGLISH, *(code for code in LANGUAGES if code not in (ENGLISH, TURKISH))]


class ManifestFile(CamelCaseModel):
    size_bytes: int
    sha256: str


class ManifestModel(CamelCaseModel):
    version: str
    source_urls: list[str]


class Manifest(CamelCaseModel):
    format_version: int
    lang_pair: str
    required_lang_pair: str | None
    directions: list[str]
    models: dict[str, ManifestModel]
    files: dict[str, ManifestFile]


@dataclass(frozen=True)
class PackContent:
    manifest: Manifest
    files: dict[str, bytes]
    """Every file by its path in the archive, including the manifest."""

    @property
    def sha256(self) -> str:
        """The manifest lists the hash of every other file, so its own hash identifies the content."""
        return hashlib.sha256(self.files[MANIFEST_FILE]).hexdigest()

    @property
    def size_bytes(self) -> int:
        return sum(len(data) for data in self.files.values())


def get_lang_pair(language: str) -> str:
    return f"{TURKISH}-{language}"


def list_pack_models(language: str) -> list[CatalogModel]:
    """Return the two models of the pack between Turkish and `language`. The base pack holds the Turkish ones."""
    return list_language_models(TURKISH if language == ENGLISH else language)


def collect_pack_content(language: str, model_store: ModelStore) -> PackContent:
    """Read the files of the pack between Turkish and `language`, whose models must be installed."""
    is_base = language == ENGLISH
    models = list_pack_models(language)
    files = {path.name: path.read_bytes() for path in NOTICE_PATHS + (TURKISH_DATA_PATHS if is_base else [])}
    for model in models:
        for name, data in export_device_files(model_store.get_model_directory(model)).items():
            files[f"{model.direction}/{name}"] = data
    manifest = Manifest(
        format_version=FORMAT_VERSION,
        lang_pair=get_lang_pair(language),
        required_lang_pair=None if is_base else get_lang_pair(ENGLISH),
        directions=[model.direction for model in models],
        models={model.direction: _describe_model(model) for model in models},
        files={name: _describe_file(files[name]) for name in sorted(files)},
    )
    return PackContent(manifest, files | {MANIFEST_FILE: manifest.model_dump_json(by_alias=True, indent=2).encode()})


def _describe_model(model: CatalogModel) -> ManifestModel:
    source_urls = [CATALOG.base_url + file.path for file in model.files.values()]
    return ManifestModel(version=model.version, source_urls=source_urls)


def _describe_file(data: bytes) -> ManifestFile:
    return ManifestFile(size_bytes=len(data), sha256=hashlib.sha256(data).hexdigest())
