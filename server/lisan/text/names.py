"""Placeholders for the dishes, places and people in a sentence, whose names the models translate or replace."""

from functools import cache

import regex

from lisan.languages import ENGLISH, TURKISH
from lisan.text.casing import lower_english_initial
from lisan.text.glossary import GlossaryEntry, find_glossary_entry
from lisan.text.menu_items import find_leading_entry
from lisan.text.placeholders import Placeholders
from lisan.text.rules import RULES, get_pattern
from lisan.text.spelling import fold_text, is_spelling_of, to_turkish_lower_case

# A longer sentence gives the model enough context to recognize a name.
MAX_SENTENCE_LENGTH = 60


def mask_turkish_names(sentence: str, source: str, target: str, placeholders: Placeholders) -> str:
    """Protect the Turkish names that the translation must copy: places, people and, into Turkish, dishes."""
    if len(sentence) > MAX_SENTENCE_LENGTH:
        return sentence

    def mask_word(word: regex.Match[str]) -> str:
        name = _find_listed_name(word[0], sentence[word.end() :], source)
        if not name and target == TURKISH:
            name = _find_borrowed_dish_name(word[0])
        if not name and source == ENGLISH and get_pattern("turkishSpelledName").match(word[0]):
            name = word[0]
        return placeholders.add_token(name) if name else word[0]

    return get_pattern("wholeWord").sub(mask_word, sentence)


def mask_dish_names(sentence: str, placeholders: Placeholders) -> str:
    """Replace the dishes in a Turkish sentence about food with placeholders for their English names."""
    if not get_pattern("foodContext").match(fold_text(sentence)):
        return sentence
    return get_pattern("wordRun").sub(lambda run: _mask_dishes(run[0].split(" "), placeholders), sentence)


def _find_listed_name(word: str, following_text: str, source: str) -> str | None:
    name = _index_names().get(fold_text(word))
    if not name or not is_spelling_of(word, name):
        return None
    # In another language, "Ibrahim" is not a misspelling of "İbrahim".
    if name in RULES.personal_names:
        return name if source == TURKISH else None
    # A name that is also a common word ("Bebek") needs a capital, and a suffix or a word of travel after it.
    has_context = word[0].isupper() and get_pattern("placeContext").match(fold_text(following_text))
    return name if has_context or name in RULES.place_names else None


def _find_borrowed_dish_name(word: str) -> str | None:
    entry = find_glossary_entry(word)
    is_dish = entry and entry.description and not get_pattern("englishHomograph").match(fold_text(word))
    return to_turkish_lower_case(entry.turkish) if entry and is_dish else None


def _mask_dishes(words: list[str], placeholders: Placeholders) -> str:
    parts = []
    while words:
        dish, word_count = find_leading_entry(words, _find_dish)
        text, words = " ".join(words[:word_count]), words[word_count:]
        if dish:
            suffix = text[len(_find_stem(text)) :]
            text = placeholders.add_value(lower_english_initial(dish.english)) + (suffix and f"'{suffix}")
        parts.append(text)
    return " ".join(parts)


def _find_dish(text: str) -> GlossaryEntry | None:
    stem = _find_stem(text)
    entry = find_glossary_entry(stem) if stem and fold_text(stem) not in RULES.unmasked_dish_names else None
    return entry if entry and entry.description else None


def _find_stem(text: str) -> str:
    """Return `text` without its case suffix ("karnıyarığı", "mantısında") if that is an entry, else ""."""
    stem = get_pattern("caseSuffix").sub("", text)
    stems = [] if stem == text else [stem, stem[:-1] + RULES.turkish_final_consonants.get(stem[-1], stem[-1])]
    return next(filter(find_glossary_entry, [text, *stems]), "")


@cache
def _index_names() -> dict[str, str]:
    return {fold_text(name): name for name in RULES.place_names | RULES.ambiguous_place_names | RULES.personal_names}
