"""Reading of Latin-script, Chinese and Japanese lines with PP-OCR."""

from collections.abc import Sequence
from statistics import fmean

import regex
from cv2.typing import MatLike

from lisan.languages import ENGLISH, LANGUAGES, TURKISH
from lisan.ocr.frames import Frame, create_frames
from lisan.ocr.glyphs import Glyph, decode_best_path, join_glyphs
from lisan.ocr.language_model import load_language_model
from lisan.ocr.lira_sign import restore_lira_signs
from lisan.ocr.recognition_model import load_recognition_model
from lisan.ocr.spelling import choose_spellings
from lisan.ocr.words import Word, get_mean_confidence

CJK_SCRIPTS = {"Hans", "Hant", "Jpan"}
SPELLED_WORD = regex.compile(
    r"""
    (?: (?<!\d) [015] (?=\p{Latin}{3}) )?  # O, I or S misread as a digit
    \p{Latin} (?: \d? \p{Latin} )+
    (?: (?<=\p{Latin}{3}) 1 (?!\d) )?      # a final ı misread as 1
    """,
    regex.VERBOSE,
)
DOT_LEADER = regex.compile(
    r"""
    [.·•_…] (?: \s? [.·•_…] )+ | … | -{3,}
    | ^\. | (?<!\S) \. (?!\S) | (?<!\d) \. (?= [\d.,]+ \s? (?:₺|TL) )  # a leader that was read as one dot
    """,
    regex.VERBOSE,
)
MIN_FAST_ASPECT_RATIO = 8
MIN_FAST_LINE_CONFIDENCE = 0.955
MIN_FAST_NUMBER_CONFIDENCE = 0.975
MAX_FAST_EXPECTED_ERROR_COUNT = 2.4
# The fast model is no longer tried once its rejected readings outnumber its accepted ones by this count.
MAX_NET_REJECTION_COUNT = 4


class PaddleRecognizer:
    """Reads the lines of one image. A long line is read by the accurate model only if the fast one is inconclusive."""

    def __init__(self, languages: Sequence[str]) -> None:
        self._has_turkish = TURKISH in languages
        self._has_cjk = any(LANGUAGES[code].script in CJK_SCRIPTS for code in languages)
        # English appears on signs and menus whatever the language pair is.
        latin_languages = {code for code in (*languages, ENGLISH) if LANGUAGES[code].script == "Latn"}
        self._language_models = [load_language_model(code) for code in sorted(latin_languages)]
        self._net_rejection_count = 0

    def read_words(self, crop: MatLike) -> list[Word]:
        is_long = crop.shape[1] / crop.shape[0] >= MIN_FAST_ASPECT_RATIO
        if is_long and self._net_rejection_count < MAX_NET_REJECTION_COUNT:
            words = self._run_model(crop, is_fast=True)
            if _is_conclusive(words):
                self._net_rejection_count -= 1
                return words
            self._net_rejection_count += 1
        return self._run_model(crop, is_fast=False)

    def is_known_word(self, text: str) -> bool:
        return any(model.has_word(text) for model in self._language_models)

    def _run_model(self, crop: MatLike, *, is_fast: bool) -> list[Word]:
        prediction = load_recognition_model(has_cjk=self._has_cjk, is_fast=is_fast).predict_characters(crop)
        frames = create_frames(prediction, has_turkish=self._has_turkish, has_cjk=self._has_cjk)
        glyphs = restore_lira_signs(decode_best_path(frames), prediction)
        glyphs = self._correct_spelling(glyphs, frames)
        text = DOT_LEADER.sub(lambda match: " " * len(match[0]), join_glyphs(glyphs))
        return [_create_word(glyphs[slice(*match.span())], len(frames)) for match in regex.finditer(r"\S+", text)]

    def _correct_spelling(self, glyphs: list[Glyph], frames: list[Frame]) -> list[Glyph]:
        spans = [match.span() for match in SPELLED_WORD.finditer(join_glyphs(glyphs))]
        # A word includes the blank frames around it, where the best path may have omitted a narrow letter.
        first_frames = [0, *(glyph.end for glyph in glyphs)]
        last_frames = [*(glyph.start for glyph in glyphs), len(frames)]
        spellings = choose_spellings(
            [frames[first_frames[start] : last_frames[end]] for start, end in spans], self._language_models
        )
        corrected_glyphs = list(glyphs)
        for (start, end), spelling in reversed(list(zip(spans, spellings, strict=True))):
            confidence = fmean(glyph.confidence for glyph in glyphs[start:end])
            corrected_glyphs[start:end] = [
                Glyph(letter, glyphs[start].start, glyphs[end - 1].end, confidence) for letter in spelling
            ]
        return corrected_glyphs


def _is_conclusive(words: Sequence[Word]) -> bool:
    """Return whether a fast reading is accepted. That model can read Ş as $, and omit the ₺ after a final number."""
    numbers = [word for word in words if regex.search(r"\d", word.text)]
    return (
        get_mean_confidence(words) >= MIN_FAST_LINE_CONFIDENCE
        and sum((1 - word.confidence) * len(word.text) for word in words) <= MAX_FAST_EXPECTED_ERROR_COUNT
        and all(number.confidence >= MIN_FAST_NUMBER_CONFIDENCE and number != words[-1] for number in numbers)
        and not any(regex.search(r"\p{Sc}", word.text) for word in words)
    )


def _create_word(glyphs: Sequence[Glyph], frame_count: int) -> Word:
    # A character is emitted at its centre, and extends about one frame to each side.
    start, end = (glyphs[0].start - 1) / frame_count, (glyphs[-1].end + 1) / frame_count
    return Word(join_glyphs(glyphs), start, end, fmean(glyph.confidence for glyph in glyphs))
