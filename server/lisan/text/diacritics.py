"""Restoration of the letters ç, ğ, ı, ö, ş and ü in Turkish that was typed without them."""

from bisect import bisect_left
from functools import cache, cached_property
from itertools import takewhile
from typing import Literal

import regex

from lisan.data_files import PACKAGE_DATA_DIRECTORY
from lisan.languages import TURKISH
from lisan.schemas import CamelCaseModel
from lisan.text.casing import is_acronym
from lisan.text.rules import RULES, get_pattern
from lisan.text.spelling import TURKISH_LETTERS, fold_text, is_spelling_of, to_turkish_lower_case, to_turkish_upper_case
from lisan.text.suffixes import apply_harmony

# An unlisted word takes its stem from a listed word that shares at least this many letters.
MIN_STEM_LENGTH = 5


class DiacriticsData(CamelCaseModel):
    format_version: Literal[1]
    words: list[str]
    """Valid spellings, sorted by their folded form. The first of each folded form is its default."""
    pairs: dict[str, str]
    """The spelling of the first of two folded words, where it is not the default."""

    @cached_property
    def folded_words(self) -> list[str]:
        return [fold_text(word) for word in self.words]


@cache
def load_diacritics_data() -> DiacriticsData:
    return DiacriticsData.model_validate_json((PACKAGE_DATA_DIRECTORY / "turkish_diacritics.json").read_bytes())


def restore_diacritics(sentence: str) -> str:
    """Return `sentence` with its Turkish letters. Each letter keeps its case."""
    # In edited text, an unlisted word is a rare word and not a misspelling.
    if get_pattern("editedTurkish").match(sentence):
        return sentence
    has_turkish_letters = not TURKISH_LETTERS.isdisjoint(sentence)

    def restore_word(match: regex.Match[str]) -> str:
        word, next_word = match[0], match[1] or ""
        is_name = match.start() > 0 and word.istitle()
        spelling = _correct_word(word, is_name) if has_turkish_letters else _restore_word(word, next_word, is_name)
        if not spelling or spelling == word or is_acronym(word, TURKISH):
            return word
        return spelling if word.islower() else _copy_case(word, spelling)

    restored = get_pattern("turkishWord").sub(restore_word, sentence)
    if has_turkish_letters:
        return restored
    return get_pattern("detachedSuffix").sub(lambda match: _append_suffix(match[1], match[2]), restored)


def _list_spellings(word: str) -> list[str]:
    """Return the valid lower-case spellings that `word` can stand for, the default first."""
    data = load_diacritics_data()
    key = fold_text(word)
    start = end = bisect_left(data.folded_words, key)
    while data.folded_words[end : end + 1] == [key]:
        end += 1
    return [spelling for spelling in data.words[start:end] if is_spelling_of(word, spelling)]


def _correct_word(word: str, is_name: bool) -> str | None:
    """The writer has Turkish letters, so only an invalid word that could lack some of them changes."""
    spellings = _list_spellings(word)
    if is_name or not spellings or to_turkish_lower_case(word) in spellings:
        return None
    # Many foreign words differ from a Turkish word only by the dot of an "i".
    return None if spellings[0].replace("ı", "i") == word else spellings[0]


def _restore_word(word: str, next_word: str, is_name: bool) -> str | None:
    if spelling := load_diacritics_data().pairs.get(fold_text(f"{word} {next_word}")):
        return spelling
    if spellings := _list_spellings(word):
        return spellings[0]
    return None if is_name else _infer_spelling(fold_text(word))


def _infer_spelling(key: str) -> str | None:
    """Spell the stem as the nearest listed word does, and the suffixes by the rules of sound harmony."""
    data = load_diacritics_data()
    index = bisect_left(data.folded_words, key)
    neighbors = data.words[max(index - 1, 0) : index + 1]
    stem = max((_get_shared_stem(word, key) for word in neighbors), key=len)
    if len(stem) < MIN_STEM_LENGTH:
        return None
    spelling = _append_suffix(stem, key[len(stem) :])
    return None if get_pattern("disharmony").search(spelling) else spelling


def _get_shared_stem(word: str, key: str) -> str:
    shared_letters = takewhile(lambda pair: fold_text(pair[0]) == pair[1], zip(word, key, strict=False))
    return "".join(letter for letter, _ in shared_letters)


def _append_suffix(stem: str, ascii_suffix: str) -> str:
    return apply_harmony(stem, ascii_suffix, RULES.diacritics_harmony)


def _copy_case(word: str, spelling: str) -> str:
    letters = zip(word, spelling, strict=True)
    return "".join(to_turkish_upper_case(letter) if typed.isupper() else letter for typed, letter in letters)
