"""Errors of `POST /ocr`."""

from http import HTTPStatus

from lisan.errors import InvalidRequestError, LisanError


class UnsupportedImageError(LisanError):
    code = "unsupported_image"
    status_code = HTTPStatus.UNSUPPORTED_MEDIA_TYPE


class TooManyPixelsError(InvalidRequestError):
    code = "image_too_many_pixels"


class TruncatedImageError(InvalidRequestError):
    code = "image_truncated"


class OcrLanguageUnavailableError(InvalidRequestError):
    code = "ocr_language_unavailable"
