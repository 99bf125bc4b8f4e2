import weakref
from concurrent.futures import ThreadPoolExecutor

import pytest

from lisan.engine.cache import ModelCache
from lisan.engine.errors import ModelFileError
from lisan.engine.installer import install_model


def test_frees_the_least_recently_used_model_at_capacity(install_generated_model, store):
    german, italian, dutch = (install_generated_model(language, "en") for language in ["de", "it", "nl"])
    cache = ModelCache(store, capacity=2)

    references = {model.source: weakref.ref(cache.load_model(model)) for model in [german, italian, german, dutch]}

    assert [language for language, reference in references.items() if reference()] == ["de", "nl"]


def test_concurrent_callers_share_one_load(install_generated_model, store):
    cache = ModelCache(store, capacity=2)

    with ThreadPoolExecutor(8) as executor:
        loaded_models = set(executor.map(cache.load_model, [install_generated_model()] * 8))

    assert len(loaded_models) == 1


def test_does_not_remember_a_failed_load(offer_model, source, store):
    model = offer_model()
    cache = ModelCache(store, capacity=2)
    with pytest.raises(ModelFileError):
        cache.load_model(model)

    install_model(model, source, store)

    assert cache.load_model(model).translate_sentences(["drei"]) == ["three"]
