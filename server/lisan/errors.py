"""The exception hierarchy. Every `LisanError` becomes a `{code, message}` response.

A message never contains the user's text. Errors that belong to one feature are defined in its package.
"""

from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any, ClassVar


class LisanError(Exception):
    code: ClassVar[str]
    status_code: ClassVar[int]
    retry_after_seconds: int | None = None

    @property
    def headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.retry_after_seconds)} if self.retry_after_seconds else {}


class InvalidRequestError(LisanError):
    code = "invalid_request"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class InvalidInstallIdError(LisanError):
    code = "invalid_install_id"
    status_code = HTTPStatus.BAD_REQUEST


class UnknownLanguageError(InvalidRequestError):
    code = "unknown_language"


class RequestTooLargeError(LisanError):
    code = "request_too_large"
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class ImageTooLargeError(RequestTooLargeError):
    code = "image_too_large"


class RateLimitedError(LisanError):
    code = "rate_limited"
    status_code = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, message: str, retry_after_seconds: int) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class DatabaseUnavailableError(LisanError):
    code = "database_unavailable"
    status_code = HTTPStatus.SERVICE_UNAVAILABLE


class InternalError(LisanError):
    code = "internal_error"
    status_code = HTTPStatus.INTERNAL_SERVER_ERROR


def describe_validation_error(details: Sequence[Mapping[str, Any]]) -> str:
    """Return the field path and the reason of Pydantic's first error, without the input that Pydantic quotes."""
    field_path = ".".join(str(part) for part in details[0]["loc"])
    return f"{field_path or 'body'}: {details[0]['msg']}"
