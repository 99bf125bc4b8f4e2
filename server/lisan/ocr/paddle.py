"""Reading of Latin-script, Chinese and Japanese lines with PP-OCR."""

from collections.abc import Sequence
from statistics import fmean

import regex
from cv2.typing import MatLike

from lisan.languages import ENGLISH, LANGUAGES, TURKISH
from lisan.ocr.frames import Frame, compute_probabilities, create_frame
from lisan.ocr.glyphs import Glyph, decode_best_path, join_glyphs
from lisan.ocr.language_model import load_language_model
from lisan.ocr.lira_sign import restore_lira_signs
from lisan.ocr.spelling import choose_spellings
from lisan.ocr.words import Word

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


class PaddleRecognizer:
    def __init__(self, languages: Sequence[str]) -> None:
        self._has_turkish = TURKISH in languages
        self._has_cjk = any(LANGUAGES[code].script in CJK_SCRIPTS for code in languages)
        # English appears on signs and menus whatever the language pair is.
        latin_languages = {code for code in (*languages, ENGLISH) if LANGUAGES[code].script == "Latn"}
        self._models = [load_language_model(code) for code in sorted(latin_languages)]

    def read_words(self, crop: MatLike) -> list[Word]:
        probabilities = compute_probabilities(crop)
        frames = [create_frame(row, has_turkish=self._has_turkish, has_cjk=self._has_cjk) for row in probabilities]
        glyphs = restore_lira_signs(decode_best_path(frames), probabilities)
        glyphs = self._correct_spelling(glyphs, frames)
        text = DOT_LEADER.sub(lambda match: " " * len(match[0]), join_glyphs(glyphs))
        return [_create_word(glyphs[slice(*match.span())], len(frames)) for match in regex.finditer(r"\S+", text)]

    def is_known_word(self, text: str) -> bool:
        return any(model.has_word(text) for model in self._models)

    def _correct_spelling(self, glyphs: list[Glyph], frames: list[Frame]) -> list[Glyph]:
        spans = [match.span() for match in SPELLED_WORD.finditer(join_glyphs(glyphs))]
        # A word owns the blank frames around it, where the best path may have omitted a narrow letter.
        first_frames = [0, *(glyph.end for glyph in glyphs)]
        last_frames = [*(glyph.start for glyph in glyphs), len(frames)]
        spellings = choose_spellings(
            [frames[first_frames[start] : last_frames[end]] for start, end in spans], self._models
        )
        corrected_glyphs = list(glyphs)
        for (start, end), spelling in reversed(list(zip(spans, spellings, strict=True))):
            confidence = fmean(glyph.confidence for glyph in glyphs[start:end])
            corrected_glyphs[start:end] = [
                Glyph(letter, glyphs[start].start, glyphs[end - 1].end, confidence) for letter in spelling
            ]
        return corrected_glyphs


def _create_word(glyphs: Sequence[Glyph], frame_count: int) -> Word:
    # A character is emitted at its centre, and extends about one frame to each side.
    start, end = (glyphs[0].start - 1) / frame_count, (glyphs[-1].end + 1) / frame_count
    return Word(join_glyphs(glyphs), start, end, fmean(glyph.confidence for glyph in glyphs))
