"""Recognition of one image, from its bytes to its text blocks."""

from collections.abc import Sequence
from itertools import groupby

import numpy as np
import regex

from lisan.ocr.detection import detect_lines
from lisan.ocr.geometry import Rectangle, crop_rectangle, normalize_angle, resize_pixels
from lisan.ocr.images import decode_image
from lisan.ocr.models import load_alphabet, load_recognizer
from lisan.ocr.schemas import OcrResponse, TextBlock, TextBox
from lisan.settings import Settings


def recognize_image(content: bytes, languages: Sequence[str], settings: Settings) -> OcrResponse:
    image = decode_image(content)
    blocks = []
    for area in detect_lines(image.pixels):
        rectangle = area.orient_towards(0)
        crop = resize_pixels(crop_rectangle(image.pixels, rectangle), max(16, round(48 * rectangle.aspect_ratio)), 48)
        probabilities = load_recognizer().run(None, {"x": crop.transpose(2, 0, 1)[None] / np.float32(127.5) - 1})[0][0]
        text = "".join(load_alphabet()[index] for index, _ in groupby(probabilities.argmax(axis=1)))
        if text := regex.sub(r"(?<=\d ?)[t七も]$", "₺", regex.sub(r"[.…]{2,}", " ", text).strip()):
            blocks.append(TextBlock(text=text, box=_create_box(rectangle, image.downscale_factor), line_count=1))
    return OcrResponse(width=image.width, height=image.height, blocks=blocks)


def _create_box(rectangle: Rectangle, scale: float) -> TextBox:
    return TextBox(
        x=round((rectangle.center_x - rectangle.width / 2) * scale),
        y=round((rectangle.center_y - rectangle.height / 2) * scale),
        width=round(rectangle.width * scale),
        height=round(rectangle.height * scale),
        angle=round(normalize_angle(rectangle.angle), 1),
    )
