import gzip
import hashlib
from functools import partial
from http.server import SimpleHTTPRequestHandler, ThreadingHTTPServer

import pytest

from lisan.engine.catalog import CatalogFile, get_catalog_model
from lisan.engine.installer import install_model
from lisan.engine.source import DirectoryModelSource
from lisan.engine.store import ModelStore
from tests.engine.generated_models import (
    SOURCE_PIECES,
    TARGET_PIECES,
    create_dictionary_items,
    serialize_model,
    serialize_vocabulary,
)


@pytest.fixture
def mirror_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("mirror")


@pytest.fixture
def settings(settings, tmp_path, mirror_directory):
    """Settings with no installed model and an empty model source."""
    return settings.model_copy(update={"data_directory": tmp_path, "model_source": str(mirror_directory)})


@pytest.fixture
def store(tmp_path):
    return ModelStore(tmp_path / "models")


@pytest.fixture
def source(mirror_directory):
    return DirectoryModelSource(mirror_directory)


@pytest.fixture
def offer_model(mirror_directory, monkeypatch):
    """Return a function that mirrors the generated dictionary model, and lists it in the catalog as a direction."""

    def offer_model(source_language="de", target_language="en", items=None):
        model = get_catalog_model(source_language, target_language)
        contents = {
            "model": serialize_model(items or create_dictionary_items()),
            "srcvocab": serialize_vocabulary(SOURCE_PIECES),
            "trgvocab": serialize_vocabulary(TARGET_PIECES),
        }
        monkeypatch.delitem(model.files, "vocab", raising=False)
        for role, content in contents.items():
            path = f"{role}.{model.direction}.gz"
            (mirror_directory / path).write_bytes(gzip.compress(content))
            file = CatalogFile(path=path, sha256=hashlib.sha256(content).hexdigest(), size_bytes=len(content))
            monkeypatch.setitem(model.files, role, file)
        return model

    return offer_model


@pytest.fixture
def install_generated_model(offer_model, source, store):
    def install_generated_model(*languages, items=None):
        model = offer_model(*languages, items=items)
        install_model(model, source, store)
        return model

    return install_generated_model


@pytest.fixture
def model_directory(install_generated_model, store):
    """The directory of the generated model, installed as de-en."""
    return store.get_model_directory(install_generated_model())


class MirrorRequestHandler(SimpleHTTPRequestHandler):
    def log_request(self, *_arguments):
        self.server.requested_paths.append(self.path)

    def end_headers(self):
        for name, value in self.server.extra_headers.items():
            self.send_header(name, value)
        super().end_headers()


@pytest.fixture
def mirror_server(mirror_directory, start_server):
    """Serve `mirror_directory` on loopback at `url`, with `extra_headers`, and record the `requested_paths`."""
    server = ThreadingHTTPServer(("127.0.0.1", 0), partial(MirrorRequestHandler, directory=mirror_directory))
    server.url = f"http://127.0.0.1:{server.server_port}/"
    server.requested_paths = []
    server.extra_headers = {}
    return start_server(server)
