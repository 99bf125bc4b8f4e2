import os
import signal
import subprocess
import sys
import threading
import time
from contextlib import ExitStack, closing

import pytest
from click.testing import CliRunner
from fastapi.testclient import TestClient

from dev.isolation import (
    create_environment,
    create_isolated_settings,
    delete_redis_keys,
    find_unused_port,
    install_local_model,
)
from dev.settings import SERVER_DIRECTORY
from lisan.app import create_app
from lisan.cli import cli
from lisan.database import Base
from lisan.engine.catalog import get_catalog_model
from lisan.resources import create_resources
from lisan.translation.service import TranslationService

INSTALL_ID = "7f3c9a2e-41d8-4b6a-9c05-2d1e8b7a6f10"


@pytest.fixture(scope="session")
def session_resources():
    with create_isolated_settings() as settings, closing(create_resources(settings)) as resources:
        yield resources


@pytest.fixture
def settings(session_resources):
    """Settings with empty tables and no Redis keys. Installed models are shared between tests."""
    settings = session_resources.settings
    yield settings.model_copy()
    delete_redis_keys(str(settings.redis_url), settings.redis_prefix)
    with session_resources.database.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def resources(settings):
    with closing(create_resources(settings)) as resources:
        yield resources


@pytest.fixture
def create_client(settings, monkeypatch):
    """Return a function that starts an API with the given setting overrides and returns its client."""
    # Most tests need no model, and the others load theirs on demand.
    monkeypatch.setattr(TranslationService, "preload_turkish", lambda _service: None)
    with ExitStack() as stack:

        def create_client(**overrides):
            app = create_app(settings.model_copy(update=overrides))
            return stack.enter_context(TestClient(app, headers={"X-Install-Id": INSTALL_ID}))

        yield create_client


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture(scope="session")
def require_model(session_resources):
    """Return a function that installs real weights, and skips the test if this machine has none."""

    def require_model(source, target):
        if not install_local_model(get_catalog_model(source, target), session_resources):
            language = target if source == "en" else source
            report = pytest.fail if os.environ.get("REQUIRE_MODELS") == "1" else pytest.skip
            report(f"no {source}-{target} model: run `poetry -C server run python -m dev install-models {language}`")

    return require_model


@pytest.fixture(scope="session")
def turkish_models(require_model):
    require_model("en", "tr")
    require_model("tr", "en")


@pytest.fixture
def run_command(settings):
    """Return a function that runs a `lisan` command in this process, with the given setting overrides."""

    def run_command(*arguments, **overrides):
        with closing(create_resources(settings.model_copy(update=overrides))) as resources:
            return CliRunner().invoke(cli, arguments, obj=resources, catch_exceptions=False)

    return run_command


@pytest.fixture
def start_process(settings):
    """Return a function that starts Python with the test's settings in its environment. Its group is killed last."""
    processes = []

    def start_process(*arguments, environment=None, **popen_options):
        process = subprocess.Popen(
            [sys.executable, *arguments],
            cwd=SERVER_DIRECTORY,
            env=create_environment(settings) | (environment or {}),
            start_new_session=True,
            **popen_options,
        )
        processes.append(process)
        return process

    yield start_process
    for process in processes:
        if process.poll() is None:
            os.killpg(process.pid, signal.SIGKILL)
            process.wait()


@pytest.fixture
def start_worker(start_process):
    """Return a function that starts a real Celery worker with one child process."""

    def start_worker(*arguments, **options):
        return start_process("-m", "dev", "celery", "worker", "-c", "1", "--without-mingle", *arguments, **options)

    return start_worker


@pytest.fixture(scope="session")
def wait_until():
    def wait_until(predicate, timeout_seconds=90):
        deadline = time.monotonic() + timeout_seconds
        while not (result := predicate()):
            assert time.monotonic() < deadline, f"the predicate was still false after {timeout_seconds} s"
            time.sleep(0.05)
        return result

    return wait_until


@pytest.fixture
def unused_port():
    return find_unused_port()


@pytest.fixture
def start_server():
    """Return a function that runs a `socketserver` server in a thread until the test ends."""
    with ExitStack() as stack:

        def start_server(server):
            stack.enter_context(server)
            threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
            stack.callback(server.shutdown)
            return server

        yield start_server


@pytest.fixture
def long_redis_timeout(monkeypatch):
    """Keep a busy machine from suspending the rate limits."""
    monkeypatch.setattr("lisan.rate_limiter.REDIS_TIMEOUT_SECONDS", 10)
