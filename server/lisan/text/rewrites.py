"""Edits of a sentence that select the sense that a traveler means."""

from collections.abc import Iterable

from lisan.text.placeholders import Placeholders
from lisan.text.rules import RULES, RewriteRule, compile_pattern, get_pattern
from lisan.text.spelling import fold_text


def apply_rewrites(sentence: str, rules: Iterable[RewriteRule], placeholders: Placeholders) -> str:
    folded = fold_text(sentence)
    for rule in rules:
        if rule.keyword not in folded:
            continue
        matches = list(compile_pattern(rule.pattern).finditer(folded))
        if matches and _has_context(folded, rule):
            edits = [
                (*match.span(), placeholders.add_value(rule.replacement) if rule.is_term else rule.replacement)
                for match in matches
            ]
            sentence = _replace_spans(sentence, edits)
            folded = fold_text(sentence)
    return sentence


def convert_number_words(sentence: str) -> str:
    """Write Turkish numbers above 1,000 in digits, because the model can drop the "bin" of "bin iki yüz elli"."""
    numbers = get_pattern("turkishThousands").finditer(fold_text(sentence))
    return _replace_spans(sentence, [(*number.span(), str(_parse_number(number[0]))) for number in numbers])


def _parse_number(folded_words: str) -> int:
    thousands, remainder = 0, 0
    for word in folded_words.split(" "):
        value = RULES.turkish_numbers[word]
        if value == 1000:
            thousands, remainder = remainder or 1, 0
        elif value == 100:
            remainder = (remainder or 1) * 100
        else:
            remainder += value
    return thousands * 1000 + remainder


def _has_context(folded: str, rule: RewriteRule) -> bool:
    if rule.requires and not compile_pattern(rule.requires).search(folded):
        return False
    return not (rule.unless and compile_pattern(rule.unless).search(folded))


def _replace_spans(text: str, edits: Iterable[tuple[int, int, str]]) -> str:
    for start, end, replacement in sorted(edits, reverse=True):
        text = text[:start] + replacement + text[end:]
    return text
