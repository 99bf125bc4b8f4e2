"""The encoder graph and the one-step decoder graph. docs/engine.md lists their inputs and outputs."""

from pathlib import Path

import numpy as np
from onnx import TensorProto

from lisan.engine.graph_builder import Shape
from lisan.engine.layers import LayerBuilder
from lisan.engine.marian_reader import MarianConfig, MarianModel
from lisan.engine.output_layer import add_token_selection
from lisan.engine.store import DECODER_FILE, EMBEDDING_FILE, ENCODER_FILE


def write_graphs(model: MarianModel, output_directory: Path) -> None:
    """Write both graphs. The target embedding table is a file of its own, so that the graphs can share it."""
    (output_directory / EMBEDDING_FILE).write_bytes(model.target_embedding.values.tobytes())
    _build_encoder(model).write_file(output_directory / ENCODER_FILE)
    _build_decoder(model).write_file(output_directory / DECODER_FILE)


def _build_encoder(model: MarianModel) -> LayerBuilder:
    graph = LayerBuilder(model)
    source_ids = graph.add_input("source_ids", np.int32, ["batch", "source_length"])
    source_mask = graph.add_input("source_mask", np.int32, ["batch", "source_length"])

    if embedding := model.matrices.get("encoder_Wemb"):
        table = graph.add_constant(embedding.values, np.int8)
    else:
        embedding = model.target_embedding
        table = graph.add_external_constant(embedding.values, EMBEDDING_FILE)
    # A token's position is the number of unmasked tokens before it.
    float_mask = graph.add_node("Cast", source_mask, to=TensorProto.FLOAT)
    positions = graph.add_node("CumSum", float_mask, graph.add_constant(1, np.int64), exclusive=1)
    hidden = graph.add_position_encoding(
        graph.add_embedding(table, embedding.multiplier, source_ids),
        graph.add_node("Unsqueeze", positions, graph.add_constant([2], np.int64)),
    )

    for layer in range(1, model.config.encoder_depth + 1):
        prefix = f"encoder_l{layer}_self"
        keys, values = graph.add_attention_memory(hidden, prefix)
        hidden = graph.add_attention(hidden, keys, values, source_mask, prefix)
        hidden = graph.add_feed_forward(hidden, f"encoder_l{layer}_ffn")

    # The decoder's cross-attention keys and values are the same at every step, so they are computed here.
    for layer in range(1, model.config.decoder_depth + 1):
        keys, values = graph.add_attention_memory(hidden, f"decoder_l{layer}_context")
        graph.add_output(f"keys_{layer}", keys, np.float32, _get_memory_shape(model.config))
        graph.add_output(f"values_{layer}", values, np.float32, _get_memory_shape(model.config))
    return graph


def _build_decoder(model: MarianModel) -> LayerBuilder:
    graph = LayerBuilder(model)
    previous_ids = graph.add_input("previous_ids", np.int32, ["batch", 1])
    position = graph.add_input("position", np.float32, [1])
    source_mask = graph.add_input("source_mask", np.int32, ["batch", "source_length"])
    state_shape: Shape = ["batch", 1, model.config.embedding_size]

    embedding = model.target_embedding
    table = graph.add_external_constant(embedding.values, EMBEDDING_FILE)
    # Position 0 has no previous token: min(position, 1) zeroes its embedding.
    has_previous_token = graph.add_node("Min", position, graph.add_constant(1, np.float32))
    hidden = graph.add_embedding(table, embedding.multiplier, previous_ids)
    hidden = graph.add_position_encoding(graph.add_node("Mul", hidden, has_previous_token), position)

    for layer in range(1, model.config.decoder_depth + 1):
        state = graph.add_input(f"state_{layer}", np.float32, state_shape)
        keys = graph.add_input(f"keys_{layer}", np.float32, _get_memory_shape(model.config))
        values = graph.add_input(f"values_{layer}", np.float32, _get_memory_shape(model.config))
        hidden, next_state = graph.add_recurrent_unit(hidden, state, f"decoder_l{layer}_rnn")
        hidden = graph.add_attention(hidden, keys, values, source_mask, f"decoder_l{layer}_context")
        hidden = graph.add_feed_forward(hidden, f"decoder_l{layer}_ffn")
        graph.add_output(f"next_state_{layer}", next_state, np.float32, state_shape)

    next_ids = add_token_selection(graph, model, hidden, table)
    graph.add_output("next_ids", next_ids, np.int32, ["batch", 1])
    return graph


def _get_memory_shape(config: MarianConfig) -> Shape:
    return ["batch", config.head_count, "source_length", config.embedding_size // config.head_count]
