"""The bounded cache of loaded models."""

import threading

from cachetools import LRUCache, cachedmethod

from lisan.engine.catalog import CatalogModel
from lisan.engine.model import TranslationModel
from lisan.engine.store import ModelStore


class ModelCache:
    def __init__(self, store: ModelStore, capacity: int) -> None:
        self._store = store
        self._models: LRUCache[str, TranslationModel] = LRUCache(capacity)
        self._loading_condition = threading.Condition()

    @cachedmethod(
        lambda self: self._models,
        key=lambda _self, model: model.direction,
        condition=lambda self: self._loading_condition,
    )
    def load_model(self, model: CatalogModel) -> TranslationModel:
        """Return the installed `model`. Concurrent callers share one load."""
        return TranslationModel(self._store.get_model_directory(model))
