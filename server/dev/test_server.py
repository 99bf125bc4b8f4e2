"""`python -m dev.test_server PORT`: an isolated API on loopback for the end-to-end tests."""

import signal
import sys
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from functools import partial

import click
import uvicorn

from dev.fake_rate_feed import FakeRateFeed
from dev.isolation import create_isolated_settings, install_local_model
from lisan.app import create_app
from lisan.engine.catalog import list_language_models
from lisan.packs.service import build_pack, list_buildable_languages
from lisan.rates.service import refresh_snapshot
from lisan.resources import Resources, create_resources

INSTALLED_MODELS = [model for language in ("tr", "sv", "fa", "hi") for model in list_language_models(language)]
PACK_LANGUAGES = {"en", "sv"}


def seed_server(resources: Resources) -> None:
    """Store the fake rates, and the models and packs that need no download."""
    refresh_snapshot(resources.database, FakeRateFeed())
    # Most of the time goes to zlib and hashlib, which release the GIL.
    with ThreadPoolExecutor() as executor:
        list(executor.map(partial(install_local_model, resources=resources), INSTALLED_MODELS))
        pack_languages = PACK_LANGUAGES.intersection(list_buildable_languages(resources))
        list(executor.map(partial(build_pack, resources), pack_languages))


@click.command()
@click.argument("port", type=int)
def run_test_server(port: int) -> None:
    # SystemExit unwinds the context manager, which removes the database.
    signal.signal(signal.SIGTERM, lambda _signal, _frame: sys.exit())
    with create_isolated_settings() as settings:
        with closing(create_resources(settings)) as resources:
            seed_server(resources)
        uvicorn.run(create_app(settings), host="127.0.0.1", port=port, log_level="warning")


if __name__ == "__main__":
    run_test_server()
