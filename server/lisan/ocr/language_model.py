"""How plausible a spelling is in a language, from wordfreq's word list and its character n-grams."""

import math
from collections import Counter
from functools import lru_cache

import regex
import wordfreq

from lisan.languages import TURKISH
from lisan.text.glossary import load_glossary
from lisan.text.spelling import to_turkish_lower_case

WORDFREQ_CODES = {"bs": "sh", "hr": "sh", "tl": "fil"}
NGRAM_LENGTH = 5
BOUNDARY = " "
SMOOTHING_COUNT = 6
UNIFORM_PROBABILITY = 1 / 30
# A clearly printed foreign letter must outweigh the model.
MIN_LETTER_PROBABILITY = 1e-4
UNLISTED_WORD_PROBABILITY = 0.2
MIN_GLOSSARY_WORD_FREQUENCY = 2e-5
# Scores are relative to this log probability per letter, so that omitting a letter is no advantage.
TYPICAL_LOG_PROBABILITY = -2.6


class LanguageModel:
    def __init__(self, language: str, frequencies: dict[str, float]) -> None:
        self._to_lower_case = to_turkish_lower_case if language == TURKISH else str.casefold
        self._frequencies = frequencies
        padded_words = (f"{BOUNDARY}{word}{BOUNDARY}" for word in frequencies)
        longest_ngrams = Counter(
            word[start : start + NGRAM_LENGTH] for word in padded_words for start in range(len(word))
        )
        self._ngram_counts: Counter[str] = Counter()
        for ngram, count in longest_ngrams.items():
            for length in range(len(ngram) + 1):
                self._ngram_counts[ngram[:length]] += count

    def has_word(self, word: str) -> bool:
        return self._to_lower_case(word) in self._frequencies

    def score_last_letter(self, prefix: str) -> float:
        """Return the score of the last letter of `prefix`, given the letters before it."""
        if not self._frequencies:
            return 0
        ngram = self._to_lower_case(BOUNDARY + prefix)[-NGRAM_LENGTH:]
        probability = UNIFORM_PROBABILITY
        for start in reversed(range(len(ngram))):
            count, context_count = self._ngram_counts.get(ngram[start:], 0), self._ngram_counts.get(ngram[start:-1], 0)
            probability = (count + SMOOTHING_COUNT * probability) / (context_count + SMOOTHING_COUNT)
        return math.log(max(probability, MIN_LETTER_PROBABILITY)) - TYPICAL_LOG_PROBABILITY

    def score_word(self, word: str, letter_score: float) -> float:
        """Return the score of a complete word. `letter_score` is the sum of `score_last_letter` over its prefixes."""
        baseline = TYPICAL_LOG_PROBABILITY * (len(word) + 1)
        unlisted_score = letter_score + self.score_last_letter(word + BOUNDARY) + math.log(UNLISTED_WORD_PROBABILITY)
        frequency = self._frequencies.get(self._to_lower_case(word))
        return max(unlisted_score, math.log(frequency) - baseline) if frequency else unlisted_score


@lru_cache(maxsize=4)
def load_language_model(language: str) -> LanguageModel:
    """Load the model of `language`. Without a word list, it scores every letter as typical."""
    path = wordfreq.available_languages("small").get(WORDFREQ_CODES.get(language, language))
    frequencies: dict[str, float] = {}
    for index, words in enumerate(wordfreq.read_cBpack(path) if path else []):
        frequencies |= dict.fromkeys(filter(str.isalpha, words), wordfreq.cB_to_freq(-index))
    if language == TURKISH:
        for entry in load_glossary():
            for word in regex.findall(r"\p{L}+", to_turkish_lower_case(entry.turkish)):
                frequencies[word] = max(frequencies.get(word, 0), MIN_GLOSSARY_WORD_FREQUENCY)
    return LanguageModel(language, frequencies)
