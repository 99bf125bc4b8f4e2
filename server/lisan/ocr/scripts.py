"""The choice between PP-OCR's and Tesseract's reading of a line that may hold either script, or both."""

from collections.abc import Callable, Sequence
from dataclasses import replace
from itertools import groupby

import regex

from lisan.ocr.words import Word, get_mean_confidence

# The last range holds the Vietnamese letters.
TESSERACT_LETTER = regex.compile(r"(?!\p{Latin})\p{L}|(?![0-9])\d|(?i:[àáãèéìíòóõùúýăđĩũơưẠ-ỹêô])")
RIGHT_TO_LEFT_LETTER = regex.compile(r"[\p{Arabic}\p{Hebrew}]")
AMOUNT = regex.compile(r"\W*\d[\d\W]+(?:TL)?")
# PP-OCR reads other scripts as Latin lookalikes with high confidence, but rarely as real words.
UNKNOWN_WORD_FACTOR = 0.65
SHORT_WORD_FACTOR = 0.85
DISTINCTIVE_SPELLING = regex.compile(r"\w{5}|[ÇçĞğŞş]")
LINE_WEIGHT = 0.5
MIN_CONFIDENCE = 0.5


def merge_readings(
    paddle_words: Sequence[Word], tesseract_words: Sequence[Word], is_known_word: Callable[[str], bool]
) -> list[Word]:
    """Keep the more credible reading of each part of the line. The result runs from left to right."""
    factors = {word: _rate_credibility(word.text, is_known_word) for word in paddle_words}
    credible_words = [word for word, factor in factors.items() if factor == 1]
    paddle_words = [replace(word, confidence=word.confidence * factor) for word, factor in factors.items()]
    candidates = [word for word in tesseract_words if TESSERACT_LETTER.search(word.text)]
    advantage = LINE_WEIGHT * (_measure_coverage(candidates) - _measure_coverage(credible_words))
    accepted_words = [
        word
        for word in candidates
        if word.confidence + advantage > max(MIN_CONFIDENCE, get_mean_confidence(_find_overlapping(word, paddle_words)))
    ]
    remaining_words = [word for word in paddle_words if not _find_overlapping(word, accepted_words)]
    return sorted(accepted_words + remaining_words, key=lambda word: word.start)


def join_words(words: Sequence[Word]) -> str:
    """Return the text, in logical order, of `words` that run from left to right."""
    texts = [word.text for word in words]
    runs = [(is_rtl, list(run)) for is_rtl, run in groupby(texts, lambda text: bool(RIGHT_TO_LEFT_LETTER.search(text)))]
    return " ".join(text for is_rtl, run in reversed(runs) for text in (run[::-1] if is_rtl else run))


def _rate_credibility(text: str, is_known_word: Callable[[str], bool]) -> float:
    if AMOUNT.fullmatch(text):
        return 1
    if not any(map(is_known_word, regex.findall(r"\w{2,}", text))):
        return UNKNOWN_WORD_FACTOR
    return 1 if DISTINCTIVE_SPELLING.search(text) else SHORT_WORD_FACTOR


def _measure_coverage(words: Sequence[Word]) -> float:
    return sum(word.confidence * (word.end - word.start) for word in words)


def _find_overlapping(word: Word, others: Sequence[Word]) -> list[Word]:
    return [other for other in others if word.start < other.center < word.end or other.start < word.center < other.end]
