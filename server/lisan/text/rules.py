"""The word lists and patterns of `text_rules.json`, which the app reads too."""

from collections.abc import Callable, Iterator
from functools import cache

import regex

from lisan.data_files import PACKAGE_DATA_DIRECTORY
from lisan.schemas import CamelCaseModel

WordLists = dict[str, frozenset[str]]
"""Words by language code. Those under `default` apply to every language."""


class RewriteRule(CamelCaseModel):
    """Replaces `pattern` in a sentence that matches `requires` and does not match `unless`."""

    keyword: str
    """A substring of every sentence that the rule changes. Testing it is far faster than searching for `pattern`."""
    pattern: str
    replacement: str
    is_term: bool = False
    """Whether `replacement` is a term of the target language that bypasses the model."""
    requires: str | None = None
    unless: str | None = None


class TextRules(CamelCaseModel):
    fragments: dict[str, str]
    patterns: dict[str, str]
    max_sentence_length: dict[str, int]
    unspaced_languages: frozenset[str]
    dotless_i_languages: frozenset[str]
    copula_dash_languages: frozenset[str]
    ordinal_dot_languages: frozenset[str]
    abbreviations: WordLists
    acronyms: WordLists
    emphasized_words: WordLists
    question_patterns: dict[str, str]
    menu_words: dict[str, str]
    container_names: dict[str, str]
    list_statements: dict[str, str]
    distinct_words: frozenset[str]
    unmasked_dish_names: frozenset[str]
    place_names: frozenset[str]
    ambiguous_place_names: frozenset[str]
    english_phrases: dict[str, str]
    reduplicated_words: frozenset[str]
    input_rewrites: dict[str, list[RewriteRule]]
    output_rewrites: dict[str, list[RewriteRule]]
    turkish_harmony: dict[str, str]
    turkish_final_consonants: dict[str, str]
    turkish_numbers: dict[str, int]
    turkish_suffixes: dict[str, str]
    turkish_terms: dict[str, dict[str, str]]


RULES = TextRules.model_validate_json((PACKAGE_DATA_DIRECTORY / "text_rules.json").read_bytes())


class Pattern:
    """A compiled pattern that holds the GIL. By default `regex` releases it, which costs more than these matches."""

    def __init__(self, source: str) -> None:
        # JavaScript's word boundary knows only ASCII letters.
        self._pattern = regex.compile(source.replace(r"\b", r"(?a:\b)"))

    def match(self, text: str) -> regex.Match[str] | None:
        return self._pattern.match(text, concurrent=False)

    def search(self, text: str) -> regex.Match[str] | None:
        return self._pattern.search(text, concurrent=False)

    def finditer(self, text: str) -> Iterator[regex.Match[str]]:
        return self._pattern.finditer(text, concurrent=False)

    def sub(self, replacement: str | Callable[[regex.Match[str]], str], text: str) -> str:
        return self._pattern.sub(replacement, text, concurrent=False)


@cache
def compile_pattern(source: str) -> Pattern:
    """Compile `source`, in which `<name>` stands for the fragment of that name."""
    return Pattern(_expand_fragments(source))


@cache
def get_pattern(name: str) -> Pattern:
    return compile_pattern(RULES.patterns[name])


def is_listed(word: str, word_lists: WordLists, language: str) -> bool:
    return word in word_lists["default"] or word in word_lists.get(language, ())


def has_letters(text: str) -> bool:
    return get_pattern("letter").search(text) is not None


def _expand_fragments(source: str) -> str:
    return regex.sub(r"<([A-Za-z]+)>", lambda match: _expand_fragments(RULES.fragments[match[1]]), source)
