"""The decoder's output layer, which is the largest matrix product of a translation."""

import math

import numpy as np
from numpy.typing import NDArray

from lisan.engine.layers import LayerBuilder
from lisan.engine.marian_reader import MarianModel

# Training leaves the output bias of a target-language token near zero, and pushes that of a token which occurs
# only in the source language to about -25. Such tokens do not win, so their logits are not computed.
MIN_CANDIDATE_BIAS = -18
ARGMAX_BLOCK_SIZE = 256


def add_token_selection(graph: LayerBuilder, model: MarianModel, hidden: str, embedding_table: str) -> str:
    """Return the ID of each row's most probable token, with the shape (batch, 1)."""
    biases = model.vectors["decoder_ff_logit_out_b"]
    candidate_ids = _list_candidate_ids(biases)
    candidates = graph.add_constant(candidate_ids, np.int32)
    logits = graph.add_quantized_product(
        hidden,
        hidden_multiplier=model.output_activation_multiplier,
        weights=graph.add_node("Transpose", graph.add_node("Gather", embedding_table, candidates)),
        weight_multiplier=model.target_embedding.multiplier,
        bias=graph.add_constant(biases[candidate_ids], np.float32),
    )
    return graph.add_node("Gather", candidates, _add_argmax(graph, logits))


def _list_candidate_ids(biases: NDArray[np.float32]) -> NDArray[np.intp]:
    """Return the tokens that the model can select. The first ones are repeated to fill the last block."""
    token_ids = np.flatnonzero(biases > MIN_CANDIDATE_BIAS)
    return np.resize(token_ids, math.ceil(len(token_ids) / ARGMAX_BLOCK_SIZE) * ARGMAX_BLOCK_SIZE)


def _add_argmax(graph: LayerBuilder, logits: str) -> str:
    """Find the best block, then the best index in it: ONNX Runtime vectorizes ReduceMax, but not ArgMax."""
    blocks = graph.add_node("Reshape", logits, graph.add_constant([0, -1, ARGMAX_BLOCK_SIZE], np.int64))
    block_index = graph.add_node("ArgMax", graph.add_node("ReduceMax", blocks, axes=[2], keepdims=0), axis=1)
    offset = graph.add_node("ArgMax", graph.add_node("GatherND", blocks, block_index, batch_dims=1), axis=1)
    block_start = graph.add_node("Mul", block_index, graph.add_constant(ARGMAX_BLOCK_SIZE, np.int64))
    return graph.add_node("Add", block_start, offset)
