"""Which line breaks wrap a sentence, and which separate the items of a list, judged by the text."""

from collections.abc import Sequence
from functools import reduce
from itertools import pairwise
from statistics import fmean

import regex

from lisan.ocr.lines import PRICE, Line
from lisan.text.spelling import to_turkish_lower_case

UNSPACED_LETTER = r"[\p{Han}\p{Hiragana}\p{Katakana}\p{Thai}ー、。，]"
SENTENCE_END = regex.compile(r"[.!?:。！？؟।]['\"”’)]?$")
HYPHENATED_END = regex.compile(r"\p{L}-$")
LIST_MARKER = regex.compile(r"[-–•·*]|\d{1,2}[.)-] ")
CONNECTIVES = "ve|veya|ile|için|lütfen|and|or|of|the|to|for|with|not|^no|please"
CONNECTIVE_END = regex.compile(rf"(?:[,&、，،]|\b(?:{CONNECTIVES}))$", regex.IGNORECASE)
# Turkish sentences end with the predicate: YASAKTIR, BASMAYINIZ, GİRİLMEZ, YAPILIR, ARANIYOR, EDERİZ.
TURKISH_PREDICATE_END = regex.compile(
    r"(?:\w{3}[dt][ıiuü]r|\w{2}[ıiuü]n[ıiuü]z|\w{2}[lnae]m[ae]z|\w{2}[ıiuü][ln][ıiuü]r|\wyor|\w[ae]r[ıi]z|m[ae]y[ıi]n)$"
)
MIN_PROSE_WORD_COUNT = 3.5
MIN_FULL_LINE_FRACTION = 0.75


def split_into_paragraphs(stack: Sequence[Line]) -> list[list[Line]]:
    """Split `stack`, whose lines are aligned and evenly spaced, wherever a line does not continue the previous one."""
    paragraphs = [[stack[0]]]
    for index, (upper, lower) in enumerate(pairwise(stack)):
        if not _is_continued(upper, stack[index + 1 :], stack):
            paragraphs.append([])
        paragraphs[-1].append(lower)
    return paragraphs


def join_lines(lines: Sequence[Line]) -> str:
    return reduce(_join_texts, (line.text for line in lines))


def _is_continued(line: Line, following_lines: Sequence[Line], stack: Sequence[Line]) -> bool:
    text, next_text = line.text, following_lines[0].text
    if LIST_MARKER.match(next_text):
        return False
    if HYPHENATED_END.search(text) or CONNECTIVE_END.search(text):
        return True
    if SENTENCE_END.search(text):
        return next_text[0].islower()
    if text.isupper() != next_text.isupper():
        return False
    is_full = line.rectangle.width >= MIN_FULL_LINE_FRACTION * max(other.rectangle.width for other in stack)
    if is_full and _is_prose(stack):
        return True
    return not _ends_with_price(text) and (next_text[0].islower() or _completes_sentence(line, following_lines))


def _is_prose(stack: Sequence[Line]) -> bool:
    if fmean(_ends_with_price(line.text) for line in stack) >= 0.5:
        return False
    word_count = fmean(len(regex.findall(rf"{UNSPACED_LETTER}{{1,3}}|\w+", line.text)) for line in stack[:-1])
    return word_count >= MIN_PROSE_WORD_COUNT and any(SENTENCE_END.search(line.text) for line in stack)


def _completes_sentence(line: Line, following_lines: Sequence[Line]) -> bool:
    """Return whether `line` starts a sign's short sentence, which ends within the next two lines."""
    texts = (other.text for other in following_lines[:2] if other.text.isupper() == line.text.isupper())
    return not _ends_sentence(line.text) and any(map(_ends_sentence, texts))


def _ends_sentence(text: str) -> bool:
    return text.endswith(("!", "。")) or bool(TURKISH_PREDICATE_END.search(to_turkish_lower_case(text.rstrip("."))))


def _ends_with_price(text: str) -> bool:
    return any(match.end() == len(text) for match in PRICE.finditer(text))


def _join_texts(text: str, next_text: str) -> str:
    if HYPHENATED_END.search(text):
        is_compound = text[-2].islower() and not next_text[0].islower()
        return (text if is_compound else text[:-1]) + next_text
    is_unspaced = regex.fullmatch(UNSPACED_LETTER * 2, text[-1] + next_text[0])
    return text + next_text if is_unspaced else f"{text} {next_text}"
