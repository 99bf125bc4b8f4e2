"""Recovery of the lira sign, which PP-OCR never reports.

It reports a lookalike instead, or t, €, 6 or a blank with the lookalikes as less probable candidates. For a real
t, € or 6, the lookalikes are less probable by orders of magnitude.
"""

from collections.abc import Sequence

import numpy as np
import regex

from lisan.ocr.glyphs import Glyph, join_glyphs
from lisan.ocr.lines import Line
from lisan.ocr.recognition_model import LIRA_LOOKALIKES, Prediction

# In Chinese or Japanese text, the lookalikes are ordinary characters.
CJK_TEXT = regex.compile(r"[\p{Han}\p{Hiragana}\p{Katakana}]{2}")
# The lookalikes' minimum probability in each context. Tabs enclose the character that the sign would replace.
MIN_EVIDENCE_BY_CONTEXT = {
    regex.compile(r"\d ?\t\D?\t(?![\w\p{Sc}])|(?<![\w\p{Sc}])\t\D?\t ?\d"): 3e-4,
    regex.compile(r"\d ?\t\d\t(?!\S)|(?<!\S)\t\d\t ?\d"): 2e-3,
    regex.compile(r"(?<![\w\p{Sc}]|\d\W)\t[6bt]\t[1-9]\d[\d.,]*$|\d\d ?\t6\t$"): 2e-6,
}
# Where a sign stands in a price, and what the recognizer reads there when the sign is blurred.
MISREADINGS_BY_POSITION = {
    regex.compile("^₺"): regex.compile(r"^[61bkt](?=[1-9]\d[\d.,]*$)"),
    regex.compile(" ₺$"): regex.compile(r"(?<=^\d[\d.,]*\d) ?[61bk]$"),
}


def restore_lira_signs(glyphs: list[Glyph], prediction: Prediction) -> list[Glyph]:
    if CJK_TEXT.search(join_glyphs(glyphs)):
        return glyphs
    evidence = prediction.sum_probabilities(LIRA_LOOKALIKES)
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


def unify_lira_signs(lines: list[Line]) -> list[Line]:
    """Restore the signs that only the other lira prices in the image identify."""
    if not any("₺" in line.text for line in lines):
        return lines
    lines = [Line(regex.sub(r"(?<=\d) ?t\b", " ₺", line.text), line.rectangle) for line in lines]
    prices = [line for line in lines if line.is_price]
    return [Line(_restore_sign_from_column(line, prices), line.rectangle) for line in lines]


def _restore_sign_from_column(line: Line, prices: Sequence[Line]) -> str:
    """Return the text of `line`, with a sign where most other `prices` of its column have one."""
    area = line.rectangle
    column = [price.text for price in prices if price != line and abs(area.get_offset(price.rectangle)[0]) < area.width]
    for sign, misreading in MISREADINGS_BY_POSITION.items():
        signs = [match for text in column if (match := sign.search(text))]
        if len(signs) > max(1, len(column) / 2) and (character := misreading.search(line.text)):
            # Many real amounts start with 1, so it is a sign only in a number that is longer than all the others.
            is_longest = all(_count_digits(line.text) > _count_digits(match.string) for match in signs)
            if is_longest or "1" not in character[0]:
                return misreading.sub(signs[0][0], line.text)
    return line.text


def _count_digits(text: str) -> int:
    return sum(map(str.isdigit, text))
