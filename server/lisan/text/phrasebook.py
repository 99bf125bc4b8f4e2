"""Translation of the phrasebook's sentences without a model."""

from functools import cache

from pydantic import Field, TypeAdapter

from lisan.data_files import PACKAGE_DATA_DIRECTORY
from lisan.languages import ENGLISH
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
    match = _index_translations(source, target).get(_create_phrase_key(text, source))
    if not match:
        return None
    spelling, translation = match
    if not is_spelling_of(text, spelling):
        return None
    full_stop = get_pattern("finalFullStop")
    if full_stop.search(text):
        return translation
    return full_stop.sub("!" if text.endswith("!") else "", translation)


@cache
def load_phrases() -> list[Phrase]:
    adapter = TypeAdapter(list[Phrase])
    paths = (PACKAGE_DATA_DIRECTORY / "phrasebook").glob("*.json")
    phrases = [phrase for path in paths for phrase in adapter.validate_json(path.read_bytes())]
    return sorted(phrases, key=lambda phrase: phrase.id)


def _create_phrase_key(text: str, language: str) -> str:
    return get_pattern("phrasePunctuation").sub("", fold_case(text)) + ("?" if is_question(text, language) else "")


@cache
def _index_translations(source: str, target: str) -> dict[str, tuple[str, str]]:
    """Return pairs of a spelling and its translation, by phrase key. Of pairs with equal keys, the last one stays."""
    phrases = [phrase for phrase in load_phrases() if source in phrase.text and target in phrase.text]
    pairs = [(variant, phrase.text[target]) for phrase in phrases for variant in phrase.variants.get(source, [])]
    pairs += [(phrase.text[source], phrase.text[target]) for phrase in phrases]
    if source == ENGLISH:
        pairs += RULES.english_phrases.get(target, {}).items()
    return {_create_phrase_key(spelling, source): (spelling, translation) for spelling, translation in pairs}
