"""The most common words of each language, from wordfreq."""

from functools import cache
from itertools import islice

import wordfreq

from lisan.languages import ENGLISH, TURKISH
from lisan.text.spelling import fold_text

# About 2 MB for each language, so the lists of all languages can stay in memory.
MAX_WORD_COUNT = 20_000
# Turkish inflects each stem in many ways, and is one side of almost every pair.
MAX_TURKISH_WORD_COUNT = 60_000
# Frequencies are on the Zipf scale: log10 of the occurrences in a billion words.
ASCII_SPELLING_PENALTY = 0.5
# The Turkish corpus quotes English. A word that is this much more frequent in English is not Turkish.
QUOTED_ENGLISH_MARGIN = 2.0

_WORDFREQ_CODES = {"bs": "sh", "hr": "sh", "tl": "fil"}
_WORD_LIST_PATHS = wordfreq.available_languages("small")


@cache
def load_word_frequencies(language: str) -> dict[str, float]:
    """Return the frequencies of case-folded words. The result is empty if wordfreq lacks `language`."""
    path = _WORD_LIST_PATHS.get(_WORDFREQ_CODES.get(language, language))
    if path is None:
        return {}
    return _read_turkish_frequencies(path) if language == TURKISH else _read_frequencies(path, MAX_WORD_COUNT)


def _read_turkish_frequencies(path: str) -> dict[str, float]:
    """Return the Turkish words, each also as it is typed on a keyboard without Turkish letters."""
    english_frequencies = load_word_frequencies(ENGLISH)
    frequencies: dict[str, float] = {}
    for word, frequency in _read_frequencies(path, MAX_TURKISH_WORD_COUNT).items():
        if english_frequencies.get(word, 0) - frequency < QUOTED_ENGLISH_MARGIN:
            for spelling, penalty in [(word, 0), (fold_text(word), ASCII_SPELLING_PENALTY)]:
                frequencies[spelling] = max(frequencies.get(spelling, 0), frequency - penalty)
    return frequencies


def _read_frequencies(path: str, word_count: int) -> dict[str, float]:
    # wordfreq's lookup functions would keep each whole list in memory.
    bands = [(wordfreq.cB_to_zipf(-index), words) for index, words in enumerate(wordfreq.read_cBpack(path))]
    return dict(islice(((word, frequency) for frequency, words in bands for word in words), word_count))
