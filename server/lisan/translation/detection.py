"""Language detection, biased towards the language pair that the user selected."""

from lingua import Language, LanguageDetectorBuilder

from lisan.languages import LANGUAGES

# A language outside the selected pair must be this many times as probable to win.
SELECTED_PAIR_WEIGHT = 8
# Within a pair, a smaller share of the probability counts as undecided.
MIN_PAIR_CONFIDENCE = 0.75

_CODES = {
    language: code for language in Language.all() if (code := language.iso_code_639_1.name.lower()) in LANGUAGES
} | {Language.CHINESE: "zh-Hans"}
_detector = LanguageDetectorBuilder.from_languages(*_CODES).build()


def detect_language(text: str, source: str, target: str) -> str:
    """Return the most probable language of `text`, or `source` if there is no evidence."""
    scores = {source: 0.0, target: 0.0} | _compute_probabilities(text)
    scores[source] *= SELECTED_PAIR_WEIGHT
    scores[target] *= SELECTED_PAIR_WEIGHT
    return max(scores, key=lambda code: scores[code])


def detect_language_in_pair(text: str, source: str, target: str) -> str | None:
    """Return `source` or `target`, or None if `text` could be either."""
    probabilities = _compute_probabilities(text)
    total = probabilities.get(source, 0) + probabilities.get(target, 0)
    return next((code for code in (source, target) if probabilities.get(code, 0) > total * MIN_PAIR_CONFIDENCE), None)


def _compute_probabilities(text: str) -> dict[str, float]:
    return {_CODES[result.language]: result.value for result in _detector.compute_language_confidence_values(text)}
