from concurrent.futures import ThreadPoolExecutor

import pytest

from lisan.engine.batching import group_into_batches
from lisan.engine.catalog import get_catalog_model
from lisan.engine.errors import ModelFileError
from lisan.engine.model import TranslationModel
from lisan.engine.store import MODEL_FILES
from tests.engine.generated_models import create_dictionary_items, create_vector_item

TEXT = "We arrived late at night and could not find the hotel that our friends had booked near the old harbour " * 3
# Unordered lengths of 1 to 60 words, which fill several encoder and decoder batches.
SENTENCES = [" ".join(TEXT.split()[: index * 7 % 60 + 1]) + "." for index in range(60)]


@pytest.fixture
def load_real_model(require_model, session_resources):
    def load_real_model(source, target):
        require_model(source, target)
        return TranslationModel(session_resources.model_store.get_model_directory(get_catalog_model(source, target)))

    return load_real_model


@pytest.fixture
def load_biased_model(install_generated_model, store):
    def load_biased_model(output_biases):
        items = create_dictionary_items() | {"decoder_ff_logit_out_b": create_vector_item(output_biases)}
        return TranslationModel(store.get_model_directory(install_generated_model(items=items)))

    return load_biased_model


def test_translates_with_separate_source_and_target_vocabularies(model_directory):
    assert TranslationModel(model_directory).translate_sentences(["drei", "eins", "zwei"]) == ["three", "one", "two"]


def test_keeps_token_ids_when_source_language_tokens_are_left_out_of_the_output_layer(load_biased_model):
    model = load_biased_model([-25, 0, 0, -25, -25, 0])

    assert model.translate_sentences(["eins", "zwei"]) == ["one", "two"]


def test_stops_each_row_at_its_own_length_limit(load_biased_model):
    model = load_biased_model([0, 0, 1000, 0, 0, 0])

    translations = model.translate_sentences(["eins zwei drei", "eins"])

    assert [translation.split() for translation in translations] == [["two"] * 20, ["two"] * 14]


@pytest.mark.parametrize("name", MODEL_FILES)
def test_refuses_an_installed_file_with_one_changed_bit_by_name(model_directory, name):
    content = bytearray((model_directory / name).read_bytes())
    content[len(content) // 2] ^= 1
    (model_directory / name).write_bytes(content)

    with pytest.raises(ModelFileError, match=f"de-en.*/{name} is missing or corrupt"):
        TranslationModel(model_directory)


@pytest.mark.parametrize("name", ["decoder.onnx", "SHA256SUMS"])
def test_refuses_a_missing_installed_file_by_name(model_directory, name):
    (model_directory / name).unlink()

    with pytest.raises(ModelFileError, match=f"{name} is missing"):
        TranslationModel(model_directory)


@pytest.mark.parametrize(
    ("source_language", "target_language", "sentence", "expected"),
    [
        ("en", "tr", "The museum opens at nine.", "Müze dokuzda açılıyor."),
        ("tr", "en", "Pasaportumu kaybettim.", "I lost my passport."),
        ("es", "en", "El museo abre los domingos.", "The museum is open on Sundays."),
    ],
)
def test_translates_with_real_weights(load_real_model, source_language, target_language, sentence, expected):
    assert load_real_model(source_language, target_language).translate_sentences([sentence]) == [expected]


def test_translates_a_sentence_in_a_batch_as_it_does_alone(load_real_model):
    model = load_real_model("en", "tr")

    assert model.translate_sentences(SENTENCES) == [model.translate_sentences([text])[0] for text in SENTENCES]


def test_gives_concurrent_threads_the_same_results_as_one_thread(load_real_model):
    model = load_real_model("en", "tr")
    batches = [SENTENCES[index : index + 2] for index in range(8)]

    with ThreadPoolExecutor(4) as executor:
        results = list(executor.map(model.translate_sentences, batches))

    assert results == [model.translate_sentences(batch) for batch in batches]


def test_groups_similar_lengths_within_the_token_limit():
    assert list(group_into_batches([9, 2, 30, 3, 10], max_token_count=20)) == [[1, 3], [0, 4], [2]]


def test_limits_the_row_count_of_a_batch_of_short_sequences():
    assert [len(batch) for batch in group_into_batches([2] * 100, max_token_count=2048)] == [48, 48, 4]
