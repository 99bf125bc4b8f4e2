"""Reading of lines that may be in one of Tesseract's languages, in one of PP-OCR's, or in both."""

from collections.abc import Sequence
from dataclasses import replace

import numpy as np
import regex
from cv2.typing import MatLike

from lisan.ocr.paddle import PaddleRecognizer
from lisan.ocr.tesseract import TesseractRecognizer
from lisan.ocr.words import Word, get_mean_confidence

# A letter or digit of another script, or a Vietnamese letter.
TESSERACT_CHARACTER = regex.compile(r"(?!\p{Latin})\p{L}|(?![0-9])\d|(?i:[àáâãèéêìíòóôõùúýăđĩũơưẠ-ỹ])")
MISPLACED_SYMBOL = regex.compile(r"[!|*$]\p{L}")
AMOUNT = regex.compile(r"\W*\d[\d\W]+(?:TL)?")
DISTINCTIVE_SPELLING = regex.compile(r"\w{5}|[ÇçĞğŞş]")
# PP-OCR reads other scripts as Latin lookalikes with high confidence, but rarely as long, real words.
UNKNOWN_WORD_FACTOR = 0.65
SHORT_WORD_FACTOR = 0.85
# The weight of the whole line in the choice for one word.
LINE_WEIGHT = 0.5
MIN_CONFIDENCE = 0.5
MIN_PROSE_RELIABLE_WORD_COUNT = 4
MIN_PROSE_WORD_CONFIDENCE = 0.9
# In line heights. A wider gap may hold a word that PP-OCR omitted.
MAX_PROSE_GAP = 0.6


class MixedScriptRecognizer:
    def __init__(self, paddle: PaddleRecognizer, tesseract: TesseractRecognizer) -> None:
        self._paddle = paddle
        self._tesseract = tesseract

    def read_words(self, crop: MatLike) -> list[Word]:
        """Return the more probable reading of each part of the line, from left to right."""
        paddle_words = self._paddle.read_words(crop)
        if self._is_latin_prose(paddle_words, crop.shape[1] / crop.shape[0]):
            return paddle_words
        tesseract_words = self._select_tesseract_words(self._tesseract.read_words(crop), paddle_words)
        if tesseract_words and _remove_overlapping(paddle_words, tesseract_words):
            # PP-OCR omits letters beside a script that its alphabet lacks.
            paddle_words = self._paddle.read_words(_mask_words(crop, tesseract_words))
        return sorted(tesseract_words + _remove_overlapping(paddle_words, tesseract_words), key=lambda word: word.start)

    def _is_latin_prose(self, words: Sequence[Word], aspect_ratio: float) -> bool:
        """Return whether PP-OCR's `words` account for the whole line, so that Tesseract need not read it."""
        starts, ends = [*(word.start for word in words), 1], [0, *(word.end for word in words)]
        return (
            sum(self._get_confidence_factor(word.text) == 1 for word in words) >= MIN_PROSE_RELIABLE_WORD_COUNT
            and all(word.confidence >= MIN_PROSE_WORD_CONFIDENCE for word in words)
            and all((start - end) * aspect_ratio <= MAX_PROSE_GAP for start, end in zip(starts, ends, strict=True))
        )

    def _select_tesseract_words(self, words: Sequence[Word], paddle_words: Sequence[Word]) -> list[Word]:
        factors = {word: self._get_confidence_factor(word.text) for word in paddle_words}
        alternatives = [replace(word, confidence=word.confidence * factor) for word, factor in factors.items()]
        reliable_alternatives = [word for word, factor in factors.items() if factor == 1]
        candidates = [
            word for word in words if TESSERACT_CHARACTER.search(word.text) and not MISPLACED_SYMBOL.search(word.text)
        ]
        line_bias = LINE_WEIGHT * (_measure_coverage(candidates) - _measure_coverage(reliable_alternatives))
        return [
            word
            for word in candidates
            if word.confidence + line_bias
            > max(MIN_CONFIDENCE, get_mean_confidence(_find_overlapping(word, alternatives)))
        ]

    def _get_confidence_factor(self, text: str) -> float:
        if AMOUNT.fullmatch(text):
            return 1
        if not any(map(self._paddle.is_known_word, regex.findall(r"\w{2,}", text))):
            return UNKNOWN_WORD_FACTOR
        return 1 if DISTINCTIVE_SPELLING.search(text) else SHORT_WORD_FACTOR


def _mask_words(crop: MatLike, words: Sequence[Word]) -> MatLike:
    width = crop.shape[1]
    result = crop.copy()
    for word in words:
        result[:, round(word.start * width) : round(word.end * width)] = np.median(crop[0], axis=0)
    return result


def _remove_overlapping(words: Sequence[Word], others: Sequence[Word]) -> list[Word]:
    return [word for word in words if not _find_overlapping(word, others)]


def _measure_coverage(words: Sequence[Word]) -> float:
    return sum(word.confidence * (word.end - word.start) for word in words)


def _find_overlapping(word: Word, others: Sequence[Word]) -> list[Word]:
    return [other for other in others if word.start < other.center < word.end or other.start < word.center < other.end]
