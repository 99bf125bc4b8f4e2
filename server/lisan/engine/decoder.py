"""Greedy decoding of token sequences with ONNX Runtime."""

from collections.abc import Sequence
from pathlib import Path
from typing import Any

import numpy as np
import onnxruntime
from numpy.typing import NDArray

from lisan.engine.batching import group_into_batches
from lisan.engine.store import DECODER_FILE, ENCODER_FILE

# An output may have at most `source length * MAX_LENGTH_FACTOR + MAX_LENGTH_MARGIN` tokens.
MAX_LENGTH_FACTOR = 3
MAX_LENGTH_MARGIN = 8
# The encoder spends as much on padding as on tokens, so its batches are small. A decoder step reads all of its
# weights to produce one token for each row, so its batches are large.
ENCODER_BATCH_TOKEN_COUNT = 128
DECODER_BATCH_TOKEN_COUNT = 2048

TokenIds = Sequence[int]
Tensors = dict[str, NDArray[Any]]


class GreedyDecoder:
    """Safe to call from several threads. Each call runs on the caller's thread and releases the GIL."""

    def __init__(self, model_directory: Path, end_token_id: int) -> None:
        self._encoder = _create_session(model_directory / ENCODER_FILE)
        self._decoder = _create_session(model_directory / DECODER_FILE)
        self._end_token_id = end_token_id
        self._memory_names = [output.name for output in self._encoder.get_outputs()]
        self._state_names = [tensor.name for tensor in self._decoder.get_inputs() if tensor.name.startswith("state_")]
        _, self._head_count, _, self._head_size = self._encoder.get_outputs()[0].shape

    def decode_sequences(self, sources: Sequence[TokenIds]) -> list[list[int]]:
        """Return the target token IDs of each sequence in `sources`, without the end token."""
        outputs: dict[int, list[int]] = {}
        for indexes in group_into_batches([len(source) for source in sources], DECODER_BATCH_TOKEN_COUNT):
            outputs.update(zip(indexes, self._decode_batch([sources[index] for index in indexes]), strict=True))
        return [outputs[index] for index in range(len(sources))]

    def _decode_batch(self, sources: Sequence[TokenIds]) -> list[list[int]]:
        inputs = self._create_initial_inputs(sources)
        outputs: list[list[int]] = [[] for _ in sources]
        length_limits = [len(source) * MAX_LENGTH_FACTOR + MAX_LENGTH_MARGIN for source in sources]
        source_indexes = np.arange(len(sources))
        position = 0

        while len(source_indexes) > 0:
            *states, next_ids = self._decoder.run(None, {**inputs, "position": np.array([position], np.float32)})
            inputs.update(zip(self._state_names, states, strict=True), previous_ids=next_ids)
            position += 1

            finished_rows = []
            for row, (index, (token_id,)) in enumerate(zip(source_indexes, next_ids.tolist(), strict=True)):
                if token_id == self._end_token_id or position > length_limits[index]:
                    finished_rows.append(row)
                else:
                    outputs[index].append(token_id)
            for row in reversed(finished_rows):
                inputs = {name: _remove_row(tensor, row) for name, tensor in inputs.items()}
                source_indexes = _remove_row(source_indexes, row)
        return outputs

    def _create_initial_inputs(self, sources: Sequence[TokenIds]) -> Tensors:
        """Return the decoder's inputs that have one row for each source."""
        state_shape = (len(sources), 1, self._head_count * self._head_size)
        return {
            "source_mask": _pad_sources(sources)["source_mask"],
            "previous_ids": np.zeros((len(sources), 1), np.int32),
            **self._encode_sources(sources),
            **{name: np.zeros(state_shape, np.float32) for name in self._state_names},
        }

    def _encode_sources(self, sources: Sequence[TokenIds]) -> Tensors:
        lengths = [len(source) for source in sources]
        memory_shape = (len(sources), self._head_count, max(lengths), self._head_size)
        memory = {name: np.zeros(memory_shape, np.float32) for name in self._memory_names}
        for rows in group_into_batches(lengths, ENCODER_BATCH_TOKEN_COUNT):
            outputs = self._encoder.run(None, _pad_sources([sources[row] for row in rows]))
            for name, output in zip(self._memory_names, outputs, strict=True):
                memory[name][rows, :, : output.shape[2]] = output
        return memory


def _pad_sources(sources: Sequence[TokenIds]) -> Tensors:
    source_ids = np.zeros((len(sources), max(map(len, sources))), np.int32)
    source_mask = np.zeros_like(source_ids)
    for row, source in enumerate(sources):
        source_ids[row, : len(source)] = source
        source_mask[row, : len(source)] = 1
    return {"source_ids": source_ids, "source_mask": source_mask}


def _remove_row(tensor: NDArray[Any], row: int) -> NDArray[Any]:
    """Overwrite `row` with the last row, so that the other rows are not copied."""
    tensor[row] = tensor[-1]
    return tensor[:-1]


def _create_session(graph_path: Path) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    # Concurrent requests use the other cores.
    options.intra_op_num_threads = 1
    # ONNX Runtime would keep a memory plan for every input shape that it has seen.
    options.enable_mem_pattern = False
    return onnxruntime.InferenceSession(graph_path, options, providers=["CPUExecutionProvider"])
