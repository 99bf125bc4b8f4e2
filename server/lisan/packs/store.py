"""The directory of pack archives: `<lang_pair>/<sha256>.zip`."""

import hashlib
import io
import os
import stat
from collections.abc import Mapping
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from filelock import BaseFileLock, FileLock

COMPRESSION_LEVEL = 6
ENTRY_MODE = stat.S_IFREG | 0o644


class PackStore:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def get_archive_path(self, lang_pair: str, sha256: str) -> Path:
        return self.directory / lang_pair / f"{sha256}.zip"

    def has_archive(self, lang_pair: str, sha256: str) -> bool:
        """An archive is published by one rename, so it is complete if it exists."""
        return self.get_archive_path(lang_pair, sha256).is_file()

    def lock_pack(self, lang_pair: str) -> BaseFileLock:
        """Return the lock that writers of `lang_pair` hold. The system releases it when its process dies."""
        (self.directory / lang_pair).mkdir(parents=True, exist_ok=True)
        return FileLock(self.directory / f".{lang_pair}.lock")

    def write_archive(self, lang_pair: str, archive: bytes) -> str:
        """Publish `archive` atomically and return its SHA-256."""
        sha256 = hashlib.sha256(archive).hexdigest()
        # The file exists if a previous build was killed; it is overwritten.
        staging_path = self.directory / lang_pair / "staging"
        with staging_path.open("wb") as stream:
            stream.write(archive)
            stream.flush()
            os.fsync(stream.fileno())
        staging_path.replace(self.get_archive_path(lang_pair, sha256))
        return sha256

    def delete_other_files(self, lang_pair: str, sha256: str) -> None:
        """Delete the superseded archives of `lang_pair`, and what a killed build left."""
        current_path = self.get_archive_path(lang_pair, sha256)
        for path in current_path.parent.iterdir():
            if path != current_path:
                path.unlink()


def create_archive(files: Mapping[str, bytes]) -> bytes:
    """Return a zip archive whose bytes depend on `files` only: the order, timestamps and modes are fixed."""
    buffer = io.BytesIO()
    with ZipFile(buffer, "w") as archive:
        for name in sorted(files):
            entry = ZipInfo(name)
            entry.external_attr = ENTRY_MODE << 16
            archive.writestr(entry, files[name], ZIP_DEFLATED, COMPRESSION_LEVEL)
    return buffer.getvalue()
