"""The origin of the catalog's files: an HTTP server or a directory."""

from pathlib import Path
from typing import Protocol

import httpx

from lisan.engine.catalog import CatalogFile, CatalogModel
from lisan.engine.errors import ModelFileError

DOWNLOAD_TIMEOUT = httpx.Timeout(30, connect=5)


class ModelSource(Protocol):
    def offers_model(self, model: CatalogModel) -> bool:
        """Tell, without a network request, whether the source is expected to have the files of `model`."""

    def read_file(self, file: CatalogFile) -> bytes:
        """Return the compressed content of `file`, or raise `ModelFileError`."""


class DirectoryModelSource:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def offers_model(self, model: CatalogModel) -> bool:
        return all((self._directory / file.path).is_file() for file in model.files.values())

    def read_file(self, file: CatalogFile) -> bytes:
        try:
            return (self._directory / file.path).read_bytes()
        except OSError as error:
            raise ModelFileError(f"cannot read {file.path}: {error.strerror}") from error


class HttpModelSource:
    def __init__(self, base_url: str) -> None:
        self._base_url = base_url.rstrip("/")

    def offers_model(self, model: CatalogModel) -> bool:
        return True

    def read_file(self, file: CatalogFile) -> bytes:
        url = f"{self._base_url}/{file.path}"
        try:
            with httpx.stream("GET", url, timeout=DOWNLOAD_TIMEOUT, follow_redirects=True) as response:
                # Raw bytes stay compressed even if the host labels a .gz file with Content-Encoding.
                return b"".join(response.raise_for_status().iter_raw())
        except httpx.HTTPStatusError as error:
            # The error's own message repeats the URL, which may hold credentials.
            raise ModelFileError(f"cannot download {file.path}: HTTP status {error.response.status_code}") from None
        except httpx.HTTPError as error:
            raise ModelFileError(f"cannot download {file.path}: {error}") from error


def create_model_source(location: str) -> ModelSource:
    if location.startswith(("http://", "https://")):
        return HttpModelSource(location)
    return DirectoryModelSource(Path(location))
