"""Glossary matching in the lines of Turkish menus, signs and receipts: prices, portions, lists and headings."""

from lisan.languages import ENGLISH, TURKISH
from lisan.text.casing import capitalize_first, lower_english_initial
from lisan.text.menu_items import translate_item
from lisan.text.rules import RULES, compile_pattern, get_pattern
from lisan.text.segment import Segment, create_segments, expand_pending, list_pending_texts, split_at_matches
from lisan.text.sentences import is_question
from lisan.text.spelling import fold_text

MAX_LINE_LENGTH = 200
MAX_UNKNOWN_ITEM_WORD_COUNT = 3


def translate_line(line: str) -> list[Segment] | None:
    """Return `line` with the parts that the glossary knows in English, or None if the model needs the whole line."""
    if len(line) > MAX_LINE_LENGTH:
        return None
    fields = _split_at_pattern(line, "fieldSeparator")
    segments = expand_pending(fields, _translate_field)
    if segments == fields or _is_prose(fields, segments):
        return None
    return _capitalize_segments(segments)


def _capitalize_segments(segments: list[Segment]) -> list[Segment]:
    first, *others = (segment for segment in segments if segment.text)
    return [first if first.is_pending else first._replace(text=capitalize_first(first.text, ENGLISH)), *others]


def _is_prose(fields: list[Segment], segments: list[Segment]) -> bool:
    """Return whether the line begins with a long unknown field, which a later field probably continues."""
    first_field = list_pending_texts(fields)[0]
    return first_field in list_pending_texts(segments) and _is_long_item(first_field)


def _translate_field(field: str) -> list[Segment] | None:
    is_prose = get_pattern("proseField").match(field)
    segments = (None if is_prose else _translate_items(field)) or _translate_clauses(field)
    return _capitalize_segments(segments) if segments and not field[0].islower() else segments


def _translate_items(field: str) -> list[Segment] | None:
    if get_pattern("indivisibleToken").search(field):
        return None
    return _translate_quantified_item(field) or _translate_list_statement(field) or _translate_list(field)


def _translate_list_statement(field: str) -> list[Segment] | None:
    """Translate a fixed wording around known items: "Eser miktarda fındık ve susam içerebilir"."""
    for pattern, english in RULES.list_statements.items():
        if statement := compile_pattern(pattern).match(fold_text(field)):
            items = _translate_list(field[slice(*statement.span(2))])
            if items and not list_pending_texts(items):
                return [Segment(english.replace("CONTENT", "".join(item.text for item in items)) + statement[3])]
    return None


def _translate_list(field: str) -> list[Segment] | None:
    """Translate items between separators. At least half of them must be known, and the others short."""
    parts = _split_at_pattern(field, "listSeparator")
    items = list_pending_texts(parts)
    if any(_is_long_item(item) and not _translate_quantified_item(item) for item in items):
        return None
    segments = expand_pending(_translate_separators(parts), _translate_quantified_item)
    unknown_items = list_pending_texts(segments)
    if len(unknown_items) * 2 > len(items):
        return None
    # The verb of a Turkish sentence comes last: "Fındık, ceviz, badem içerir" is no list.
    if unknown_items and items[-1] in unknown_items and (_count_words(items[-1]) > 1 or len(items) == 2):
        return None
    return segments


def _translate_quantified_item(item: str) -> list[Segment] | None:
    if segments := _translate_part(item):
        return segments
    for pattern_name in ("finalPrice", "quantity"):
        parts = _split_at_pattern(item, pattern_name)
        if list_pending_texts(parts) != [item]:
            segments = expand_pending(_translate_separators(parts), _translate_part)
            if not list_pending_texts(segments):
                return segments
    return None


def _translate_clauses(sentence: str) -> list[Segment] | None:
    """Separate a set expression, or clauses without punctuation, of which the model would translate only one."""
    separator = get_pattern("clauseBoundary").search(fold_text(sentence))
    if not separator:
        return None
    head, tail = sentence[: separator.start()], sentence[separator.end() :]
    head += "? " if is_question(head, TURKISH) else ". "
    return expand_pending(create_segments(head) + create_segments(capitalize_first(tail, TURKISH)), _translate_field)


def _translate_part(part: str) -> list[Segment] | None:
    segments = translate_item(part)
    return segments and [segment._replace(text=lower_english_initial(segment.text)) for segment in segments]


def _translate_separators(segments: list[Segment]) -> list[Segment]:
    """Translate the conjunctions, portion words and percentages in the finished segments."""

    def translate_words(text: str) -> str:
        text = get_pattern("turkishPercentage").sub(r"\1%", text)
        return get_pattern("letters").sub(lambda word: RULES.menu_words.get(fold_text(word[0]), word[0]), text)

    return [segment if segment.is_pending else Segment(translate_words(segment.text)) for segment in segments]


def _split_at_pattern(text: str, pattern_name: str) -> list[Segment]:
    return split_at_matches(text, get_pattern(pattern_name).finditer(fold_text(text)))


def _is_long_item(text: str) -> bool:
    return _count_words(text) > MAX_UNKNOWN_ITEM_WORD_COUNT


def _count_words(text: str) -> int:
    return sum(1 for _ in get_pattern("letters").finditer(get_pattern("quantity").sub(" ", fold_text(text))))
