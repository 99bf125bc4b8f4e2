"""Greedy decoding of a batch of token sequences with ONNX Runtime."""

from collections.abc import Sequence
from pathlib import Path
from typing import Any

import numpy as np
import onnxruntime
from numpy.typing import NDArray

from lisan.engine.store import DECODER_FILE, ENCODER_FILE

# An output may have at most `source length * MAX_LENGTH_FACTOR + MAX_LENGTH_MARGIN` tokens.
MAX_LENGTH_FACTOR = 3
MAX_LENGTH_MARGIN = 8


class GreedyDecoder:
    """Safe to call from several threads. Each call runs on the caller's thread and releases the GIL."""

    def __init__(self, model_directory: Path, end_token_id: int) -> None:
        self._encoder = _create_session(model_directory / ENCODER_FILE)
        self._decoder = _create_session(model_directory / DECODER_FILE)
        self._end_token_id = end_token_id
        self._memory_names = [output.name for output in self._encoder.get_outputs()]
        state_inputs = [tensor for tensor in self._decoder.get_inputs() if tensor.name.startswith("state_")]
        self._state_names = [tensor.name for tensor in state_inputs]
        self._state_size: int = state_inputs[0].shape[-1]

    def decode_batch(self, sources: Sequence[Sequence[int]]) -> list[list[int]]:
        """Return the target token IDs of each sequence in `sources`, without the end token."""
        inputs = self._create_initial_inputs(sources)
        outputs: list[list[int]] = [[] for _ in sources]
        length_limits = [len(source) * MAX_LENGTH_FACTOR + MAX_LENGTH_MARGIN for source in sources]
        source_indexes = list(range(len(sources)))
        position = 0

        while source_indexes:
            *states, next_ids = self._decoder.run(None, {**inputs, "position": np.array([position], np.float32)})
            inputs.update(zip(self._state_names, states, strict=True), previous_ids=next_ids)
            position += 1

            unfinished_rows = []
            for row, (token_id,) in enumerate(next_ids.tolist()):
                if token_id != self._end_token_id and position <= length_limits[source_indexes[row]]:
                    outputs[source_indexes[row]].append(token_id)
                    unfinished_rows.append(row)
            if len(unfinished_rows) < len(source_indexes):
                inputs = {name: tensor[unfinished_rows] for name, tensor in inputs.items()}
                source_indexes = [source_indexes[row] for row in unfinished_rows]
        return outputs

    def _create_initial_inputs(self, sources: Sequence[Sequence[int]]) -> dict[str, NDArray[Any]]:
        """Run the encoder, and return the decoder's inputs that have one row for each source."""
        source_ids = np.zeros((len(sources), max(map(len, sources))), np.int32)
        source_mask = np.zeros_like(source_ids)
        for row, source in enumerate(sources):
            source_ids[row, : len(source)] = source
            source_mask[row, : len(source)] = 1
        memory = self._encoder.run(None, {"source_ids": source_ids, "source_mask": source_mask})
        return {
            "source_mask": source_mask,
            "previous_ids": np.zeros((len(sources), 1), np.int32),
            **dict(zip(self._memory_names, memory, strict=True)),
            **dict.fromkeys(self._state_names, np.zeros((len(sources), 1, self._state_size), np.float32)),
        }


def _create_session(graph_path: Path) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    # Concurrent requests use the other cores.
    options.intra_op_num_threads = 1
    return onnxruntime.InferenceSession(graph_path, options, providers=["CPUExecutionProvider"])
