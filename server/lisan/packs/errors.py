"""Errors of the pack routes."""

from http import HTTPStatus

from lisan.errors import LisanError


class PackNotFoundError(LisanError):
    code = "pack_not_found"
    status_code = HTTPStatus.NOT_FOUND


class InvalidRangeError(LisanError):
    code = "invalid_range"
    status_code = HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE

    def __init__(self, size_bytes: int) -> None:
        super().__init__(f"the Range header must name a byte range within the archive's {size_bytes} bytes")
        self._size_bytes = size_bytes

    @property
    def headers(self) -> dict[str, str]:
        return {"Content-Range": f"bytes */{self._size_bytes}"}
