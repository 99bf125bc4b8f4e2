import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from hypothesis.extra.numpy import array_shapes, arrays

from lisan.engine.errors import ModelFileError
from lisan.engine.marian_reader import read_marian_model
from tests.engine.generated_models import create_config_item, create_matrix_item, create_vector_item, serialize_model

seeded = settings(derandomize=True, database=None, deadline=None, max_examples=300)
ERROR_MESSAGE = "model.bin is not a valid Marian model"
CONTENT = serialize_model(
    {
        "Wemb": (0x4101, (2, 3), bytes([1, 2, 3, 4, 5, 6]) + b"\x00\x00\x00\x40"),
        "Wemb_QuantMultA": create_matrix_item([[127]], 15.875),
        "layer_W": (0x4101, (2, 3), bytes([1, 2, 3, 4, 5, 255]) + b"\x00\x00\x00\x3f"),
        "layer_b": create_vector_item([0.5, -2]),
    }
)


def test_reads_the_network_dimensions():
    config = read_marian_model(CONTENT, "model.bin").config

    assert (config.embedding_size, config.encoder_depth, config.decoder_depth, config.head_count) == (32, 1, 1, 4)


def test_reads_a_vector_without_its_padding():
    assert read_marian_model(CONTENT, "model.bin").vectors["layer_b"].tolist() == [0.5, -2]


def test_transposes_a_weight_matrix():
    matrix = read_marian_model(CONTENT, "model.bin").matrices["layer_W"]

    assert (matrix.values.tolist(), matrix.multiplier) == ([[1, 3, 5], [2, 4, -1]], 0.5)


def test_does_not_transpose_an_embedding_table():
    assert read_marian_model(CONTENT, "model.bin").target_embedding.values.tolist() == [[1, 2, 3], [4, 5, 6]]


def test_dequantizes_the_output_activation_multiplier():
    assert read_marian_model(CONTENT, "model.bin").output_activation_multiplier == 8


def test_refuses_another_format_version():
    with pytest.raises(ModelFileError, match=ERROR_MESSAGE):
        read_marian_model(b"\x02" + CONTENT[1:], "model.bin")


@pytest.mark.parametrize("overrides", [{"dec-cell": "gru"}, {"transformer-ffn-activation": "swish"}, {"dim-emb": 0}])
def test_refuses_an_unsupported_network(overrides):
    with pytest.raises(ModelFileError, match=ERROR_MESSAGE):
        read_marian_model(serialize_model({"special:model.yml": create_config_item(overrides)}), "model.bin")


@seeded
@given(
    values=arrays(np.int8, array_shapes(min_dims=2, max_dims=2, max_side=20)), multiplier=st.floats(1, 500, width=32)
)
def test_reads_back_any_matrix(values, multiplier):
    content = serialize_model({"layer_W": create_matrix_item(values, multiplier)})

    matrix = read_marian_model(content, "model.bin").matrices["layer_W"]

    assert (matrix.values.tolist(), matrix.multiplier) == (values.tolist(), multiplier)


@seeded
@given(st.binary() | st.integers(0, len(CONTENT) - 1).map(lambda length: CONTENT[:length]))
def test_refuses_arbitrary_bytes_and_any_truncation_by_name(content):
    with pytest.raises(ModelFileError, match=ERROR_MESSAGE):
        read_marian_model(content, "model.bin")


@settings(seeded, max_examples=2000)
@given(offset=st.integers(0, len(CONTENT) - 1), replacement=st.binary(min_size=1, max_size=8))
def test_raises_only_its_own_error_for_overwritten_bytes(offset, replacement):
    try:
        read_marian_model(CONTENT[:offset] + replacement + CONTENT[offset + len(replacement) :], "model.bin")
    except ModelFileError as error:
        assert str(error) == ERROR_MESSAGE
