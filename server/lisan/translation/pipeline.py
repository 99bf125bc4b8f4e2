"""Translation of whole texts, through English, with a function that translates sentences."""

from collections.abc import Sequence

from lisan.languages import ENGLISH, TURKISH
from lisan.text.glossary import find_entry_by_english, find_glossary_entry
from lisan.text.layout import split_layout
from lisan.text.menu_items import translate_item
from lisan.text.menu_lines import translate_line
from lisan.text.model_step import SentenceTranslator, translate_with_model
from lisan.text.normalization import normalize_text
from lisan.text.phrasebook import translate_phrase
from lisan.text.rules import RULES, get_pattern
from lisan.text.segment import Segment, create_segments, expand_pending, list_pending_texts
from lisan.text.sentences import split_sentences
from lisan.text.spelling import fold_text
from lisan.translation.schemas import Translation

# No phrase or glossary entry has more characters.
MAX_ENTRY_LENGTH = 120


def translate_texts(
    texts: Sequence[str], source: str, target: str, translate_sentences: SentenceTranslator
) -> list[Translation]:
    """Translate `texts` and keep their layout. `translate_sentences` is called only if a sentence needs a model."""
    if ENGLISH not in (source, target):
        pivots = translate_texts(texts, source, ENGLISH, translate_sentences)
        results = translate_texts([pivot.translated_text for pivot in pivots], ENGLISH, target, translate_sentences)
        return [
            Translation(translated_text=result.translated_text, glossary_id=pivot.glossary_id or result.glossary_id)
            for pivot, result in zip(pivots, results, strict=True)
        ]
    documents = [_segment_text(text, source, target) for text in texts]
    sentences = [sentence for segments in documents for sentence in list_pending_texts(segments)]
    outputs = translate_with_model(sentences, source, target, translate_sentences)
    return [_join_segments(segments, outputs) for segments in documents]


def _segment_text(text: str, source: str, target: str) -> list[Segment]:
    """Split `text`, and translate the segments that the phrasebook or the glossary knows."""
    text = normalize_text(text)
    # Line by line, the sign "SİGARA / İÇİLMEZ" would read "Smoking / Do not drink".
    if source == TURKISH and _is_wrapped_sign(text):
        text = " ".join(text.split())
    segments = split_layout(text, source)
    # An entry can span several sentences, so lookup runs both before and after sentence splitting.
    segments = expand_pending(segments, lambda line: _find_translation(line, source, target))
    segments = expand_pending(segments, lambda line: _split_line(line, source, target))
    segments = expand_pending(segments, lambda sentence: _find_translation(sentence, source, target))
    return expand_pending(segments, translate_line) if source == TURKISH else segments


def _is_wrapped_sign(text: str) -> bool:
    if not get_pattern("wrappedSign").match(text):
        return False
    return bool(find_glossary_entry(text) or get_pattern("wrappedProhibition").search(fold_text(text)))


def _find_translation(text: str, source: str, target: str) -> list[Segment] | None:
    if len(text) > MAX_ENTRY_LENGTH:
        return None
    if phrase := translate_phrase(text, source, target):
        return [Segment(phrase)]
    if source == TURKISH:
        return translate_item(text)
    if target == TURKISH and get_pattern("plainName").match(text) and (entry := find_entry_by_english(text)):
        return [Segment(entry.turkish, glossary_id=entry.id)]
    return None


def _split_line(line: str, source: str, target: str) -> list[Segment]:
    separator = Segment("" if target in RULES.unspaced_languages else " ")
    sentences = split_sentences(line, source)
    return [segment for sentence in sentences for segment in (separator, *create_segments(sentence))][1:]


def _join_segments(segments: list[Segment], outputs: dict[str, str]) -> Translation:
    glossary_ids = [segment.glossary_id for segment in segments if segment.glossary_id]
    is_one_entry = len(glossary_ids) == 1 and not list_pending_texts(segments)
    return Translation(
        translated_text="".join(outputs[segment.text] if segment.is_pending else segment.text for segment in segments),
        glossary_id=glossary_ids[0] if is_one_entry else None,
    )
