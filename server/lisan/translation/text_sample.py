"""Extraction of the words that tell a text's language."""

import unicodedata

import regex

from lisan.text.spelling import to_turkish_lower_case

_URL_OR_EMAIL_ADDRESS = regex.compile(r"(?i)(?:https?://|www\.)[!-~]+|(?<![\w.+-])[\w.+-]*+@[!-~]+")
_UNIT_SYMBOL = regex.compile(r"(?i)(?:\btl|(?<=\d ?)(?:tl|try|eur|usd|gbp|x|[km]?g|gr|[cm]?l|lt|[ck]?m))\b")
# A word in lower case or in another script shows that the capitals are not those of a title.
_SENTENCE_CASE_MARKER = regex.compile(r"(?<!\S)\p{Ll}|(?!\p{Latin})\p{L}")
_MID_SENTENCE_NAME = regex.compile(r"(?<=[\p{L}\p{M}] )(?=\p{Latin})\p{Lu}\p{Ll}++(?!')")
_TURKISH_ONLY_CAPITAL = regex.compile("[ĞİŞ]")
_WORD = regex.compile(r"\p{L}[\p{L}\p{M}]*(?:'\p{L}+)?")
_LATIN_WORD = regex.compile(r"\p{Latin}[\p{Latin}']*")
# Scripts without spaces are divided into runs of about a word's length.
_NON_LATIN_WORD = regex.compile(
    r"(?V1)\p{Han}{1,2}|[\p{Hiragana}\p{Katakana}ー\p{Thai}]{1,6}|[\p{L}--\p{Latin}][\p{L}\p{M}--\p{Latin}]*"
)
# Other scripts borrow Latin words ("duty free") more freely than Latin text quotes theirs.
NON_LATIN_WORD_WEIGHT = 2


def extract_sample(text: str) -> str:
    """Return the words of `text` in lower case, without names, addresses, numbers and units."""
    text = unicodedata.normalize("NFC", text).replace("’", "'")
    text = _UNIT_SYMBOL.sub(" ", _URL_OR_EMAIL_ADDRESS.sub(" ", text))
    if _SENTENCE_CASE_MARKER.search(text):
        # "Take me to Sabiha Gökçen Havalimanı" is English.
        text = _MID_SENTENCE_NAME.sub("", text)
    if text.isupper() and _TURKISH_ONLY_CAPITAL.search(text):
        text = to_turkish_lower_case(text)
    return " ".join(_WORD.findall(text.replace("İ", "i").lower()))


def remove_minority_script(sample: str) -> str:
    """Return either the Latin words of `sample` or its other words."""
    is_latin = len(_LATIN_WORD.findall(sample)) >= len(_NON_LATIN_WORD.findall(sample)) * NON_LATIN_WORD_WEIGHT
    minority_word = _NON_LATIN_WORD if is_latin else _LATIN_WORD
    return " ".join(_WORD.findall(minority_word.sub(" ", sample)))
