import json

import pytest

from lisan.engine.catalog import get_catalog_model
from lisan.engine.errors import ModelFileError
from lisan.engine.export import export_device_files


def read_vocabularies(model_directory):
    return json.loads(export_device_files(model_directory)["vocabulary.json"])


def test_exports_the_graphs_the_embedding_and_the_vocabulary(model_directory):
    assert list(export_device_files(model_directory)) == [
        "encoder.onnx",
        "decoder.onnx",
        "embedding.bin",
        "vocabulary.json",
    ]


def test_exports_a_separate_target_vocabulary(model_directory):
    assert read_vocabularies(model_directory)["target"] == {
        "pieces": ["▁three", "</s>", "▁two", "<unk>", "▁unused", "▁one"],
        "scores": [-1, -1, -1, -1, -1, -1],
        "types": [1, 3, 1, 2, 1, 1],
        "endId": 1,
        "normalization": {"trie": [], "replacements": {}},
    }


def test_exports_a_shared_vocabulary_once(turkish_models, session_resources):
    model_directory = session_resources.model_store.get_model_directory(get_catalog_model("en", "tr"))

    assert list(read_vocabularies(model_directory)) == ["source"]


def test_refuses_to_export_a_corrupt_model(model_directory):
    (model_directory / "encoder.onnx").write_bytes(b"")

    with pytest.raises(ModelFileError, match=r"encoder\.onnx is missing or corrupt"):
        export_device_files(model_directory)
