"""The vectors that the app's pipeline passes too."""

import json

import pytest

from benchmarks.travel_cases import VECTORS_DIRECTORY
from lisan.text.casing import recase_sentence
from lisan.text.cleanup import remove_added_dashes, remove_loops
from lisan.text.diacritics import restore_diacritics
from lisan.text.glossary import find_glossary_entry
from lisan.text.normalization import normalize_text
from lisan.text.sentences import is_question, split_sentences
from lisan.text.suffixes import attach_ending
from lisan.translation.pipeline import translate_texts

VECTORS = json.loads((VECTORS_DIRECTORY / "text_pipeline.json").read_bytes())
STEPS = {
    "normalizeText": normalize_text,
    "recaseSentence": recase_sentence,
    "restoreDiacritics": restore_diacritics,
    "splitSentences": split_sentences,
    "isQuestion": is_question,
    "findGlossaryEntry": lambda text: getattr(find_glossary_entry(text), "turkish", None),
    "attachEnding": attach_ending,
    "removeLoops": remove_loops,
    "removeAddedDashes": remove_added_dashes,
}


@pytest.mark.parametrize(
    ("step", "vector"),
    [
        pytest.param(STEPS[name], vector, id=f"{name} {vector['name']}")
        for name, vectors in VECTORS["steps"].items()
        for vector in vectors
    ],
)
def test_step_returns_the_expected_value(step, vector):
    assert step(*vector["arguments"]) == vector["expected"]


@pytest.mark.parametrize("vector", VECTORS["translations"], ids=lambda vector: vector["name"])
def test_pipeline_returns_the_expected_translation(vector):
    def translate_sentences(sentences, source, target):
        assert sentences
        return [vector["modelOutputs"][sentence] for sentence in sentences]

    (result,) = translate_texts([vector["text"]], vector["source"], vector["target"], translate_sentences)

    assert (result.translated_text, result.glossary_id) == (vector["expected"], vector.get("expectedGlossaryId"))
