import threading

import pytest

from lisan.engine.service import TranslationEngine


class FakeEngine:
    """Reverses each sentence. A sentence that starts with "Wait" blocks its thread until `resume` is called."""

    def __init__(self):
        self._blocked_event = threading.Event()
        self._resume_event = threading.Event()

    def translate_sentences(self, sentences, _source, _target):
        if any(sentence.startswith("Wait") for sentence in sentences):
            self._blocked_event.set()
            self._resume_event.wait()
        return [sentence[::-1].capitalize() for sentence in sentences]

    def wait_until_blocked(self):
        assert self._blocked_event.wait(timeout=90)

    def resume(self):
        self._resume_event.set()


@pytest.fixture
def engine(monkeypatch, create_client):
    """Depends on `create_client` so that blocked threads resume before an API shuts down."""
    engine = FakeEngine()
    monkeypatch.setattr(TranslationEngine, "translate_sentences", engine.translate_sentences)
    yield engine
    engine.resume()
