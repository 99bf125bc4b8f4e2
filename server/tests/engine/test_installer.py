import gzip
import multiprocessing
import os
import signal

import pytest

from lisan.engine.errors import ModelFileError
from lisan.engine.graph_builder import GraphBuilder
from lisan.engine.installer import install_model
from lisan.engine.model import TranslationModel
from lisan.engine.source import create_model_source
from tests.engine.generated_models import create_dictionary_items

ForkedProcess = multiprocessing.get_context("fork").Process


def translate_word(model, store):
    return TranslationModel(store.get_model_directory(model)).translate_sentences(["eins"])


def list_directories(store):
    return [path for path in store.directory.iterdir() if path.is_dir()]


@pytest.fixture
def interrupted_model(offer_model, source, store):
    """A model whose installation was killed after it had written some of the files."""
    model = offer_model()

    def install_until_killed():
        GraphBuilder.write_file = lambda _graph, _path: os.kill(os.getpid(), signal.SIGKILL)
        install_model(model, source, store)

    process = ForkedProcess(target=install_until_killed)
    process.start()
    process.join()
    assert process.exitcode == -signal.SIGKILL
    return model


@pytest.mark.parametrize("headers", [{}, {"Content-Encoding": "gzip"}])
def test_installs_a_model_over_http(offer_model, mirror_server, store, headers):
    model = offer_model()
    mirror_server.extra_headers = headers

    install_model(model, create_model_source(mirror_server.url), store)

    assert translate_word(model, store) == ["one"]


def test_names_a_file_that_the_server_lacks(offer_model, mirror_server, mirror_directory, store):
    model = offer_model()
    (mirror_directory / "trgvocab.de-en.gz").unlink()

    with pytest.raises(ModelFileError, match=r"^cannot download trgvocab\.de-en\.gz: HTTP status 404$"):
        install_model(model, create_model_source(mirror_server.url), store)


def test_names_the_file_when_the_server_is_down(offer_model, store, unused_port):
    with pytest.raises(ModelFileError, match=r"cannot download model\.de-en\.gz"):
        install_model(offer_model(), create_model_source(f"http://127.0.0.1:{unused_port}"), store)


@pytest.mark.parametrize(
    ("content", "message"),
    [
        (gzip.compress(b"other weights", mtime=0), "does not match the catalog's SHA-256"),
        (gzip.compress(b"other weights", mtime=0)[:-10], "is not a valid gzip file"),
        (b"<html>Sign in to this network</html>", "is not a valid gzip file"),
    ],
    ids=["other content", "truncated", "not gzip"],
)
def test_refuses_a_corrupt_download_by_name(offer_model, mirror_directory, source, store, content, message):
    model = offer_model()
    (mirror_directory / "model.de-en.gz").write_bytes(content)

    with pytest.raises(ModelFileError, match=rf"model\.de-en\.gz {message}"):
        install_model(model, source, store)
    assert list_directories(store) == []


def test_names_an_item_that_the_model_lacks(install_generated_model):
    items = create_dictionary_items()
    del items["decoder_l1_rnn_Wf"]

    with pytest.raises(ModelFileError, match=r"model\.de-en\.gz has no item 'decoder_l1_rnn_Wf'"):
        install_generated_model(items=items)


def test_concurrent_processes_share_one_download(offer_model, mirror_server, store):
    arguments = (offer_model(), create_model_source(mirror_server.url), store)
    processes = [ForkedProcess(target=install_model, args=arguments) for _ in range(4)]

    for process in processes:
        process.start()
    for process in processes:
        process.join()

    assert [process.exitcode for process in processes] == [0, 0, 0, 0]
    assert mirror_server.requested_paths == ["/model.de-en.gz", "/srcvocab.de-en.gz", "/trgvocab.de-en.gz"]


def test_killed_installation_publishes_nothing(interrupted_model, store):
    assert not store.is_installed(interrupted_model)


def test_installs_after_a_killed_installation(interrupted_model, source, store):
    install_model(interrupted_model, source, store)

    assert translate_word(interrupted_model, store) == ["one"]


def test_removes_the_staging_directory_of_a_killed_installation(interrupted_model, source, store):
    install_model(interrupted_model, source, store)

    assert list_directories(store) == [store.get_model_directory(interrupted_model)]
