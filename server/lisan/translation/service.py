"""The translation use cases: choose a direction, then run the pipeline off the event loop."""

import asyncio
from collections.abc import Callable
from functools import partial
from typing import TypeVar

from lisan.engine.service import TranslationEngine
from lisan.executor import BoundedExecutor, OverloadedError
from lisan.languages import ENGLISH, TURKISH
from lisan.resources import Resources
from lisan.translation.batch_plan import BatchPlan, plan_batch
from lisan.translation.detection import detect_language, preload_detection_models
from lisan.translation.pipeline import translate_texts
from lisan.translation.schemas import (
    BatchTranslateRequest,
    BatchTranslateResponse,
    LanguagesResponse,
    TranslateRequest,
    TranslateResponse,
    Translation,
)

Result = TypeVar("Result")

MAX_SHORT_REQUEST_LENGTH = 300
# A full queue takes a few seconds to drain, which is well within the app's timeout.
MAX_PENDING_SHORT_REQUESTS_PER_THREAD = 64
MAX_PENDING_LONG_REQUESTS_PER_THREAD = 8
TIMEOUT_SECONDS = 30
# No phrase or glossary entry matches this sentence, so it passes through every step of the text pipeline.
WARM_UP_SENTENCE = "Kardesim yarin geliyor."


class TranslationService:
    """Long requests have their own low-priority threads, so a document never delays someone's short sentence."""

    def __init__(self, resources: Resources) -> None:
        self._engine = TranslationEngine(resources)
        thread_count = resources.settings.translation_thread_count
        self._short_executor = BoundedExecutor(
            thread_count, thread_count * MAX_PENDING_SHORT_REQUESTS_PER_THREAD, "short translation"
        )
        self._long_executor = BoundedExecutor(
            thread_count, thread_count * MAX_PENDING_LONG_REQUESTS_PER_THREAD, "long translation", is_low_priority=True
        )

    def preload_turkish(self) -> None:
        """Load what the first Turkish request would wait for: detection, the text data and the installed models."""
        preload_detection_models()
        translate_texts([WARM_UP_SENTENCE], TURKISH, ENGLISH, lambda sentences, _source, _target: list(sentences))
        self._engine.load_installed_models(TURKISH)

    async def translate_text(self, request: TranslateRequest) -> TranslateResponse:
        return await self._run_in_executor(partial(self._translate_text, request), len(request.text))

    async def translate_batch(self, request: BatchTranslateRequest) -> BatchTranslateResponse:
        return await self._run_in_executor(partial(self._translate_batch, request), sum(map(len, request.texts)))

    def list_languages(self) -> LanguagesResponse:
        models = self._engine.list_available_models()
        return LanguagesResponse(
            sources=sorted({ENGLISH, *(model.source for model in models)}),
            targets=sorted({ENGLISH, *(model.target for model in models)}),
        )

    def close(self) -> None:
        self._short_executor.close()
        self._long_executor.close()

    async def _run_in_executor(self, function: Callable[[], Result], character_count: int) -> Result:
        executor = self._short_executor if character_count <= MAX_SHORT_REQUEST_LENGTH else self._long_executor
        try:
            async with asyncio.timeout(TIMEOUT_SECONDS):
                return await executor.run(function)
        except TimeoutError:
            raise OverloadedError(f"the translation did not finish within {TIMEOUT_SECONDS} seconds") from None

    def _translate_text(self, request: TranslateRequest) -> TranslateResponse:
        detected = detect_language(request.text, request.source, request.target) if request.detect else None
        source = detected or request.source
        target = request.source if source == request.target else request.target
        (translation,) = translate_texts([request.text], source, target, self._engine.translate_sentences)
        return TranslateResponse(
            translated_text=translation.translated_text, glossary_id=translation.glossary_id, detected_lang=detected
        )

    def _translate_batch(self, request: BatchTranslateRequest) -> BatchTranslateResponse:
        plan = BatchPlan(request.source, request.target, request.texts)
        if request.detect:
            plan = plan_batch(request.texts, request.source, request.target)

        results = translate_texts(plan.texts, plan.source, plan.target, self._engine.translate_sentences)
        translations = dict(zip(plan.texts, results, strict=True))
        return BatchTranslateResponse(
            source=plan.source,
            target=plan.target,
            translations=[translations.get(text) or Translation(translated_text=text) for text in request.texts],
        )
