"""The engine's interface to the rest of the server."""

import logging
from collections.abc import Sequence

from lisan.engine.cache import ModelCache
from lisan.engine.catalog import CATALOG, CatalogModel, get_catalog_model, list_language_models
from lisan.engine.errors import ModelFileError
from lisan.engine.tasks import request_installation
from lisan.resources import Resources

logger = logging.getLogger(__name__)


class TranslationEngine:
    def __init__(self, resources: Resources) -> None:
        self._resources = resources
        self._cache = ModelCache(resources.model_store, resources.settings.model_cache_size)

    def translate_sentences(self, sentences: Sequence[str], source: str, target: str) -> list[str]:
        """Translate with one model, so `source` or `target` must be English. Blocks the calling thread."""
        model = get_catalog_model(source, target)
        if not self._resources.model_store.is_installed(model):
            request_installation(self._resources, model)
        return self._cache.load_model(model).translate_sentences(sentences)

    def load_installed_models(self, language: str) -> None:
        """Load those models of `language` that are installed. A corrupt one is logged and skipped."""
        for model in filter(self._resources.model_store.is_installed, list_language_models(language)):
            try:
                self._cache.load_model(model)
            except ModelFileError as error:
                logger.error("The %s model was not loaded: %s", model.direction, error)

    def list_available_models(self) -> list[CatalogModel]:
        """Return the models that are installed or can be installed."""
        store, source = self._resources.model_store, self._resources.model_source
        return [model for model in CATALOG.models if store.is_installed(model) or source.offers_model(model)]
