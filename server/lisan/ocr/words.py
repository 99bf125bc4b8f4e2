"""The recognizers' common output."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby

import regex

RIGHT_TO_LEFT_LETTER = regex.compile(r"[\p{Arabic}\p{Hebrew}]")


@dataclass(frozen=True)
class Word:
    text: str
    start: float
    """The left edge, as a fraction of the line's width."""
    end: float
    confidence: float
    """From 0 to 1."""

    @property
    def center(self) -> float:
        return (self.start + self.end) / 2


def join_words(words: Sequence[Word]) -> str:
    """Return the text, in logical order, of `words` that run from left to right."""
    texts = [word.text for word in words]
    runs = [(is_rtl, list(run)) for is_rtl, run in groupby(texts, lambda text: bool(RIGHT_TO_LEFT_LETTER.search(text)))]
    return " ".join(text for is_rtl, run in reversed(runs) for text in (run[::-1] if is_rtl else run))


def get_mean_confidence(words: Sequence[Word]) -> float:
    """Return the mean over all characters, or 0 if there are none."""
    return sum(word.confidence * len(word.text) for word in words) / max(1, sum(len(word.text) for word in words))


def score_reading(words: Sequence[Word]) -> float:
    """Score one reading of an area. A few high-confidence characters outweigh many low-confidence ones."""
    return sum(word.confidence**4 * len(word.text) for word in words)
