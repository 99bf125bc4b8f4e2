import asyncio
from contextlib import closing
from dataclasses import replace

import pytest

from lisan.executor import OverloadedError
from lisan.translation import service as service_module
from lisan.translation.schemas import BatchTranslateRequest, TranslateRequest
from lisan.translation.service import MAX_PENDING_LONG_REQUESTS_PER_THREAD, TranslationService

pytestmark = pytest.mark.anyio

BLOCKING_LONG_TEXT = "Wait for the wombat. " * 50


@pytest.fixture
def service(resources, engine):
    settings = resources.settings.model_copy(update={"translation_thread_count": 1})
    with closing(TranslationService(replace(resources, settings=settings))) as service:
        yield service
        engine.resume()


@pytest.fixture
async def saturated_service(service):
    tasks = [
        asyncio.create_task(translate_text(service, BLOCKING_LONG_TEXT))
        for _ in range(MAX_PENDING_LONG_REQUESTS_PER_THREAD)
    ]
    await asyncio.sleep(0)
    yield service
    for task in tasks:
        task.cancel()


async def translate_text(service, text):
    return (await service.translate_text(TranslateRequest(text=text, source="en", target="tr"))).translated_text


async def test_a_short_text_does_not_wait_for_long_texts(saturated_service):
    assert await translate_text(saturated_service, "Wombat") == "Tabmow"


async def test_a_long_text_is_refused_when_its_queue_is_full(saturated_service):
    with pytest.raises(OverloadedError):
        await translate_text(saturated_service, BLOCKING_LONG_TEXT)


async def test_a_batch_of_many_short_texts_counts_as_long(saturated_service):
    with pytest.raises(OverloadedError):
        await saturated_service.translate_batch(BatchTranslateRequest(texts=["Wombat"] * 200, source="en", target="tr"))


async def test_a_translation_that_does_not_finish_times_out(service, monkeypatch):
    monkeypatch.setattr(service_module, "TIMEOUT_SECONDS", 0)

    with pytest.raises(OverloadedError, match="did not finish"):
        await translate_text(service, "Wait for the wombat.")
