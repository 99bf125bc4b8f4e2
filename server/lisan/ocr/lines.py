"""Conversion of recognized words to lines of text, without noise and split between columns."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

import regex

from lisan.ocr.geometry import Rectangle
from lisan.ocr.words import Word, get_mean_confidence, join_words

PRICE = regex.compile(r"(?:[\p{Sc}*] ?)?\d[\d.,]*(?: ?(?:\p{Sc}|TL|tl|Tl))?[.-]?")
# Distances are in line heights.
MIN_COLUMN_GAP = 1.2
MIN_PRICE_GAP = 0.6
PADDING = 0.25
MIN_WORD_CONFIDENCE = 0.3
MIN_LINE_CONFIDENCE = 0.55
# Textures and icons are often read as one or two characters.
MAX_SHORT_LINE_LENGTH = 2
MIN_SHORT_LINE_CONFIDENCE = 0.85


@dataclass(frozen=True)
class Line:
    text: str
    rectangle: Rectangle

    @property
    def is_price(self) -> bool:
        return bool(PRICE.fullmatch(self.text))


def create_lines(rectangle: Rectangle, words: Sequence[Word]) -> list[Line]:
    """Return one line for each group of `words` between wide gaps, such as those that dot leaders leave."""
    words = [word for word in words if word.confidence >= MIN_WORD_CONFIDENCE]
    groups = [words[:1]]
    for previous_word, word in pairwise(words):
        gap = (word.start - previous_word.end) * rectangle.aspect_ratio
        if gap > (MIN_PRICE_GAP if PRICE.fullmatch(word.text) else MIN_COLUMN_GAP):
            groups.append([])
        groups[-1].append(word)

    padding = PADDING / rectangle.aspect_ratio
    return [
        Line(
            _format_text(group),
            rectangle.slice_width(max(0, group[0].start - padding), min(1, group[-1].end + padding)),
        )
        for group in groups
        if _is_text(group)
    ]


def _format_text(words: Sequence[Word]) -> str:
    # The recognizer is unreliable about the space before a lira sign.
    return regex.sub(r"(?<=\d)₺", " ₺", join_words(words))


def _is_text(words: Sequence[Word]) -> bool:
    characters = regex.sub(r"[\W_]", "", join_words(words))
    if regex.fullmatch(r"\p{Cased}?", characters):
        return False
    is_short = len(characters) <= MAX_SHORT_LINE_LENGTH
    return get_mean_confidence(words) >= (MIN_SHORT_LINE_CONFIDENCE if is_short else MIN_LINE_CONFIDENCE)
