"""Temporary settings, so that tests and benchmarks run beside the development server and each other."""

import os
import shutil
import socket
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from pydantic import PostgresDsn
from redis import Redis

from dev.databases import create_database, drop_database, replace_database_name
from dev.settings import FAKE_RATES_FEED_URL, DevSettings
from lisan.database import create_database_engine, migrate_database
from lisan.engine.catalog import CatalogModel
from lisan.engine.installer import install_model
from lisan.resources import Resources, create_resources
from lisan.settings import Settings

# Requests are still counted in Redis, so benchmarks include that cost.
UNREACHABLE_RATE_LIMIT = 10**9


@contextmanager
def create_isolated_settings() -> Iterator[Settings]:
    """Yield settings with a new migrated database, Redis prefix and data directory, and remove all three.

    The model source is always a directory, so nothing is downloaded.
    """
    defaults = DevSettings()
    name = f"lisan_test_{uuid.uuid4().hex[:12]}"
    database_url = replace_database_name(str(defaults.database_url), name)
    create_database(database_url)
    try:
        engine = create_database_engine(database_url)
        migrate_database(engine)
        engine.dispose()
        with TemporaryDirectory(prefix=f"{name}_") as directory:
            yield Settings(
                database_url=PostgresDsn(database_url),
                redis_url=defaults.redis_url,
                redis_prefix=name,
                data_directory=Path(directory),
                model_source=defaults.model_source if Path(defaults.model_source).is_dir() else directory,
                rates_feed_url=FAKE_RATES_FEED_URL,
                smtp=None,
                install_requests_per_minute=UNREACHABLE_RATE_LIMIT,
                address_requests_per_minute=UNREACHABLE_RATE_LIMIT,
            )
    finally:
        drop_database(database_url)
        delete_redis_keys(str(defaults.redis_url), name)


def install_local_model(model: CatalogModel, resources: Resources) -> bool:
    """Install `model` from the mirror, or copy the development server's. Return False if neither has it."""
    dev_store = create_resources(DevSettings()).model_store
    if resources.model_source.offers_model(model):
        install_model(model, resources.model_source, resources.model_store)
    elif dev_store.is_installed(model) and not resources.model_store.is_installed(model):
        shutil.copytree(dev_store.get_model_directory(model), resources.model_store.get_model_directory(model))
    return resources.model_store.is_installed(model)


def create_environment(settings: Settings) -> dict[str, str]:
    """Return the environment variables that give `settings` to a child process."""
    return os.environ | {name.upper(): str(value) for name, value in settings if value is not None}


def find_unused_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def delete_redis_keys(redis_url: str, prefix: str) -> None:
    with Redis.from_url(redis_url) as redis:
        for key in redis.scan_iter(f"{prefix}:*"):
            redis.delete(key)
