"""Reading of Latin-script, Chinese and Japanese lines with PP-OCR."""

from collections.abc import Sequence
from itertools import groupby
from statistics import fmean
from typing import NamedTuple

import regex
from cv2.typing import MatLike

from lisan.languages import ENGLISH, LANGUAGES, TURKISH
from lisan.ocr.frames import Frame, compute_probabilities, create_frame, find_lira_frames
from lisan.ocr.language_model import WORD_LIST_PATHS, load_language_model
from lisan.ocr.spelling import choose_spellings
from lisan.ocr.words import Word

CJK_SCRIPTS = {"Hans", "Hant", "Jpan"}
# Two or more letters. Single digits among them may be misread letters.
SPELLED_WORD = regex.compile(
    r"(?:(?<!\d)[015](?=\p{Latin}{3}))?\p{Latin}(?:\d?\p{Latin})+(?:(?<=\p{Latin}{3})1(?!\d))?"
)
DOT_LEADER = regex.compile(r"[.·•_…](?: ?[.·•_…])+|…|-{3,}|(?<!\S)\.(?!\S)|(?<!\d)\.(?=[\d.,]+ ?(?:₺|TL))|^\.")
# `NUL` marks the candidate, which must touch a number on exactly one side and no other letter.
LIRA_CONTEXT = regex.compile(r"\d ?\0(?![\p{L}\d])|(?<![\p{L}\d])\0 ?\d")


class Glyph(NamedTuple):
    text: str
    start: int
    """The index of the first frame."""
    end: int
    confidence: float


class PaddleRecognizer:
    def __init__(self, languages: Sequence[str]) -> None:
        self._has_turkish = TURKISH in languages
        self._has_cjk = any(LANGUAGES[code].script in CJK_SCRIPTS for code in languages)
        # English appears on signs and menus whatever the language pair is.
        latin_languages = {code for code in (*languages, ENGLISH) if LANGUAGES[code].script == "Latn"}
        self._models = [load_language_model(code) for code in sorted(latin_languages & WORD_LIST_PATHS.keys())]

    def read_words(self, crop: MatLike) -> list[Word]:
        probabilities = compute_probabilities(crop)
        frames = [create_frame(row, has_turkish=self._has_turkish, has_cjk=self._has_cjk) for row in probabilities]
        glyphs = _restore_lira_signs(_decode_best_path(frames), find_lira_frames(probabilities))
        glyphs = self._correct_spelling(glyphs, frames)
        text = DOT_LEADER.sub(lambda match: " " * len(match[0]), _join_glyphs(glyphs))
        return [_create_word(glyphs[slice(*match.span())], len(frames)) for match in regex.finditer(r"\S+", text)]

    def is_known_word(self, text: str) -> bool:
        return any(model.has_word(text) for model in self._models)

    def _correct_spelling(self, glyphs: list[Glyph], frames: list[Frame]) -> list[Glyph]:
        spans = [match.span() for match in SPELLED_WORD.finditer(_join_glyphs(glyphs))]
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


def _decode_best_path(frames: Sequence[Frame]) -> list[Glyph]:
    characters = [max(frame, key=frame.__getitem__) for frame in frames]
    glyphs = []
    for character, group in groupby(range(len(frames)), key=characters.__getitem__):
        indexes = list(group)
        if character:
            glyphs.append(Glyph(character, indexes[0], indexes[-1] + 1, max(frames[i][character] for i in indexes)))
    return glyphs


def _restore_lira_signs(glyphs: list[Glyph], lira_frames: Sequence[int]) -> list[Glyph]:
    for index in lira_frames:
        before = [glyph for glyph in glyphs if glyph.end <= index]
        after = [glyph for glyph in glyphs if glyph.start > index]
        replaced_glyphs = glyphs[len(before) : len(glyphs) - len(after)]
        is_certain = any(glyph.text.isnumeric() and glyph.confidence > 0.9 for glyph in replaced_glyphs)
        context = f"{_join_glyphs(before[-2:])}\0{_join_glyphs(after[:2])}"
        if not is_certain and LIRA_CONTEXT.search(context) and not regex.search(r"\p{Sc}", context):
            glyphs = [*before, Glyph("₺", index, index + 1, 1), *after]
    return glyphs


def _create_word(glyphs: Sequence[Glyph], frame_count: int) -> Word:
    # A character is emitted at its centre, and extends about one frame to each side.
    start, end = (glyphs[0].start - 1) / frame_count, (glyphs[-1].end + 1) / frame_count
    return Word(_join_glyphs(glyphs), start, end, fmean(glyph.confidence for glyph in glyphs))


def _join_glyphs(glyphs: Sequence[Glyph]) -> str:
    return "".join(glyph.text for glyph in glyphs)
