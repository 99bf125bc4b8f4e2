"""Recovery of the lira sign, which PP-OCR never reports.

It reports a lookalike instead, or t, €, 6 or a blank with the lookalikes as runners-up. For a real t, € or 6, the
lookalikes are less probable by orders of magnitude.
"""

import numpy as np
import regex
from numpy.typing import NDArray

from lisan.ocr.glyphs import Glyph, join_glyphs
from lisan.ocr.models import get_class_indexes

LOOKALIKES = "も毛七屯₤"
# In Chinese or Japanese text, the lookalikes are what they seem.
CJK_TEXT = regex.compile(r"[\p{Han}\p{Hiragana}\p{Katakana}]{2}")
# The lookalikes' minimum probability in each context. Tabs enclose the character that the sign would replace.
MIN_EVIDENCE_BY_CONTEXT = {
    regex.compile(r"\d ?\t\D?\t(?![\w\p{Sc}])|(?<![\w\p{Sc}])\t\D?\t ?\d"): 3e-4,
    regex.compile(r"\d ?\t\d\t(?!\S)|(?<!\S)\t\d\t ?\d"): 2e-3,
    regex.compile(r"^\t6\t[1-9]\d[\d.,]*$"): 2e-6,
}


def restore_lira_signs(glyphs: list[Glyph], probabilities: NDArray[np.float32]) -> list[Glyph]:
    if CJK_TEXT.search(join_glyphs(glyphs)):
        return glyphs
    evidence = probabilities[:, get_class_indexes(LOOKALIKES)].sum(axis=1)
    for index in np.argsort(-evidence).tolist():
        patterns = [pattern for pattern, minimum in MIN_EVIDENCE_BY_CONTEXT.items() if evidence[index] >= minimum]
        if not patterns:
            break
        before = [glyph for glyph in glyphs if glyph.end <= index]
        replaced = [glyph for glyph in glyphs if glyph.start <= index < glyph.end]
        after = [glyph for glyph in glyphs if glyph.start > index]
        context = "\t".join(map(join_glyphs, (before, replaced, after)))
        if "₺" not in join_glyphs(before[-2:] + after[:2]) and any(pattern.search(context) for pattern in patterns):
            glyphs = [*before, Glyph("₺", index, index + 1, 1), *after]
    return glyphs
