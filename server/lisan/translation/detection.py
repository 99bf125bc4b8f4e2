"""Language detection, biased towards the language pair that the user selected."""

from lisan.languages import ENGLISH, LANGUAGES, TURKISH
from lisan.translation.language_evidence import LanguageEvidence

# A language must make up a difference in prior with its margin in `LanguageEvidence.compare_languages`.
POPULAR_LANGUAGE_PRIOR = 1.5
ENGLISH_PRIOR = 3.0
TARGET_PRIOR = 6.0
SOURCE_PRIOR = 6.25
# "Pasta" is a little more frequent in Turkish, where it means cake, but it is valid English too.
VALID_SOURCE_PRIOR = 7.5
# The number of best n-gram matches that compete with the selected pair.
CANDIDATE_COUNT = 6

_DEFAULT_PRIORS = {code: POPULAR_LANGUAGE_PRIOR if language.is_popular else 0 for code, language in LANGUAGES.items()}


def detect_language(text: str, source: str, target: str) -> str:
    """Return the most probable language of `text`, or `source` if there is no evidence."""
    # N-grams attribute a mixture of scripts to a language whose corpus mixes them, such as Serbian. But if the
    # pair has two scripts, one word can be the only evidence for a selected language: "Где duty free?".
    evidence = LanguageEvidence(text, ignore_minority_script=LANGUAGES[source].script == LANGUAGES[target].script)
    source_prior = VALID_SOURCE_PRIOR if evidence.has_only_common_words(source) else SOURCE_PRIOR
    priors = _DEFAULT_PRIORS | {ENGLISH: ENGLISH_PRIOR, target: TARGET_PRIOR, source: source_prior}
    best_language = source
    for language in [target, *evidence.rank_languages()[:CANDIDATE_COUNT]]:
        if evidence.compare_languages(language, best_language) > priors[best_language] - priors[language]:
            best_language = language
    return best_language


def preload_detection_models() -> None:
    """Spare the first request about a second of loading. Other languages' word lists load quickly on demand."""
    detect_language("merhaba", ENGLISH, TURKISH)
