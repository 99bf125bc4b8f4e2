"""The data of the test server. Its models and packs take seconds to build, so they are cached between runs."""

import hashlib
import json
import shutil
from pathlib import Path

from filelock import FileLock
from sqlalchemy import insert, select

from dev.fake_rate_feed import FakeRateFeed
from dev.isolation import install_local_model
from dev.settings import SERVER_DIRECTORY
from lisan.engine.catalog import list_language_models
from lisan.packs.service import build_pack, list_buildable_languages
from lisan.packs.tables import Pack
from lisan.rates.service import refresh_snapshot
from lisan.resources import Resources

SEED_MODELS = [model for language in ("tr", "sv", "fa", "hi") for model in list_language_models(language)]
SEED_PACK_LANGUAGES = {"en", "sv"}
CACHE_DIRECTORY = SERVER_DIRECTORY / "var" / "test_seed"
PACK_RECORDS_FILE = "pack_records.json"
# A change to any of these files invalidates the cache.
INPUT_PATTERNS = [
    "dev/seed.py",
    "lisan/data/model_catalog.json",
    "lisan/data/turkish_diacritics.*",
    "lisan/engine/*.py",
    "lisan/packs/*.py",
    "lisan/packs/notices/*",
]


def seed_server(resources: Resources) -> None:
    """Store the fake rates, and the models and packs that need no download."""
    refresh_snapshot(resources.database, FakeRateFeed())
    entry_directory = CACHE_DIRECTORY / _hash_inputs()
    with FileLock(CACHE_DIRECTORY.with_suffix(".lock")):
        if (entry_directory / PACK_RECORDS_FILE).is_file():
            _restore_cache_entry(resources, entry_directory)
            return
        installed_models = [model for model in SEED_MODELS if install_local_model(model, resources)]
        for language in SEED_PACK_LANGUAGES.intersection(list_buildable_languages(resources)):
            build_pack(resources, language)
        # An incomplete seed is not cached, because the missing models may be installed later.
        if installed_models == SEED_MODELS:
            _save_cache_entry(resources, entry_directory)


def _hash_inputs() -> str:
    paths = sorted(path for pattern in INPUT_PATTERNS for path in SERVER_DIRECTORY.glob(pattern))
    return hashlib.sha256(b"".join(path.read_bytes() for path in paths)).hexdigest()


def _save_cache_entry(resources: Resources, entry_directory: Path) -> None:
    shutil.rmtree(CACHE_DIRECTORY, ignore_errors=True)
    shutil.copytree(resources.settings.data_directory, entry_directory)
    with resources.database.connect() as connection:
        records = [dict(row) for row in connection.execute(select(Pack)).mappings()]
    (entry_directory / PACK_RECORDS_FILE).write_text(json.dumps(records))


def _restore_cache_entry(resources: Resources, entry_directory: Path) -> None:
    shutil.copytree(entry_directory, resources.settings.data_directory, dirs_exist_ok=True)
    with resources.database.begin() as connection:
        connection.execute(insert(Pack), json.loads((entry_directory / PACK_RECORDS_FILE).read_text()))
