"""CTC beam search: the spelling of each word that best fits both the image and a language."""

import heapq
import math
from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple

import regex

from lisan.ocr.frames import Frame
from lisan.ocr.language_model import LanguageModel

BEAM_WIDTH = 8
MAX_SCORE_GAP = 6
MIN_RELATIVE_PROBABILITY = 1e-4
LANGUAGE_MODEL_WEIGHT = 0.7
# The exception keeps names such as iPhone, whose capital cannot be a misread lower-case letter.
MIXED_CASE = regex.compile(r"\p{Ll}(?![ABDEFGHLMNPQRT](?:\p{Ll}|$))\p{Lu}|\p{Lu}{2}\p{Ll}")
MIXED_CASE_PENALTY = 7
LANGUAGE_SWITCH_PENALTY = 2.5


class Spelling(NamedTuple):
    score: float
    text: str


class _PrefixScorer:
    """Scores growing texts incrementally. A space completes the word before it."""

    def __init__(self, model: LanguageModel) -> None:
        self._model = model
        self._scores = {"": 0.0}

    def score_prefix(self, text: str) -> float:
        if text not in self._scores:
            word, space, remainder = text.partition(" ")
            if space:
                word_score = self._model.score_word(word, self.score_prefix(word)) if word else 0
                self._scores[text] = word_score + self.score_prefix(remainder)
            else:
                self._scores[text] = self.score_prefix(word[:-1]) + self._model.score_last_letter(word)
        return self._scores[text]


def choose_spellings(words: Sequence[Sequence[Frame]], models: Sequence[LanguageModel]) -> list[str]:
    """Spell the `words` of one line, preferring one language for all of them."""
    words = [[_select_word_characters(frame) for frame in frames] for frames in words]
    spellings_by_model = [[_search_spelling(frames, model) for frames in words] for model in models]
    line_spellings = max(spellings_by_model, key=lambda spellings: sum(spelling.score for spelling in spellings))
    return [
        max(Spelling(preferred.score + LANGUAGE_SWITCH_PENALTY, preferred.text), *alternatives).text
        for preferred, *alternatives in zip(line_spellings, *spellings_by_model, strict=True)
    ]


def _select_word_characters(frame: Frame) -> Frame:
    """Remove punctuation, and the candidates that no language model could make the best."""
    candidates = {
        character: value for character, value in frame.items() if character.isalnum() or not character.strip()
    }
    min_probability = MIN_RELATIVE_PROBABILITY * max(candidates.values())
    return {character: value for character, value in candidates.items() if value >= min_probability}


def _search_spelling(frames: Sequence[Frame], model: LanguageModel) -> Spelling:
    # A beam is a prefix and the character of its last frame, which CTC does not emit twice in a row.
    beams = {("", ""): 1.0}
    scorer = _PrefixScorer(model)
    for frame in frames:
        extensions: dict[tuple[str, str], float] = defaultdict(float)
        total_probability = sum(beams.values())
        for character, character_probability in frame.items():
            for (prefix, last_character), probability in beams.items():
                text = prefix if character == last_character else prefix + character
                extensions[text, character] += probability * character_probability / total_probability
        scores = {
            beam: _combine_scores(beam[0], value, scorer.score_prefix(beam[0])) for beam, value in extensions.items()
        }
        best_beams = heapq.nlargest(BEAM_WIDTH, scores, key=scores.__getitem__)
        beams = {beam: extensions[beam] for beam in best_beams if scores[beam] > scores[best_beams[0]] - MAX_SCORE_GAP}

    probabilities: dict[str, float] = defaultdict(float)
    for (text, _), probability in beams.items():
        probabilities[text] += probability
    return max(
        Spelling(_combine_scores(f"{text} ", probability, scorer.score_prefix(f"{text} ")), text)
        for text, probability in probabilities.items()
    )


def _combine_scores(text: str, image_probability: float, language_score: float) -> float:
    has_mixed_case = bool(MIXED_CASE.search(text))
    return math.log(image_probability) + LANGUAGE_MODEL_WEIGHT * language_score - MIXED_CASE_PENALTY * has_mixed_case
