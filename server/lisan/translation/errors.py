"""Errors of the translation routes."""

from lisan.errors import InvalidRequestError


class BlankTextError(InvalidRequestError):
    code = "blank_text"


class TextTooLongError(InvalidRequestError):
    code = "text_too_long"


class TooManyTextsError(InvalidRequestError):
    code = "too_many_texts"


class IdenticalLanguagesError(InvalidRequestError):
    code = "identical_languages"
