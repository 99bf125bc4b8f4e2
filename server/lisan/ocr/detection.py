"""Detection of text lines, in any script."""

import math
from typing import TYPE_CHECKING, cast

import cv2
import numpy as np
from cv2.typing import MatLike

from lisan.ocr.geometry import Rectangle, resize_pixels
from lisan.ocr.models import load_detector

if TYPE_CHECKING:
    from rapidocr.ch_ppocr_det.utils import TextDetOutput

# The detector's time and memory are proportional to its input's area.
INPUT_PIXEL_COUNT = 550_000
INPUT_SIDE_MULTIPLE = 32
MAX_SCALE = 1.5
MIN_SIDE_LENGTH = 6


def detect_lines(pixels: MatLike) -> list[Rectangle]:
    """Return the area of each line. Its reading direction is not known yet."""
    size = np.array(pixels.shape[1::-1])
    if size.min() < MIN_SIDE_LENGTH:
        return []
    scale = min(MAX_SCALE, math.sqrt(INPUT_PIXEL_COUNT / size.prod()))
    input_size = np.maximum(1, np.round(size * scale / INPUT_SIDE_MULTIPLE)).astype(int) * INPUT_SIDE_MULTIPLE
    quadrilaterals = cast("TextDetOutput", load_detector()(resize_pixels(pixels, *input_size))).boxes
    if quadrilaterals is None:
        return []
    rotated_boxes = (cv2.minAreaRect((corners * size / input_size).astype(np.float32)) for corners in quadrilaterals)
    areas = (Rectangle(x, y, width, height, angle) for (x, y), (width, height), angle in rotated_boxes)
    return [area for area in areas if min(area.width, area.height) >= MIN_SIDE_LENGTH]
