"""Invariants of the model-written phrasebook files, which both the server and the app read."""

import json
import unicodedata
from collections import Counter

import pytest
import regex

from lisan.data_files import PACKAGE_DATA_DIRECTORY

PHRASES_BY_CATEGORY = {
    path.stem: json.loads(path.read_bytes()) for path in (PACKAGE_DATA_DIRECTORY / "phrasebook").glob("*.json")
}
PHRASES = [phrase for phrases in PHRASES_BY_CATEGORY.values() for phrase in phrases]
SCRIPTS_BY_LANGUAGE = {
    language["code"]: language["script"]
    for language in json.loads((PACKAGE_DATA_DIRECTORY / "languages.json").read_bytes())
    if language["isPopular"]
}
POPULAR_LANGUAGES = sorted(SCRIPTS_BY_LANGUAGE)

SCRIPT_PATTERNS = {
    "Arab": r"\p{scx=Arabic}+",
    "Cyrl": r"\p{scx=Cyrillic}+",
    "Deva": r"\p{scx=Devanagari}+",
    "Hans": r"\p{scx=Han}+",
    "Jpan": r"[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}]+",
    "Kore": r"\p{scx=Hangul}+",
    "Latn": r"\p{scx=Latin}+",
    "Thai": r"\p{scx=Thai}+",
}
LATIN_LOANWORD_PATTERN = r"ATM|EpiPen|SIM|Wi-Fi"


def get_texts(language):
    """Return the main text and the variants of every phrase in `language`."""
    return [
        text for phrase in PHRASES for text in [phrase["text"][language], *phrase.get("variants", {}).get(language, [])]
    ]


def extract_letters(text):
    return regex.sub(r"[^\p{Letter}\p{Mark}]", "", text)


def find_duplicates(values):
    return [value for value, count in Counter(values).items() if count > 1]


def matches_script(text, script):
    letters = extract_letters(regex.sub(LATIN_LOANWORD_PATTERN, "", text))
    return regex.fullmatch(SCRIPT_PATTERNS[script], letters) is not None


def test_files_are_the_categories_that_the_app_imports():
    assert sorted(PHRASES_BY_CATEGORY) == [
        "allergies",
        "basics",
        "conversation",
        "directions",
        "eating_out",
        "emergencies",
        "health",
        "hotel",
        "shopping",
        "sightseeing",
        "transport",
    ]


def test_phrasebook_has_at_least_200_phrases():
    assert len(PHRASES) >= 200


@pytest.mark.parametrize("category", sorted(PHRASES_BY_CATEGORY))
def test_category_has_at_least_10_phrases(category):
    assert len(PHRASES_BY_CATEGORY[category]) >= 10


def test_phrases_have_no_unknown_keys():
    assert {key for phrase in PHRASES for key in phrase} == {"id", "text", "variants"}


def test_ids_are_unique():
    assert find_duplicates(phrase["id"] for phrase in PHRASES) == []


def test_ids_are_ascii_kebab_case():
    assert [phrase["id"] for phrase in PHRASES if not regex.fullmatch(r"[a-z0-9]+(-[a-z0-9]+)*", phrase["id"])] == []


def test_phrases_have_exactly_the_popular_languages():
    assert [phrase["id"] for phrase in PHRASES if sorted(phrase["text"]) != POPULAR_LANGUAGES] == []


def test_variants_use_only_popular_languages():
    variant_languages = {language for phrase in PHRASES for language in phrase.get("variants", {})}

    assert variant_languages <= set(POPULAR_LANGUAGES)


@pytest.mark.parametrize("language", POPULAR_LANGUAGES)
class TestTexts:
    def test_are_not_empty(self, language):
        assert [text for text in get_texts(language) if not extract_letters(text)] == []

    def test_are_unique_ignoring_case_and_punctuation(self, language):
        assert find_duplicates(extract_letters(text).casefold() for text in get_texts(language)) == []

    def test_use_the_script_of_their_language(self, language):
        assert [text for text in get_texts(language) if not matches_script(text, SCRIPTS_BY_LANGUAGE[language])] == []

    def test_are_in_unicode_nfc(self, language):
        assert [text for text in get_texts(language) if not unicodedata.is_normalized("NFC", text)] == []

    def test_have_no_redundant_whitespace(self, language):
        assert [text for text in get_texts(language) if text != " ".join(text.split())] == []
