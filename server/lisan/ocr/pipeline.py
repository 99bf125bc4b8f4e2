"""Recognition of one image, from its bytes to its text blocks."""

import time
from collections.abc import Callable, Iterator, Sequence
from contextlib import closing, contextmanager
from functools import cache

from cv2.typing import MatLike

from lisan.executor import OverloadedError
from lisan.ocr.detection import detect_lines
from lisan.ocr.geometry import Rectangle, crop_rectangle, normalize_angle
from lisan.ocr.images import decode_image
from lisan.ocr.layout import enclose_block, group_into_blocks
from lisan.ocr.lines import Line, create_lines
from lisan.ocr.lira_sign import unify_lira_signs
from lisan.ocr.mixed_scripts import MixedScriptRecognizer
from lisan.ocr.orientation import find_page_angle, orient_line
from lisan.ocr.paddle import PaddleRecognizer
from lisan.ocr.paragraphs import join_lines
from lisan.ocr.schemas import OcrResponse, TextBlock, TextBox
from lisan.ocr.tesseract import TESSERACT_NAMES, TesseractRecognizer
from lisan.ocr.words import Word
from lisan.settings import Settings

# This is the app's request timeout, so further work on one image would only delay the others.
MAX_CPU_SECONDS = 30


def recognize_image(content: bytes, languages: Sequence[str], settings: Settings) -> OcrResponse:
    image = decode_image(content)
    with _open_recognizer(languages, settings) as read_crop:
        lines, page_angle = _read_lines(image.pixels, read_crop)
    blocks = [
        TextBlock(
            text=join_lines(block), box=_create_box(enclose_block(block), image.downscale_factor), line_count=len(block)
        )
        for block in group_into_blocks(lines, page_angle)
    ]
    return OcrResponse(width=image.width, height=image.height, blocks=blocks)


def _read_lines(pixels: MatLike, read_crop: Callable[[MatLike], list[Word]]) -> tuple[list[Line], float]:
    """Return the lines of text and the angle of the page."""
    deadline = time.thread_time() + MAX_CPU_SECONDS

    @cache
    def read_words(rectangle: Rectangle) -> list[Word]:
        if time.thread_time() > deadline:
            raise OverloadedError(f"the text in image takes more than {MAX_CPU_SECONDS} seconds to recognize")
        return read_crop(crop_rectangle(pixels, rectangle))

    areas = detect_lines(pixels)
    page_angle = find_page_angle(areas, read_words)
    rectangles = [orient_line(area, page_angle, read_words) for area in areas]
    lines = [line for rectangle in rectangles for line in create_lines(rectangle, read_words(rectangle))]
    # Wheels and poles resemble digits. A single digit is accepted only beside other text.
    has_text = any(len(line.text) > 1 or not line.text.isdigit() for line in lines)
    return unify_lira_signs(lines) if has_text else [], page_angle


@contextmanager
def _open_recognizer(languages: Sequence[str], settings: Settings) -> Iterator[Callable[[MatLike], list[Word]]]:
    paddle = PaddleRecognizer([code for code in languages if code not in TESSERACT_NAMES])
    tesseract_languages = [code for code in languages if code in TESSERACT_NAMES]
    if not tesseract_languages:
        yield paddle.read_words
        return
    with closing(TesseractRecognizer(tesseract_languages, settings)) as tesseract:
        yield MixedScriptRecognizer(paddle, tesseract).read_words


def _create_box(rectangle: Rectangle, scale: float) -> TextBox:
    return TextBox(
        x=round((rectangle.center_x - rectangle.width / 2) * scale),
        y=round((rectangle.center_y - rectangle.height / 2) * scale),
        width=round(rectangle.width * scale),
        height=round(rectangle.height * scale),
        angle=round(normalize_angle(rectangle.angle), 1),
    )
