"""Separation of a text's layout (line breaks, list markers, dot leaders, emoji) from its words."""

import regex

from lisan.text.rules import RULES, get_pattern, has_letters
from lisan.text.segment import Segment, expand_pending, split_at_matches
from lisan.text.spelling import fold_text

# The number of characters on each side of an emoji that are searched for its neighboring word.
CONTEXT_LENGTH = 12


def split_layout(text: str, language: str) -> list[Segment]:
    lines = text.split("\n")
    is_numbered_list = sum(1 for line in lines if get_pattern("lineNumber").match(line)) > 1
    segments = []
    for line in lines:
        marker = _find_list_marker(line, language, is_numbered_list)
        content = line[len(marker) :]
        columns = split_at_matches(content, get_pattern("columnSeparator").finditer(content))
        segments += [Segment("\n"), Segment(marker), *expand_pending(columns, _split_at_emoji)]
    return segments[1:]


def _find_list_marker(line: str, language: str, is_numbered_list: bool) -> str:
    number = get_pattern("lineNumber").match(line)
    if number and language in RULES.ordinal_dot_languages:
        content = line[number.end() :]
        if get_pattern("ordinalNoun").match(fold_text(content)) or (content[0].islower() and not is_numbered_list):
            return ""
    marker = number or get_pattern("lineMarker").match(line)
    return marker[0] if marker else ""


def _split_at_emoji(text: str) -> list[Segment]:
    return split_at_matches(text, (run for run in get_pattern("emojiRun").finditer(text) if not _is_inline(run)))


def _is_inline(emoji_run: regex.Match[str]) -> bool:
    """Return whether the sentence continues across `emoji_run`. Most emoji end a sentence, as punctuation does."""
    before = fold_text(emoji_run.string[max(emoji_run.start() - CONTEXT_LENGTH, 0) : emoji_run.start()])
    after = emoji_run.string[emoji_run.end() : emoji_run.end() + CONTEXT_LENGTH]
    if not has_letters(before) or not has_letters(after):
        return False
    return bool(get_pattern("wordBeforeInlineEmoji").search(before) or get_pattern("wordAfterInlineEmoji").match(after))
