"""Turkish suffixes. A model spells one for the placeholder that it sees, so it is spelled again for the value."""

from lisan.text.rules import RULES, compile_pattern, find_matching_key, get_pattern

# A suffix would break a link, so it moves to this Turkish word for "address".
ADDRESS_NOUN = "adresi"


def attach_ending(value: str, ending: str) -> str:
    """Return `value` with its placeholder's `ending`: an optional suffix ("'e") and question particle (" mi")."""
    suffix, _, particle = ending.partition(" ")
    inflected = _attach_suffix(value, suffix[1:]) if suffix else value
    return f"{inflected} {_harmonize_suffix(_get_spoken_stem(inflected), particle)}" if particle else inflected


def apply_harmony(stem: str, suffix: str, patterns_by_letter: dict[str, str]) -> str:
    """Append `suffix` to `stem`. Each letter is replaced with the first one whose pattern matches the word so far."""
    word = stem
    for letter in suffix:
        word += find_matching_key(patterns_by_letter, word + letter) or letter
    return word


def _attach_suffix(value: str, suffix: str) -> str:
    if value in RULES.uninflected_turkish_terms:
        return value
    if get_pattern("address").match(value):
        return f"{value} {_attach_suffix(ADDRESS_NOUN, suffix)}"
    if value not in RULES.turkish_nouns:
        return f"{value}'{_spell_suffix(value, suffix)}"
    suffix_name = _find_suffix_name(suffix)
    if not suffix_name:
        return value
    return RULES.turkish_nouns[value].get(suffix_name) or value + _spell_suffix(value, suffix)


def _spell_suffix(value: str, suffix: str) -> str:
    stem = _get_spoken_stem(value)
    return _harmonize_suffix(stem, _select_suffix_form(stem, suffix))


def _get_spoken_stem(value: str) -> str:
    """Return the last word of `value` as it is read aloud: "kırk" for "240"."""
    return find_matching_key(RULES.spoken_turkish_endings, value) or value


def _harmonize_suffix(stem: str, suffix: str) -> str:
    return apply_harmony(stem, suffix, RULES.suffix_harmony).removeprefix(stem)


def _select_suffix_form(stem: str, suffix: str) -> str:
    suffix_name = _find_suffix_name(suffix)
    if not suffix_name:
        return suffix
    forms = RULES.turkish_suffixes[suffix_name]
    if get_pattern("possessiveCompound").search(stem):
        return forms.after_possessive
    return forms.after_vowel if get_pattern("finalVowel").search(stem) else forms.after_consonant


def _find_suffix_name(suffix: str) -> str | None:
    suffixes = RULES.turkish_suffixes.items()
    return next((name for name, forms in suffixes if compile_pattern(forms.pattern).match(suffix)), None)
