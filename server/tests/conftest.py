import os
from contextlib import ExitStack, closing

import pytest
from fastapi.testclient import TestClient

from dev.isolation import create_isolated_settings, delete_redis_keys, install_local_model
from lisan.app import create_app
from lisan.database import Base
from lisan.engine.catalog import get_catalog_model
from lisan.resources import create_resources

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
def create_client(settings):
    """Return a function that starts an API with the given setting overrides and returns its client."""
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
