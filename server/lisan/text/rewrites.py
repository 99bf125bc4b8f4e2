"""Edits of a sentence that select the sense that a traveler means."""

from collections.abc import Iterable

from lisan.text.casing import lower_english_initial
from lisan.text.menu_items import find_terms
from lisan.text.placeholders import Placeholders
from lisan.text.rules import RewriteRule, compile_pattern, get_pattern
from lisan.text.spelling import fold_text

# Shorter dish names, such as "çay" and "dolma", are known to the model or have another meaning.
MIN_DISH_NAME_LENGTH = 9


def apply_rewrites(sentence: str, rules: Iterable[RewriteRule], placeholders: Placeholders) -> str:
    folded = fold_text(sentence)
    for rule in rules:
        matches = list(compile_pattern(rule.pattern).finditer(folded))
        if matches and _has_context(folded, rule):
            edits = [
                (*match.span(), placeholders.add_value(rule.replacement) if rule.is_term else rule.replacement)
                for match in matches
            ]
            sentence = _replace_spans(sentence, edits)
            folded = fold_text(sentence)
    return sentence


def mask_dish_names(sentence: str, placeholders: Placeholders) -> str:
    """Replace the dishes in a Turkish sentence about food with placeholders for their English names."""
    if not get_pattern("foodContext").search(fold_text(sentence)):
        return sentence
    edits = [
        (term.start, term.end, placeholders.add_value(lower_english_initial(term.entry.english)))
        for term in find_terms(sentence)
        if term.entry.description and term.end - term.start >= MIN_DISH_NAME_LENGTH
    ]
    return _replace_spans(sentence, edits)


def _has_context(folded: str, rule: RewriteRule) -> bool:
    if rule.requires and not compile_pattern(rule.requires).search(folded):
        return False
    return not (rule.unless and compile_pattern(rule.unless).search(folded))


def _replace_spans(text: str, edits: Iterable[tuple[int, int, str]]) -> str:
    for start, end, replacement in sorted(edits, reverse=True):
        text = text[:start] + replacement + text[end:]
    return text
