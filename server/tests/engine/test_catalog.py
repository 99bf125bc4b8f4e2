import numpy as np

from lisan.engine.catalog import CATALOG, list_language_models
from lisan.languages import LANGUAGES
from tests.engine.generated_models import create_layer_items, create_separate_embedding_items, serialize_model


def test_lists_both_english_directions_of_every_language():
    directions = {model.direction for language in LANGUAGES for model in list_language_models(language)}

    assert len(directions) == len(CATALOG.models) == 114


def test_lists_one_shared_or_two_separate_vocabularies_for_every_model():
    role_sets = {tuple(sorted(model.files)) for model in CATALOG.models}

    assert role_sets == {("model", "vocab"), ("model", "srcvocab", "trgvocab")}


def test_generated_layout_has_the_exact_size_of_every_real_model_with_separate_vocabularies():
    embedding = np.zeros((32000, 384), np.int8)
    items = {
        **create_layer_items(384, feed_forward_size=1536, encoder_depth=6, decoder_depth=4),
        **create_separate_embedding_items(embedding, embedding),
        "special:model.yml": (0x101, (1339,), bytes(1339)),
    }

    real_sizes = {model.files["model"].size_bytes for model in CATALOG.models if "srcvocab" in model.files}

    assert real_sizes == {len(serialize_model(items))}
