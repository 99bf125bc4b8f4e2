"""Errors of the translation routes."""

from http import HTTPStatus

from lisan.errors import InvalidRequestError, LisanError


class BlankTextError(InvalidRequestError):
    code = "blank_text"


class TextTooLongError(InvalidRequestError):
    code = "text_too_long"


class TooManyTextsError(InvalidRequestError):
    code = "too_many_texts"


class IdenticalLanguagesError(InvalidRequestError):
    code = "identical_languages"


class MessageTooLargeError(LisanError):
    code = "message_too_large"
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class IdleTimeoutError(LisanError):
    code = "idle_timeout"
    status_code = HTTPStatus.REQUEST_TIMEOUT
