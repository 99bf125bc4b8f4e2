"""The files that the app's JavaScript engine needs for one translation direction."""

import json
import struct
from pathlib import Path
from typing import Any

from sentencepiece.sentencepiece_model_pb2 import ModelProto  # type: ignore[attr-defined]

from lisan.engine.checksums import verify_checksums
from lisan.engine.store import (
    DECODER_FILE,
    EMBEDDING_FILE,
    ENCODER_FILE,
    SOURCE_VOCABULARY_FILE,
    TARGET_VOCABULARY_FILE,
)

DEVICE_VOCABULARY_FILE = "vocabulary.json"


def export_device_files(model_directory: Path) -> dict[str, bytes]:
    """Return the content of each file by its name. The same installed model always gives the same bytes."""
    verify_checksums(model_directory)
    files = {name: (model_directory / name).read_bytes() for name in (ENCODER_FILE, DECODER_FILE, EMBEDDING_FILE)}
    source_content = (model_directory / SOURCE_VOCABULARY_FILE).read_bytes()
    target_content = (model_directory / TARGET_VOCABULARY_FILE).read_bytes()
    vocabularies = {"source": _convert_vocabulary(source_content)}
    if target_content != source_content:
        vocabularies["target"] = _convert_vocabulary(target_content)
    files[DEVICE_VOCABULARY_FILE] = json.dumps(vocabularies, ensure_ascii=False, separators=(",", ":")).encode()
    return files


def _convert_vocabulary(content: bytes) -> dict[str, Any]:
    """Convert a serialized SentencePiece model to the JSON form that docs/engine.md describes."""
    model = ModelProto.FromString(content)
    pieces = [piece.piece for piece in model.pieces]
    return {
        "pieces": pieces,
        "scores": [piece.score for piece in model.pieces],
        "types": [piece.type for piece in model.pieces],
        "endId": pieces.index(model.trainer_spec.eos_piece),
        "normalization": _convert_character_map(model.normalizer_spec.precompiled_charsmap),
    }


def _convert_character_map(content: bytes) -> dict[str, Any]:
    """Split `content`: the trie's size in bytes, its 32-bit units, then the NUL-terminated replacements."""
    if not content:
        return {"trie": [], "replacements": {}}
    (trie_size,) = struct.unpack_from("<I", content)
    replacements = {}
    offset = 0
    for replacement in content[4 + trie_size : -1].split(b"\0"):
        replacements[offset] = replacement.decode()
        offset += len(replacement) + 1
    return {"trie": struct.unpack_from(f"<{trie_size // 4}I", content, 4), "replacements": replacements}
