"""Evidence for the language of a text: its scripts, character n-grams, words and known phrases.

N-grams identify a sentence in any supported language, but misjudge one single word in ten. The other evidence corrects
that. `python -m benchmarks.detection` measures the effect of a changed weight.
"""

import math
from functools import cache

import regex
from py3langid.langid import MODEL_FILE, LanguageIdentifier

from lisan.languages import LANGUAGES, TURKISH
from lisan.text.glossary import find_glossary_entry
from lisan.text.phrasebook import translate_phrase
from lisan.translation.text_sample import extract_sample, remove_minority_script
from lisan.translation.word_frequencies import load_word_frequencies

NGRAM_WEIGHT = 0.5
NGRAM_WEIGHT_WITHOUT_WORD_LIST = 1.5
KNOWN_PHRASE_SCORE = 4.0
UNLISTED_WORD_FREQUENCY = 2.0
FREQUENCY_WITHOUT_WORD_LIST = 3.5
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


class LanguageEvidence:
    def __init__(self, text: str, *, ignore_minority_script: bool = False) -> None:
        self._text = text.strip()
        self._sample = extract_sample(text)
        if ignore_minority_script:
            self._sample = remove_minority_script(self._sample)
        # A repeated word is no further evidence.
        distinct_words = dict.fromkeys(self._sample.split())
        self._words = [word.casefold() for word in distinct_words]
        self._ngram_scores = _compute_ngram_scores(" ".join(distinct_words))
        self.glossary_entry = find_glossary_entry(self._sample)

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

        phrase_margin = self._score_known_phrase(first, second) - self._score_known_phrase(second, first)
        ngram_margin = self._ngram_scores[first] - self._ngram_scores[second]
        word_margin = self._sum_word_frequencies(first) - self._sum_word_frequencies(second)
        if load_word_frequencies(first) and load_word_frequencies(second):
            return phrase_margin + NGRAM_WEIGHT * ngram_margin + word_margin
        # An assumed frequency must not add up over a long text.
        return phrase_margin + NGRAM_WEIGHT_WITHOUT_WORD_LIST * ngram_margin + word_margin / len(self._words)

    def has_only_common_words(self, language: str) -> bool:
        frequencies = load_word_frequencies(language)
        return all(frequencies.get(word, 0) >= MIN_COMMON_WORD_FREQUENCY for word in self._words)

    def _score_known_phrase(self, language: str, other_language: str) -> float:
        if language != TURKISH and not load_word_frequencies(other_language):
            # No word list could show that "Por favor" is Galician as well as Spanish.
            return 0
        if translate_phrase(self._text, language, TURKISH):
            return KNOWN_PHRASE_SCORE
        if language != TURKISH or self.glossary_entry is None:
            return 0
        # The glossary also holds loanwords ("Espresso") and homographs ("Pasta").
        is_shared = self.glossary_entry.english.lower() == self._sample or self.has_only_common_words(other_language)
        return 0 if is_shared else KNOWN_PHRASE_SCORE

    def _sum_word_frequencies(self, language: str) -> float:
        frequencies = load_word_frequencies(language)
        default_frequency = UNLISTED_WORD_FREQUENCY if frequencies else FREQUENCY_WITHOUT_WORD_LIST
        return sum(frequencies.get(word, default_frequency) for word in self._words)

    def _count_encodable_bytes(self, language: str) -> int:
        return len(self._sample.encode(_CHINESE_ENCODINGS[language], errors="ignore"))


def _compute_ngram_scores(sample: str) -> dict[str, float]:
    """Return a log-likelihood for each language whose script occurs in `sample`."""
    scripts = {script for script, pattern in _SCRIPT_PATTERNS.items() if pattern.search(sample)}
    # The spaces give the first and the last word their boundary n-grams.
    encoded_sample = f" {sample} ".encode()
    scores = dict(_load_identifier().rank(encoded_sample))
    # Overlapping n-grams are not independent. py3langid calibrates its probabilities with the same divisor.
    divisor = math.sqrt(len(encoded_sample))
    return {code: scores[_IDENTIFIER_LABELS[code]] / divisor for code in LANGUAGES if _UNICODE_SCRIPTS[code] & scripts}


@cache
def _load_identifier() -> LanguageIdentifier:
    identifier = LanguageIdentifier.from_model_file(MODEL_FILE)
    identifier.set_languages(_IDENTIFIER_LABELS.values())
    return identifier
