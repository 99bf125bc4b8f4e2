"""Removal of the differences in encoding that a reader cannot see."""

import unicodedata

from lisan.text.rules import get_pattern


def normalize_text(text: str) -> str:
    """Return `text` in NFC, with LF line breaks and plain spaces, and without control characters or lone surrogates."""
    text = get_pattern("lineBreak").sub("\n", text)
    text = get_pattern("specialSpace").sub(" ", text)
    return unicodedata.normalize("NFC", get_pattern("invisible").sub("", text))
