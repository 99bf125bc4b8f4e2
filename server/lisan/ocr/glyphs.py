"""The most probable characters of a line, with their positions."""

from collections.abc import Sequence
from itertools import groupby
from typing import NamedTuple

from lisan.ocr.frames import Frame


class Glyph(NamedTuple):
    text: str
    start: int
    """The index of the first frame."""
    end: int
    confidence: float


def decode_best_path(frames: Sequence[Frame]) -> list[Glyph]:
    characters = [max(frame, key=frame.__getitem__) for frame in frames]
    glyphs = []
    for character, group in groupby(range(len(frames)), key=characters.__getitem__):
        if character:
            indexes = list(group)
            confidence = max(frames[index][character] for index in indexes)
            glyphs.append(Glyph(character, indexes[0], indexes[-1] + 1, confidence))
    return glyphs


def join_glyphs(glyphs: Sequence[Glyph]) -> str:
    return "".join(glyph.text for glyph in glyphs)
