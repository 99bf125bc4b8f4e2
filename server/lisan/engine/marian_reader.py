"""A reader for Marian's binary model format, described in docs/engine.md."""

import io
import math
import struct
from dataclasses import dataclass
from typing import Literal

import numpy as np
import yaml
from numpy.typing import NDArray
from pydantic import BaseModel, Field, PositiveInt

from lisan.engine.errors import ModelFileError

FORMAT_VERSION = 1
FLOAT32_TYPE = 0x404
INT8_TYPE = 0x4101
CONFIG_ITEM_NAME = "special:model.yml"


class MarianConfig(BaseModel):
    embedding_size: PositiveInt = Field(alias="dim-emb")
    encoder_depth: PositiveInt = Field(alias="enc-depth")
    decoder_depth: PositiveInt = Field(alias="dec-depth")
    head_count: PositiveInt = Field(alias="transformer-heads")
    # The graphs implement only these variants of Marian's transformer.
    decoder_cell: Literal["ssru"] = Field(alias="dec-cell")
    activation: Literal["relu"] = Field(alias="transformer-ffn-activation")


@dataclass(frozen=True)
class QuantizedMatrix:
    """A weight is `value / multiplier`. The shape is (input, output), or (token, feature) for embeddings."""

    values: NDArray[np.int8]
    multiplier: float


@dataclass(frozen=True)
class MarianModel:
    config: MarianConfig
    vectors: dict[str, NDArray[np.float32]]
    matrices: dict[str, QuantizedMatrix]

    @property
    def target_embedding(self) -> QuantizedMatrix:
        return self.matrices[self._target_embedding_name]

    @property
    def output_activation_multiplier(self) -> float:
        """Marian quantizes every item with "Wemb" in its name, so this multiplier is a 1×1 matrix."""
        matrix = self.matrices[f"{self._target_embedding_name}_QuantMultA"]
        return matrix.values.item() / matrix.multiplier

    @property
    def _target_embedding_name(self) -> str:
        return "Wemb" if "Wemb" in self.matrices else "decoder_Wemb"


@dataclass(frozen=True)
class _Item:
    name: str
    type_code: int
    shape: tuple[int, ...]
    data: bytes


def read_marian_model(content: bytes, file_name: str) -> MarianModel:
    """Parse `content`, or raise a `ModelFileError` that names `file_name`."""
    try:
        items = _read_items(io.BytesIO(content))
        (config_item,) = (item for item in items if item.name == CONFIG_ITEM_NAME)
        return MarianModel(
            config=MarianConfig.model_validate(yaml.safe_load(config_item.data.partition(b"\0")[0])),
            vectors={item.name: _parse_vector(item) for item in items if item.type_code == FLOAT32_TYPE},
            matrices={item.name: _parse_matrix(item) for item in items if item.type_code == INT8_TYPE},
        )
    except (struct.error, ValueError, OverflowError, yaml.YAMLError) as error:
        raise ModelFileError(f"{file_name} is not a valid Marian model") from error


def _read_items(stream: io.BytesIO) -> list[_Item]:
    version, item_count = _read_integers(stream, "<2Q")
    if version != FORMAT_VERSION:
        raise ValueError(f"expected format version {FORMAT_VERSION}, found {version}")
    headers = [_read_integers(stream, "<4Q") for _ in range(item_count)]
    names = [_read_bytes(stream, name_length).rstrip(b"\0").decode() for name_length, _, _, _ in headers]
    shapes = [_read_integers(stream, f"<{rank}i") for _, _, rank, _ in headers]
    (padding_length,) = _read_integers(stream, "<Q")
    stream.seek(padding_length, io.SEEK_CUR)
    return [
        _Item(name, type_code, shape, _read_bytes(stream, data_length))
        for name, shape, (_, type_code, _, data_length) in zip(names, shapes, headers, strict=True)
    ]


def _read_bytes(stream: io.BytesIO, length: int) -> bytes:
    data = stream.read(length)
    if len(data) < length:
        raise ValueError(f"expected {length} bytes, found {len(data)}")
    return data


def _read_integers(stream: io.BytesIO, layout: str) -> tuple[int, ...]:
    return struct.unpack(layout, stream.read(struct.calcsize(layout)))


def _parse_vector(item: _Item) -> NDArray[np.float32]:
    return np.frombuffer(item.data, np.float32, math.prod(item.shape))


def _parse_matrix(item: _Item) -> QuantizedMatrix:
    row_count, column_count = item.shape
    values = np.frombuffer(item.data, np.int8, row_count * column_count)
    (multiplier,) = struct.unpack_from("<f", item.data, values.size)
    # Marian stores every matrix transposed, except the embedding tables.
    if item.name.endswith("Wemb"):
        return QuantizedMatrix(values.reshape(row_count, column_count), multiplier)
    return QuantizedMatrix(values.reshape(column_count, row_count).T, multiplier)
