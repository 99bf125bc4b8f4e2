"""The reading direction of the page and of each line, for photos that are tilted, sideways or upside down."""

import cmath
import math
from collections.abc import Callable, Sequence

from lisan.ocr.geometry import Rectangle
from lisan.ocr.words import Word, get_mean_confidence, score_reading

WordReader = Callable[[Rectangle], list[Word]]

# The long side of a shorter area may not be its baseline: a single digit is taller than wide.
MIN_DIRECTED_ASPECT_RATIO = 1.8
SAMPLE_LINE_COUNT = 3
CONCLUSIVE_CONFIDENCE = 0.92
CONCLUSIVE_SCORE_RATIO = 2
MIN_SIGNIFICANT_SCORE = 3
UPRIGHT_PREFERENCE = 1.25


def find_page_angle(areas: Sequence[Rectangle], read_words: WordReader) -> float:
    """Return the direction in which most of the text runs."""
    lengthwise_areas = (area if area.aspect_ratio >= 1 else area.orient_towards(area.angle + 90) for area in areas)
    lines = [area for area in lengthwise_areas if area.aspect_ratio >= MIN_DIRECTED_ASPECT_RATIO]
    # Doubling the angles makes opposite directions equal before they are averaged.
    axis = math.degrees(cmath.phase(sum(cmath.rect(line.width, math.radians(2 * line.angle)) for line in lines))) / 2
    samples = sorted((line.orient_towards(axis) for line in lines), key=lambda line: -line.width)[:SAMPLE_LINE_COUNT]
    return _choose_direction(samples, axis, read_words)


def orient_line(area: Rectangle, page_angle: float, read_words: WordReader) -> Rectangle:
    """Orient `area` like the page, unless it reads better across it, as a banner or vertical Japanese does."""
    line = area.orient_towards(page_angle)
    if line.aspect_ratio > 1 / MIN_DIRECTED_ASPECT_RATIO:
        return line
    candidates = (area.orient_towards(page_angle + rotation) for rotation in (0, 90, -90))
    return max(candidates, key=lambda candidate: score_reading(read_words(candidate)))


def _choose_direction(samples: Sequence[Rectangle], axis: float, read_words: WordReader) -> float:
    words = [word for line in samples for word in read_words(line)]
    is_upright = abs(axis) < 45
    if is_upright and get_mean_confidence(words) >= CONCLUSIVE_CONFIDENCE:
        return axis
    preference = UPRIGHT_PREFERENCE if is_upright else 1
    score = opposite_score = 0.0
    for line in samples:
        score += preference * score_reading(read_words(line))
        opposite_score += score_reading(read_words(line.orient_towards(axis + 180)))
        if score > CONCLUSIVE_SCORE_RATIO * max(opposite_score, MIN_SIGNIFICANT_SCORE):
            break
    return axis + 180 if opposite_score > score else axis
