"""Conversion of text to sentence case, which the models translate far better."""

from lisan.languages import TURKISH
from lisan.text.rules import RULES, get_pattern, is_listed
from lisan.text.spelling import fold_text, to_turkish_lower_case, to_turkish_upper_case


def recase_sentence(sentence: str, language: str) -> str:
    """Capitalize `sentence`, and lower the words that are in capitals for display. Acronyms and codes stay."""
    is_upper_case = not get_pattern("lowerCaseLetter").search(sentence)
    recased = get_pattern("upperCaseRun").sub(lambda run: _recase_run(run[0], language, is_upper_case), sentence)
    if language == TURKISH and _is_turkish_title(sentence):
        recased = get_pattern("capitalizedWord").sub(lambda word: to_turkish_lower_case(word[0]), recased)
    initial = get_pattern("sentenceInitial").match(sentence)
    return initial[1] + capitalize_first(initial[2], language) + recased[initial.end() :] if initial else recased


def capitalize_first(text: str, language: str) -> str:
    initial = to_turkish_upper_case(text[:1]) if language in RULES.dotless_i_languages else text[:1].upper()
    return initial + text[1:]


def lower_english_initial(name: str) -> str:
    """Return the glossary's `name` as it is written inside a sentence."""
    return name if get_pattern("englishProperName").match(name) else name[0].lower() + name[1:]


def _recase_run(run: str, language: str, is_upper_case_sentence: bool) -> str:
    word_pattern = get_pattern("upperCaseWord")
    stems = [word[1] for word in word_pattern.finditer(run) if len(word[1]) > 1 and not is_acronym(word[1], language)]
    if not (is_upper_case_sentence or len(stems) > 1 or any(_is_emphasized(stem, language) for stem in stems)):
        return run

    def recase_word(stem: str, suffix: str, is_last: bool) -> str:
        is_label = len(stem) == 1 and (is_last or stem == "I")
        stem = stem if is_label or is_acronym(stem, language) else _to_lower_case(stem, language)
        return stem + _to_lower_case(suffix, language)

    return word_pattern.sub(lambda word: recase_word(word[1], word[2], word.end() == len(run)), run)


def is_acronym(word: str, language: str) -> bool:
    return is_listed(word, RULES.acronyms, language) or get_pattern("unpronounceable").match(word) is not None


def _is_emphasized(word: str, language: str) -> bool:
    return is_listed(word, RULES.emphasized_words, language) or get_pattern("unlikelyAcronym").match(word) is not None


def _is_turkish_title(sentence: str) -> bool:
    """Return whether `sentence` is in Title Case, and has a suffix that personal names lack."""
    if get_pattern("lowerCaseWord").search(sentence):
        return False
    return get_pattern("turkishCommonWord").search(fold_text(sentence)) is not None


def _to_lower_case(text: str, language: str) -> str:
    return to_turkish_lower_case(text) if language in RULES.dotless_i_languages else text.replace("İ", "i").lower()
