"""Removal of what a model adds to its output: decoder loops, the dashes of subtitles and the labels of titles."""

from itertools import pairwise, starmap
from operator import eq

import regex

from lisan.text.rules import RULES, get_pattern
from lisan.text.spelling import create_match_key, fold_case

PUNCTUATION_TO_SPACE = str.maketrans(dict.fromkeys(',.!?:;"()“”«»،؟।', " "))
# A loop of letters makes one long word, or most of a short output.
MIN_PROSE_WORD_COUNT = 5
MAX_PROSE_WORD_LENGTH = 20


def remove_loops(output: str, source_sentence: str) -> str:
    """Reduce repeated words to one occurrence, unless the source repeats words too or the language doubles them."""
    folded = fold_case(output)
    if not _can_have_loop(folded):
        return output
    for loop in reversed(list(get_pattern("repetition").finditer(folded))):
        unit = loop[1] or loop[2]
        if _count_repeats(loop) > _get_max_repeat_count(loop, source_sentence):
            output = output[: loop.start() + len(unit)] + get_pattern("loopRemainder").sub("", output[loop.end() :])
    return output


def remove_added_dashes(output: str, source_sentence: str, language: str) -> str:
    if not any(dash in output for dash in "-–—"):
        return output
    if not get_pattern("leadingDash").match(source_sentence):
        output = get_pattern("leadingDash").sub("", output)
    if get_pattern("dash").search(source_sentence):
        return output
    output = get_pattern("dialogueDash").sub("", output)
    # In these languages a dash replaces the verb "to be".
    return output if language in RULES.copula_dash_languages else get_pattern("innerDash").sub(", ", output)


def remove_added_punctuation(output: str, source_sentence: str) -> str:
    """Remove the punctuation around the translation of a lone word."""
    return get_pattern("outerPunctuation").sub("", output) if get_pattern("loneWord").match(source_sentence) else output


def remove_added_labels(output: str, source_sentence: str) -> str:
    """Remove the "Category:" and "(disambiguation)" of encyclopedia titles, which models add to a short name."""
    return get_pattern("titleLabel").sub("", output) if get_pattern("shortName").match(source_sentence) else output


def _can_have_loop(folded: str) -> bool:
    """Return False for most prose, far faster than a search for the pattern `repetition`."""
    words = folded.translate(PUNCTUATION_TO_SPACE).split()
    pairs = list(pairwise(words))
    has_repeated_words = len(set(pairs)) < len(pairs) or any(starmap(eq, pairs))
    return has_repeated_words or len(words) < MIN_PROSE_WORD_COUNT or max(map(len, words)) > MAX_PROSE_WORD_LENGTH


def _get_max_repeat_count(loop: regex.Match[str], source_sentence: str) -> int:
    source_loops = get_pattern("repetition").finditer(fold_case(source_sentence))
    is_whole_output = create_match_key(loop[0]) == create_match_key(loop.string)
    # Inside a longer sentence, a doubled word is usually grammar: "had had", "yavaş yavaş".
    can_be_doubled = loop[1] in RULES.reduplicated_words or not is_whole_output
    return max(2 if can_be_doubled else 1, *map(_count_repeats, source_loops), 1)


def _count_repeats(loop: regex.Match[str]) -> int:
    return loop[0].count(loop[1] or loop[2])
