"""Settings with defaults for a developer's machine."""

from pathlib import Path

from pydantic import HttpUrl, PostgresDsn, RedisDsn

from lisan.engine.catalog import CATALOG
from lisan.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
SAMPLE_IMAGE_DIRECTORY = SERVER_DIRECTORY.parent / "dev" / "samples"
# An optional directory beside the checkout, with a model mirror in models/ and evaluation sets in eval/.
SHARED_DIRECTORY = SERVER_DIRECTORY.parent.parent / "shared"
MODEL_MIRROR_DIRECTORY = SHARED_DIRECTORY / "models"
# Never requested: it selects the fake feed.
FAKE_RATES_FEED_URL = HttpUrl("http://fake-feed.invalid")


class DevSettings(Settings):
    database_url: PostgresDsn = PostgresDsn("postgresql://127.0.0.1:5432/lisan_dev")
    redis_url: RedisDsn = RedisDsn("redis://127.0.0.1:6379/0")
    redis_prefix: str = "lisan_dev"
    data_directory: Path = SERVER_DIRECTORY / "var"
    model_source: str = str(MODEL_MIRROR_DIRECTORY) if MODEL_MIRROR_DIRECTORY.is_dir() else CATALOG.base_url
    rates_feed_url: HttpUrl = FAKE_RATES_FEED_URL
