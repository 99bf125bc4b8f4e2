"""Evidence for the language of a text: its scripts, its character n-grams and its words.

N-grams identify a sentence in any supported language, but misjudge one single word in ten. Word lists correct that.
"""

import math
import unicodedata
from functools import cache

import regex
from py3langid.langid import MODEL_FILE, LanguageIdentifier  # type: ignore[import-untyped]

from lisan.languages import ENGLISH, LANGUAGES, TURKISH
from lisan.text.spelling import to_turkish_lower_case
from lisan.translation.word_frequencies import load_word_frequencies

NGRAM_WEIGHT = 0.5
NGRAM_WEIGHT_WITHOUT_WORD_LIST = 1.5
UNLISTED_WORD_FREQUENCY = 2.0
FREQUENCY_WITHOUT_WORD_LIST = 3.0
MIN_COMMON_WORD_FREQUENCY = 3.75

_IDENTIFIER_LABELS = {code: code for code in LANGUAGES} | {"nb": "no", "zh-Hans": "zh", "zh-Hant": "zh"}
_UNICODE_SCRIPTS = {code: {language.script} for code, language in LANGUAGES.items()} | {
    "ja": {"Hira", "Kana", "Hani"},
    "ko": {"Hang"},
    "sr": {"Cyrl", "Latn"},
    "zh-Hans": {"Hani"},
    "zh-Hant": {"Hani"},
}
_SCRIPT_PATTERNS = {
    script: regex.compile(rf"\p{{Script={script}}}") for scripts in _UNICODE_SCRIPTS.values() for script in scripts
}
# Each of these character sets lacks the characters that only the other form of Chinese uses.
_CHINESE_ENCODINGS = {"zh-Hans": "gb2312", "zh-Hant": "big5"}
_LANGUAGE_NEUTRAL_TEXT = regex.compile(
    r"(?:https?://|www\.)[!-~]+|(?<![\w.+-])[\w.+-]*+@[!-~]+|(?<!\p{L})(?:tl|kg|gr|ml|cl|lt|cm|km)(?!\p{L})",
    regex.IGNORECASE,
)
_WORD = regex.compile(r"\p{L}[\p{L}\p{M}]*(?:'\p{L}+)?")
# A word in lower case or in another script shows that the capitals are not those of a title.
_SENTENCE_CASE_MARKER = regex.compile(r"(?<!\S)\p{Ll}|(?!\p{Latin})\p{L}")
_NAME = regex.compile(r"(?<=[\p{L}\p{M},] )(?=\p{Latin})\p{Lu}\p{Ll}+(?![\p{Ll}'])")
_TURKISH_ONLY_LETTER = regex.compile("[ĞİŞ]")


class LanguageEvidence:
    def __init__(self, text: str) -> None:
        self._sample = _extract_sample(text)
        self._words = self._sample.casefold().split()
        scripts = {script for script, pattern in _SCRIPT_PATTERNS.items() if pattern.search(self._sample)}
        label_scores = _compute_ngram_scores(self._sample)
        self._ngram_scores = {
            code: label_scores[label] for code, label in _IDENTIFIER_LABELS.items() if _UNICODE_SCRIPTS[code] & scripts
        }

    def rank_languages(self) -> list[str]:
        """Return the languages whose script occurs in the text, best n-gram match first."""
        return sorted(self._ngram_scores, key=lambda code: -self._ngram_scores[code])

    def compare_languages(self, first: str, second: str) -> float:
        """Return the margin of `first` over `second`: roughly log10 of the odds, so 0 means no evidence."""
        if first not in self._ngram_scores:
            return -math.inf if second in self._ngram_scores else 0
        if second not in self._ngram_scores:
            return math.inf
        if {first, second} == _CHINESE_ENCODINGS.keys():
            return self._count_encodable_bytes(first) - self._count_encodable_bytes(second)

        ngram_margin = self._ngram_scores[first] - self._ngram_scores[second]
        word_margin = self._sum_word_frequencies(first) - self._sum_word_frequencies(second)
        if load_word_frequencies(first) and load_word_frequencies(second):
            return NGRAM_WEIGHT * ngram_margin + word_margin
        # An assumed frequency must not add up over a long text.
        return NGRAM_WEIGHT_WITHOUT_WORD_LIST * ngram_margin + word_margin / len(self._words)

    def has_only_common_words(self, language: str) -> bool:
        frequencies = load_word_frequencies(language)
        return all(frequencies.get(word, 0) >= MIN_COMMON_WORD_FREQUENCY for word in self._words)

    def _sum_word_frequencies(self, language: str) -> float:
        frequencies = load_word_frequencies(language)
        default_frequency = UNLISTED_WORD_FREQUENCY if frequencies else FREQUENCY_WITHOUT_WORD_LIST
        return sum(frequencies.get(word, default_frequency) for word in self._words)

    def _count_encodable_bytes(self, language: str) -> int:
        return len(self._sample.encode(_CHINESE_ENCODINGS[language], errors="ignore"))


def load_detection_models() -> None:
    """Load what takes long enough for a first request to notice."""
    _load_identifier()
    load_word_frequencies(TURKISH)
    load_word_frequencies(ENGLISH)


@cache
def _load_identifier() -> LanguageIdentifier:
    identifier = LanguageIdentifier.from_model_file(MODEL_FILE)
    identifier.set_languages(_IDENTIFIER_LABELS.values())
    return identifier


def _compute_ngram_scores(sample: str) -> dict[str, float]:
    # The spaces give the first and the last word their boundary n-grams.
    data = f" {sample} ".encode()
    # Overlapping n-grams are not independent. py3langid calibrates its probabilities with the same divisor.
    temperature = math.sqrt(len(data))
    return {label: score / temperature for label, score in _load_identifier().rank(data)}


def _extract_sample(text: str) -> str:
    """Return the words of `text` that tell its language, in lower case."""
    text = _LANGUAGE_NEUTRAL_TEXT.sub(" ", unicodedata.normalize("NFC", text).replace("’", "'"))
    if _SENTENCE_CASE_MARKER.search(text):
        # "I want Adana Kebap" is English, and "Hilton Garden Inn nerede?" is Turkish.
        text = _NAME.sub("", text)
    if text.isupper() and _TURKISH_ONLY_LETTER.search(text):
        text = to_turkish_lower_case(text)
    return " ".join(_WORD.findall(text.replace("İ", "i").lower()))
