"""Sentence splitting in every script, and division of sentences that are too long for a model."""

from lisan.text.rules import RULES, compile_pattern, get_pattern, is_listed
from lisan.text.spelling import fold_case

# The number of characters before a full stop that are searched for an abbreviation.
CONTEXT_LENGTH = 12


def split_sentences(line: str, language: str) -> list[str]:
    """Return the sentences of `line`, with single spaces, each short enough for a model."""
    line = " ".join(line.split())
    sentences = []
    start = 0
    for boundary in get_pattern("sentenceEnd").finditer(line):
        before = line[max(boundary.end() - CONTEXT_LENGTH, 0) : boundary.end()].rstrip()
        if _is_sentence_boundary(before, line[boundary.end()], language):
            sentences.append(line[start : boundary.end()].rstrip())
            start = boundary.end()
    sentences.append(line[start:])
    return [part for sentence in sentences for part in _divide_long_sentence(sentence, language)]


def is_question(sentence: str, language: str) -> bool:
    """Return whether `sentence` has a question mark, or the wording of a question in `language`."""
    pattern = RULES.question_patterns.get(language, RULES.question_patterns["default"])
    return compile_pattern(pattern).search(fold_case(sentence)) is not None


def _is_sentence_boundary(before: str, next_character: str, language: str) -> bool:
    if get_pattern("openEnding").search(before):
        return not next_character.islower()
    if get_pattern("initials").search(before):
        return False
    if language in RULES.ordinal_dot_languages and get_pattern("ordinal").search(before):
        return False
    word = get_pattern("wordBeforeFullStop").search(fold_case(before))
    if word and word[0] == "no":
        return not next_character.isdecimal()
    return not (word and is_listed(word[0], RULES.abbreviations, language))


def _divide_long_sentence(sentence: str, language: str) -> list[str]:
    """Divide at the last clause boundary within the limit, else at the last space, else at the limit.

    Models drop words mainly from unpunctuated text, so a punctuated sentence may exceed the limit a little.
    """
    limit = RULES.max_sentence_length.get(language, RULES.max_sentence_length["default"])
    if len(sentence) <= limit:
        return [sentence]
    part = compile_pattern(RULES.patterns["sentencePart"].replace("LIMIT", str(limit)))
    return [match[0].strip() for match in part.finditer(sentence)]
