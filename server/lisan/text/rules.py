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

    example: str
    """A sentence that the rule changes, after the rules before it have run."""
    keyword: str
    """A substring of every sentence that the rule changes. Testing it is far faster than searching for `pattern`."""
    pattern: str
    replacement: str
    is_term: bool = False
    """Whether `replacement` is a term of the target language that bypasses the model."""
    requires: str | None = None
    unless: str | None = None


class TurkishSuffix(CamelCaseModel):
    """A suffix that matches `pattern`, and its forms before vowel harmony."""

    pattern: str
    after_consonant: str
    after_vowel: str
    after_possessive: str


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
    """Short words that are not acronyms when they are in capitals."""
    question_patterns: dict[str, str]
    lone_word_endings: dict[str, str]
    """By direction, the punctuation after which the model no longer reads a lone word as a page title."""
    menu_words: dict[str, str]
    container_names: dict[str, str]
    list_statements: dict[str, str]
    """English templates by pattern. The pattern's groups are the prefix, the items and the final punctuation."""
    distinct_words: frozenset[str]
    """Words that must not match the glossary entry from which they differ only in Turkish letters."""
    unmasked_dish_names: frozenset[str]
    """Dishes that the model knows, or whose names are also common words."""
    place_names: frozenset[str]
    ambiguous_place_names: frozenset[str]
    personal_names: frozenset[str]
    english_phrases: dict[str, dict[str, str]]
    """By target language, the translations of English texts that its model gets wrong."""
    reduplicated_words: frozenset[str]
    input_rewrites: dict[str, list[RewriteRule]]
    output_rewrites: dict[str, list[RewriteRule]]
    diacritics_harmony: dict[str, str]
    suffix_harmony: dict[str, str]
    spoken_turkish_endings: dict[str, str]
    turkish_final_consonants: dict[str, str]
    """The last letter of a stem before a suffix, and the letter that it has without one."""
    turkish_numbers: dict[str, int]
    turkish_suffixes: dict[str, TurkishSuffix]
    turkish_nouns: dict[str, dict[str, str]]
    """Terms that take a suffix without an apostrophe, each with its irregular forms by suffix name."""
    uninflected_turkish_terms: frozenset[str]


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


def find_matching_key(patterns_by_key: dict[str, str], text: str) -> str | None:
    return next((key for key, pattern in patterns_by_key.items() if compile_pattern(pattern).search(text)), None)


def is_listed(word: str, word_lists: WordLists, language: str) -> bool:
    return word in word_lists["default"] or word in word_lists.get(language, ())


def has_letters(text: str) -> bool:
    return get_pattern("letter").search(text) is not None


def _expand_fragments(source: str) -> str:
    return regex.sub(r"<([A-Za-z]+)>", lambda match: _expand_fragments(RULES.fragments[match[1]]), source)
