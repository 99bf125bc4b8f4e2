"""The checksums of an installed model. ONNX Runtime would load damaged weights without an error."""

import hashlib
from pathlib import Path

from lisan.engine.errors import ModelFileError
from lisan.engine.store import MODEL_FILES

# The format is that of the sha256sum command.
CHECKSUM_FILE = "SHA256SUMS"


def write_checksums(model_directory: Path) -> None:
    lines = [_compute_checksum_line(model_directory / name) for name in MODEL_FILES]
    (model_directory / CHECKSUM_FILE).write_bytes(b"".join(lines))


def find_corrupt_file(model_directory: Path) -> str | None:
    """Return the name of the first file that is missing or differs from its checksum."""
    if not (model_directory / CHECKSUM_FILE).is_file():
        return CHECKSUM_FILE
    expected_lines = (model_directory / CHECKSUM_FILE).read_bytes().splitlines(keepends=True)
    for name in MODEL_FILES:
        path = model_directory / name
        if not path.is_file() or _compute_checksum_line(path) not in expected_lines:
            return name
    return None


def verify_checksums(model_directory: Path) -> None:
    if name := find_corrupt_file(model_directory):
        raise ModelFileError(f"{model_directory.name}/{name} is missing or corrupt: `lisan install-models` repairs it")


def _compute_checksum_line(path: Path) -> bytes:
    with path.open("rb") as stream:
        return f"{hashlib.file_digest(stream, 'sha256').hexdigest()}  {path.name}\n".encode()
