"""Comparison of spellings that differ in case, punctuation or Turkish letters."""

import string

from lisan.text.rules import get_pattern

TURKISH_LETTERS = frozenset("çğıöşüÇĞİÖŞÜ")

# `str.translate` is slow on characters that its table lacks, so the table includes all of ASCII.
_FOLDED_LETTERS = {code: code for code in range(128)} | str.maketrans(
    "çğıöşüâîûÇĞİÖŞÜÂÎÛ’" + string.ascii_uppercase, "cgiosuaiucgiosuaiu'" + string.ascii_lowercase
)


def fold_text(text: str) -> str:
    """Replace each letter of the Turkish and English alphabets with its lower-case ASCII letter. Indexes stay valid."""
    return text.translate(_FOLDED_LETTERS)


def fold_case(text: str) -> str:
    """Like `fold_text`, and lower the letters of every other alphabet too."""
    return fold_text(text).lower()


def remove_punctuation(text: str) -> str:
    """Return only the letters and digits of `text`."""
    return get_pattern("nonAlphanumeric").sub("", text)


def create_match_key(text: str) -> str:
    return remove_punctuation(fold_case(text))


def is_spelling_of(typed: str, spelling: str) -> bool:
    """Return whether `spelling` has each Turkish letter of `typed`. Both must have the same match key."""
    return typed.isascii() or all(
        letter not in TURKISH_LETTERS or to_turkish_lower_case(letter) == to_turkish_lower_case(expected)
        for letter, expected in zip(remove_punctuation(typed), remove_punctuation(spelling), strict=False)
    )


def to_turkish_lower_case(text: str) -> str:
    return text.replace("I", "ı").replace("İ", "i").lower()


def to_turkish_upper_case(text: str) -> str:
    return text.replace("i", "İ").upper()
