"""Detection of text lines, in any script."""

import math
from collections.abc import Iterator
from functools import cache

import cv2
import numpy as np
import onnxruntime
from cv2.typing import MatLike

from lisan.ocr.geometry import Rectangle, resize_pixels
from lisan.ocr.sessions import MODEL_DIRECTORY, create_session

# The detector's time and memory are proportional to its input's area.
INPUT_PIXEL_COUNT = 550_000
INPUT_SIDE_MULTIPLE = 32
MAX_SCALE = 1.5
MIN_SIDE_LENGTH = 6
CHANNEL_MEANS = np.array([0.485, 0.456, 0.406], np.float32).reshape(3, 1, 1) * 255
CHANNEL_DEVIATIONS = np.array([0.229, 0.224, 0.225], np.float32).reshape(3, 1, 1) * 255
# Low thresholds keep faint lines. The recognizer's confidence removes the false ones.
MIN_PIXEL_PROBABILITY = 0.2
MIN_REGION_PROBABILITY = 0.35
MIN_REGION_SIDE_LENGTH = 3
MAX_REGION_COUNT = 1000
UNCLIP_RATIO = 1.5

cv2.setNumThreads(1)


def detect_lines(pixels: MatLike) -> list[Rectangle]:
    """Return the area of each line. Its reading direction is not known yet."""
    size = np.array(pixels.shape[1::-1])
    if size.min() < MIN_SIDE_LENGTH:
        return []
    scale = min(MAX_SCALE, math.sqrt(INPUT_PIXEL_COUNT / size.prod()))
    input_size = np.maximum(1, np.round(size * scale / INPUT_SIDE_MULTIPLE)).astype(int) * INPUT_SIDE_MULTIPLE
    channels = np.ascontiguousarray(resize_pixels(pixels, *input_size).transpose(2, 0, 1))
    tensor = (channels[None] - CHANNEL_MEANS) / CHANNEL_DEVIATIONS
    probabilities = _load_detector().run(None, {"x": tensor})[0][0, 0]
    quadrilaterals = (corners.clip(0, input_size - 1) * size / input_size for corners in _find_boxes(probabilities))
    rotated_boxes = (cv2.minAreaRect(corners.astype(np.float32)) for corners in quadrilaterals)
    areas = (Rectangle(x, y, width, height, angle) for (x, y), (width, height), angle in rotated_boxes)
    return [area for area in areas if min(area.width, area.height) >= MIN_SIDE_LENGTH]


def _find_boxes(probabilities: MatLike) -> Iterator[MatLike]:
    """Yield the corners of each line. The model marks a shrunken region, which is expanded as DBNet specifies."""
    mask = cv2.dilate((probabilities > MIN_PIXEL_PROBABILITY).astype(np.uint8), np.ones((2, 2), np.uint8))
    contours, _ = cv2.findContours(mask, cv2.RETR_LIST, cv2.CHAIN_APPROX_SIMPLE)
    for contour in contours[:MAX_REGION_COUNT]:
        region = cv2.minAreaRect(contour)
        sides, corners = region[1], cv2.boxPoints(region).astype(np.int32)
        if min(sides) >= MIN_REGION_SIDE_LENGTH and _average_polygon(probabilities, corners) >= MIN_REGION_PROBABILITY:
            padding = UNCLIP_RATIO * math.prod(sides) / sum(sides)
            center, (width, height), angle = cv2.minAreaRect(corners)
            yield cv2.boxPoints((center, (width + padding, height + padding), angle)).round()


def _average_polygon(values: MatLike, corners: MatLike) -> float:
    (left, top), (right, bottom) = corners.min(axis=0).clip(0), corners.max(axis=0)
    window = values[top : bottom + 1, left : right + 1]
    return cv2.mean(window, cv2.fillConvexPoly(np.zeros(window.shape, np.uint8), corners - (left, top), 1))[0]


@cache
def _load_detector() -> onnxruntime.InferenceSession:
    return create_session(str(MODEL_DIRECTORY / "PP-OCRv6_det_small.onnx"))
