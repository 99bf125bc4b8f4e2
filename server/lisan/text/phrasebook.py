"""Translation of the phrasebook's sentences without a model."""

from functools import cache

from pydantic import Field, TypeAdapter

from lisan.data_files import PACKAGE_DATA_DIRECTORY
from lisan.languages import ENGLISH, TURKISH
from lisan.schemas import CamelCaseModel
from lisan.text.rules import RULES, get_pattern
from lisan.text.sentences import is_question
from lisan.text.spelling import fold_case, is_spelling_of


class Phrase(CamelCaseModel):
    id: str
    text: dict[str, str]
    variants: dict[str, list[str]] = Field(default_factory=dict)


def translate_phrase(text: str, source: str, target: str) -> str | None:
    """Return the phrasebook's translation of `text`, or None. A statement never matches a question."""
    match = _index_phrases(source).get(_create_phrase_key(text, source))
    if not match:
        return None
    spelling, phrase = match
    if target not in phrase.text or not is_spelling_of(text, spelling):
        return None
    full_stop = get_pattern("finalFullStop")
    if full_stop.search(text):
        return phrase.text[target]
    return full_stop.sub("!" if text.endswith("!") else "", phrase.text[target])


@cache
def load_phrases() -> list[Phrase]:
    adapter = TypeAdapter(list[Phrase])
    paths = (PACKAGE_DATA_DIRECTORY / "phrasebook").glob("*.json")
    phrases = [phrase for path in paths for phrase in adapter.validate_json(path.read_bytes())]
    return sorted(phrases, key=lambda phrase: phrase.id)


def _create_phrase_key(text: str, language: str) -> str:
    return get_pattern("phrasePunctuation").sub("", fold_case(text)) + ("?" if is_question(text, language) else "")


@cache
def _index_phrases(language: str) -> dict[str, tuple[str, Phrase]]:
    phrases = [phrase for phrase in load_phrases() if language in phrase.text]
    if language == ENGLISH:
        pairs = RULES.english_phrases.items()
        phrases += [Phrase(id=english, text={ENGLISH: english, TURKISH: turkish}) for english, turkish in pairs]
    variants = [(variant, phrase) for phrase in phrases for variant in phrase.variants.get(language, [])]
    # A phrase's own text comes last, so it replaces an equal variant of another phrase.
    spellings = variants + [(phrase.text[language], phrase) for phrase in phrases]
    return {_create_phrase_key(spelling, language): (spelling, phrase) for spelling, phrase in spellings}
