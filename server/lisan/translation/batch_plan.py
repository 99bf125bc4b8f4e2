"""The choice of a direction for the text blocks of one image, and of the blocks that need a translation."""

from collections.abc import Sequence
from dataclasses import dataclass

from lisan.languages import TURKISH
from lisan.translation.language_evidence import LanguageEvidence

# A block with a smaller margin could be in either language, and follows the image's majority.
MIN_BLOCK_MARGIN = 1.0
# A bilingual image has about as many Turkish blocks as others, though a dish's name is shorter than its explanation.
MIN_BILINGUAL_BLOCK_RATIO = 2 / 3
MIN_BILINGUAL_LETTER_RATIO = 1 / 6


@dataclass(frozen=True)
class BatchPlan:
    source: str
    target: str
    texts: Sequence[str]
    """The texts to translate. The others are already in `target`."""


def plan_batch(texts: Sequence[str], source: str, target: str) -> BatchPlan:
    """Detect each text as `source` or `target`, and reverse the direction if the image is in `target`."""
    languages = [_detect_block_language(text, source, target) for text in texts]
    letter_counts: dict[str, list[int]] = {source: [], target: []}
    for text, language in zip(texts, languages, strict=True):
        if language is not None:
            letter_counts[language].append(sum(map(str.isalpha, text)))

    if _choose_image_language(letter_counts) == target:
        source, target = target, source
    foreign_texts = [text for text, language in zip(texts, languages, strict=True) if language != target]
    return BatchPlan(source, target, foreign_texts)


def _detect_block_language(text: str, source: str, target: str) -> str | None:
    evidence = LanguageEvidence(text)
    margin = evidence.compare_languages(source, target)
    language, other_language = (source, target) if margin > 0 else (target, source)
    # "Pide" is far more frequent in Spanish, yet on a Turkish menu it is a dish.
    is_homograph = other_language == TURKISH and evidence.glossary_entry is not None
    return None if is_homograph or abs(margin) < MIN_BLOCK_MARGIN else language


def _choose_image_language(letter_counts: dict[str, list[int]]) -> str:
    """Return the language with the most letters. A bilingual image counts as Turkish: its reader is a visitor."""
    majority_language = max(letter_counts, key=lambda language: sum(letter_counts[language]))
    majority_counts, turkish_counts = letter_counts[majority_language], letter_counts.get(TURKISH)
    if (
        turkish_counts
        and len(turkish_counts) >= len(majority_counts) * MIN_BILINGUAL_BLOCK_RATIO
        and sum(turkish_counts) >= sum(majority_counts) * MIN_BILINGUAL_LETTER_RATIO
    ):
        return TURKISH
    return majority_language
