import pytest

from benchmarks.travel_cases import VECTORS_DIRECTORY, read_travel_cases
from lisan.engine.service import TranslationEngine
from lisan.translation.pipeline import translate_texts

CASES = [
    *read_travel_cases(VECTORS_DIRECTORY / "travel-cases.jsonl"),
    *read_travel_cases(VECTORS_DIRECTORY / "regression-cases.jsonl"),
]


@pytest.fixture(scope="module")
def engine(session_resources, turkish_models):
    return TranslationEngine(session_resources)


@pytest.mark.parametrize("case", CASES, ids=lambda case: case.text)
def test_real_models_pass_the_travel_case(engine, case):
    (result,) = translate_texts([case.text], case.source, case.target, engine.translate_sentences)

    assert case.accepts_translation(result.translated_text)
