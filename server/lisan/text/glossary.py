"""Lookup of dishes, signs and set expressions in the travel glossary."""

from collections import defaultdict
from functools import cache

from pydantic import TypeAdapter

from lisan.data_files import PACKAGE_DATA_DIRECTORY
from lisan.schemas import CamelCaseModel
from lisan.text.rules import RULES
from lisan.text.spelling import create_match_key, is_spelling_of, remove_punctuation, to_turkish_lower_case


class GlossaryEntry(CamelCaseModel):
    id: str
    turkish: str
    variants: tuple[str, ...] = ()
    english: str
    description: str | None = None
    """Only dishes and drinks have one."""


def find_glossary_entry(text: str) -> GlossaryEntry | None:
    """Return the entry whose Turkish is `text`, ignoring case, spacing, punctuation and missing Turkish letters."""
    candidates = _index_turkish_spellings().get(create_match_key(text))
    if not candidates:
        return None
    letters = _get_lower_case_letters(text)
    matches = [entry for spelling, entry in candidates if _get_lower_case_letters(spelling) == letters]
    # A keyboard without Turkish letters gives "I" as the capital of "i".
    if not matches and _get_lower_case_letters(text.replace("I", "i")) not in RULES.distinct_words:
        matches = [entry for spelling, entry in candidates if is_spelling_of(text, spelling)]
    return matches[0] if matches else None


def find_entry_by_english(text: str) -> GlossaryEntry | None:
    """Return the only entry whose English is `text`."""
    entries = _index_english_texts().get(create_match_key(text), [])
    return entries[0] if len(entries) == 1 else None


@cache
def load_glossary() -> list[GlossaryEntry]:
    adapter = TypeAdapter(list[GlossaryEntry])
    paths = (PACKAGE_DATA_DIRECTORY / "glossary").rglob("*.json")
    entries = [entry for path in paths for entry in adapter.validate_json(path.read_bytes())]
    return sorted(entries, key=lambda entry: entry.id)


@cache
def _index_turkish_spellings() -> dict[str, list[tuple[str, GlossaryEntry]]]:
    index = defaultdict(list)
    for entry in load_glossary():
        for spelling in (entry.turkish, *entry.variants):
            index[create_match_key(spelling)].append((spelling, entry))
    return index


@cache
def _index_english_texts() -> dict[str, list[GlossaryEntry]]:
    index = defaultdict(list)
    for entry in load_glossary():
        index[create_match_key(entry.english)].append(entry)
    return index


def _get_lower_case_letters(text: str) -> str:
    return remove_punctuation(to_turkish_lower_case(text))
