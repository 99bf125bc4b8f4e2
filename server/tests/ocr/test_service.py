import asyncio
from contextlib import closing

import pytest

from lisan.executor import OverloadedError
from lisan.ocr.service import OcrService
from lisan.ocr.tesseract import list_missing_languages
from tests.ocr.generated_images import draw_page, encode_image


def test_service_refuses_the_seventh_pending_image(settings):
    content = encode_image(draw_page("Giriş"))

    async def submit_images(service):
        requests = [service.recognize_text(content, ["tr"]) for _ in range(7)]
        return await asyncio.gather(*requests, return_exceptions=True)

    with closing(OcrService(settings)) as service:
        results = asyncio.run(submit_images(service))

    assert [type(result).__name__ for result in results] == ["OcrResponse"] * 6 + ["OverloadedError"]


def test_recognition_stops_at_its_timeout(read_blocks, monkeypatch):
    monkeypatch.setattr("lisan.ocr.pipeline.MAX_CPU_SECONDS", 0)

    with pytest.raises(OverloadedError):
        read_blocks(draw_page("Giriş"))


def test_missing_languages_are_those_whose_data_file_is_absent(settings, tmp_path):
    (tmp_path / "rus.traineddata").touch()
    settings.tessdata_prefix = tmp_path

    assert {"ar", "ru", "tr"}.intersection(list_missing_languages(settings)) == {"ar"}
