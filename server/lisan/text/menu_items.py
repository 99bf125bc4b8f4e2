"""English names for a glossary entry with its modifiers, such as "Ev yapımı kaşarlı köfte"."""

from collections.abc import Callable
from functools import reduce
from itertools import permutations

from lisan.languages import ENGLISH
from lisan.text.casing import capitalize_first, lower_english_initial
from lisan.text.glossary import GlossaryEntry, find_glossary_entry
from lisan.text.rules import RULES, get_pattern
from lisan.text.segment import Segment

MAX_TERM_WORD_COUNT = 4
MAX_ITEM_WORD_COUNT = 8


def translate_item(text: str) -> list[Segment] | None:
    """Translate an entry, alone or with modifiers, and keep the punctuation around it. Return None for other text."""
    core = get_pattern("phraseCore").search(text)
    if not core:
        return None
    prefix, suffix = text[: core.start()], text[core.end() :]
    if entry := find_glossary_entry(core[0]):
        return [Segment(prefix + entry.english + suffix, glossary_id=entry.id)]
    # A modifier can change what a dish contains, so the dish's glossary ID does not apply.
    name = _compose_name(core[0], is_sentence=bool(suffix))
    return [Segment(prefix + name + suffix)] if name else None


def find_leading_entry(
    words: list[str], find_entry: Callable[[str], GlossaryEntry | None]
) -> tuple[GlossaryEntry | None, int]:
    """Return the longest entry at the start of `words`, and the number of words to advance by."""
    for word_count in range(min(MAX_TERM_WORD_COUNT, len(words)), 0, -1):
        if entry := find_entry(" ".join(words[:word_count])):
            return entry, word_count
    return None, 1


def _compose_name(text: str, is_sentence: bool) -> str | None:
    words = text.split()
    if len(words) > MAX_ITEM_WORD_COUNT:
        return None
    names = []
    while words:
        entry, word_count = find_leading_entry(words, find_glossary_entry)
        if not entry:
            return None
        names.append(lower_english_initial(entry.english))
        words = words[word_count:]
    adjectives = [name for name in names if get_pattern("englishAdjective").match(name)]
    complements = [name for name in names if get_pattern("englishComplement").match(name)]
    nouns = [name for name in names if name not in adjectives + complements]
    if len(nouns) == 2 and not is_sentence:
        nouns = _merge_container(nouns)
    # In a sentence, a modifier after the noun is its predicate: "Çorba tuzlu." means that the soup is salty.
    if len(nouns) != 1 or (is_sentence and nouns[0] != names[-1]):
        return None
    name = " ".join([adjective for adjective in adjectives if not nouns[0].startswith(adjective)] + nouns)
    return capitalize_first(reduce(_append_complement, complements, name), ENGLISH)


def _merge_container(nouns: list[str]) -> list[str]:
    """Merge two nouns if one is a container: "plate" and "meatballs" become "plate of meatballs"."""
    for container, content in permutations(nouns, 2):
        if template := RULES.container_names.get(container):
            return [template.replace("CONTENT", content)]
    return nouns


def _append_complement(name: str, complement: str) -> str:
    if name.endswith(complement):
        return name
    continues_list = complement.startswith("with ") and " with " in name
    return f"{name} {complement.replace('with', 'and', 1) if continues_list else complement}"
