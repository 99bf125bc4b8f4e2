"""Settings, read from environment variables of the same name in upper case."""

import os
from pathlib import Path

from pydantic import PositiveInt, PostgresDsn, RedisDsn
from pydantic_settings import BaseSettings, SettingsConfigDict

from lisan.engine.catalog import CATALOG


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: PostgresDsn
    redis_url: RedisDsn
    redis_prefix: str = "lisan"
    data_directory: Path
    """Holds the installed models and the packs. API processes and workers must share it."""

    model_source: str = CATALOG.base_url
    """A base URL, or a directory with the same layout."""
    model_cache_size: PositiveInt = 8
    """The number of translation directions that one process keeps in memory."""
    translation_thread_count: PositiveInt = os.cpu_count() or 1

    ocr_thread_count: PositiveInt = 1
    """The number of images that one process recognizes at a time."""
    tessdata_prefix: Path | None = None
    """The directory of Tesseract's language data, if it is not the system's."""
