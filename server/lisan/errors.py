"""The exception hierarchy. Every `LisanError` becomes a `{code, message}` response.

A message never contains the user's text. Errors that belong to one feature are defined in its package.
"""

from http import HTTPStatus
from typing import ClassVar


class LisanError(Exception):
    code: ClassVar[str]
    status_code: ClassVar[int]
    retry_after_seconds: int | None = None


class InvalidRequestError(LisanError):
    code = "invalid_request"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class InvalidInstallIdError(LisanError):
    code = "invalid_install_id"
    status_code = HTTPStatus.BAD_REQUEST


class UnknownLanguageError(InvalidRequestError):
    code = "unknown_language"
