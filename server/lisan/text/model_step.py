"""The steps immediately before and after the model, for sentences that no phrasebook or glossary entry answers."""

from collections.abc import Callable, Iterable, Sequence
from typing import NamedTuple

from lisan.languages import LANGUAGES, TURKISH
from lisan.text.casing import capitalize_first, recase_sentence
from lisan.text.cleanup import remove_added_dashes, remove_added_labels, remove_added_punctuation, remove_loops
from lisan.text.diacritics import restore_diacritics
from lisan.text.names import mask_dish_names, mask_turkish_names
from lisan.text.placeholders import Placeholders
from lisan.text.rewrites import apply_rewrites, convert_number_words
from lisan.text.rules import RULES, get_pattern
from lisan.text.sentences import is_question

SentenceTranslator = Callable[[Sequence[str], str, str], list[str]]


class ModelInput(NamedTuple):
    sentence: str
    masked: str
    revealed: str
    """`masked`, with its numbers, codes and names readable."""
    placeholders: Placeholders


def translate_with_model(
    sentences: Iterable[str], source: str, target: str, translate_sentences: SentenceTranslator
) -> dict[str, str]:
    """Return the translation of each sentence. One whose revealed token was altered is retried fully masked."""

    def run_model(texts: Iterable[str]) -> dict[str, str]:
        pending = list(dict.fromkeys(texts))
        model_inputs = [_punctuate_lone_word(text, source, target) for text in pending]
        outputs = translate_sentences(model_inputs, source, target) if pending else []
        return {text: _clean_output(output, text, target) for text, output in zip(pending, outputs, strict=True)}

    inputs = [_prepare_input(sentence, source, target) for sentence in dict.fromkeys(sentences)]
    outputs = {item.revealed: item.revealed for item in inputs}
    outputs |= run_model(item.revealed for item in inputs if get_pattern("unmaskedWord").search(item.masked))
    failures = [
        item for item in inputs if not item.placeholders.has_revealed_tokens(outputs[item.revealed], item.revealed)
    ]
    retries = run_model(item.masked for item in failures)
    translations = {}
    for item in inputs:
        is_revealed = item not in failures
        output = outputs[item.revealed] if is_revealed else retries[item.masked]
        translations[item.sentence] = _finish_output(output, item, source, target, is_revealed)
    return translations


def _prepare_input(sentence: str, source: str, target: str) -> ModelInput:
    placeholders = Placeholders()
    masked = placeholders.mask_tokens(sentence, source)
    if source == TURKISH:
        masked = recase_sentence(restore_diacritics(masked), source)
        masked = mask_dish_names(convert_number_words(masked), placeholders)
    else:
        masked = recase_sentence(masked, source)
    if LANGUAGES[target].script == "Latn":
        masked = mask_turkish_names(masked, source, target, placeholders)
    rewritten = apply_rewrites(masked, RULES.input_rewrites.get(f"{source}-{target}", []), placeholders)
    masked = capitalize_first(rewritten, source) if masked[0].isupper() else rewritten
    if masked[-1].isalnum() and not get_pattern("questionMark").search(masked) and is_question(masked, source):
        masked += "?"
    return ModelInput(sentence, masked, placeholders.reveal_tokens(masked), placeholders)


def _punctuate_lone_word(text: str, source: str, target: str) -> str:
    """Some models read an unpunctuated word as a page title, and replace it: "Hasan" gives "Ischia Island"."""
    return text + RULES.lone_word_endings.get(f"{source}-{target}", "") if get_pattern("loneWord").match(text) else text


def _clean_output(output: str, model_input: str, target: str) -> str:
    output = remove_added_punctuation(output, model_input)
    output = remove_added_labels(remove_added_dashes(output, model_input, target), model_input)
    return remove_loops(output, model_input).strip() or model_input


def _finish_output(output: str, item: ModelInput, source: str, target: str, is_revealed: bool) -> str:
    restored = item.placeholders.restore_values(output, target, is_revealed)
    restored = apply_rewrites(restored, RULES.output_rewrites.get(f"{source}-{target}", []), item.placeholders)
    needs_capital = item.sentence[0].isupper() and restored[:1].islower()
    if needs_capital and not get_pattern("protectedToken").match(restored):
        return capitalize_first(restored, target)
    return restored
