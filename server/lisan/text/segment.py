"""The unit that the steps of the pipeline exchange."""

from collections.abc import Callable, Iterable
from typing import NamedTuple

import regex

from lisan.text.rules import has_letters


class Segment(NamedTuple):
    """A part of a text: either pending source text, or finished output."""

    text: str
    is_pending: bool = False
    glossary_id: str | None = None


def create_segments(text: str) -> list[Segment]:
    """Return `text` as a pending segment between its surrounding whitespace. Text without letters is finished."""
    if not has_letters(text):
        return [Segment(text)]
    leading_space, content, trailing_space = text.partition(text.strip())
    return [Segment(leading_space), Segment(content, is_pending=True), Segment(trailing_space)]


def split_at_matches(text: str, separators: Iterable[regex.Match[str]]) -> list[Segment]:
    """Return the spans of `separators` as finished segments, and the text between them as pending segments."""
    segments = []
    start = 0
    for separator in separators:
        segments += [*create_segments(text[start : separator.start()]), Segment(text[slice(*separator.span())])]
        start = separator.end()
    return segments + create_segments(text[start:])


def expand_pending(segments: Iterable[Segment], expand: Callable[[str], list[Segment] | None]) -> list[Segment]:
    """Replace each pending segment with the result of `expand`, unless that is None."""
    return [part for segment in segments for part in (segment.is_pending and expand(segment.text)) or [segment]]


def list_pending_texts(segments: Iterable[Segment]) -> list[str]:
    return [segment.text for segment in segments if segment.is_pending]
