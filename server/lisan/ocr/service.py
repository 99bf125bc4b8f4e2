"""Admission of recognition requests to a bounded thread pool."""

import ctypes
import platform
from collections.abc import Sequence

from lisan.errors import ImageTooLargeError, InvalidRequestError
from lisan.executor import BoundedExecutor
from lisan.ocr.pipeline import recognize_image
from lisan.ocr.schemas import OcrResponse
from lisan.ocr.tesseract import require_language_data
from lisan.settings import Settings

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_LANGUAGE_COUNT = 3
MAX_PENDING_IMAGES_PER_THREAD = 6


class OcrService:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        max_pending_count = settings.ocr_thread_count * MAX_PENDING_IMAGES_PER_THREAD
        self._executor = BoundedExecutor(settings.ocr_thread_count, max_pending_count, "ocr", is_low_priority=True)

    async def recognize_text(self, content: bytes, languages: Sequence[str]) -> OcrResponse:
        if len(content) > MAX_IMAGE_BYTES:
            raise ImageTooLargeError(f"image has {len(content)} bytes; the limit is {MAX_IMAGE_BYTES}")
        if not 1 <= len(languages) <= MAX_LANGUAGE_COUNT:
            raise InvalidRequestError(f"languages must hold 1 to {MAX_LANGUAGE_COUNT} codes")
        require_language_data(languages, self._settings)
        return await self._executor.run(_recognize_and_trim_heap, content, languages, self._settings)

    def close(self) -> None:
        self._executor.close()


def _recognize_and_trim_heap(content: bytes, languages: Sequence[str], settings: Settings) -> OcrResponse:
    try:
        return recognize_image(content, languages, settings)
    finally:
        # glibc would keep the memory that decoding an image and loading a model have freed, about 80 MB.
        if platform.libc_ver()[0] == "glibc":
            ctypes.CDLL(None).malloc_trim(0)
