"""Errors of model installation and loading."""

from http import HTTPStatus

from lisan.errors import LisanError


class ModelPreparingError(LisanError):
    code = "model_preparing"
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    retry_after_seconds = 2


class LanguageUnavailableError(LisanError):
    code = "language_unavailable"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class ModelFileError(LanguageUnavailableError):
    """A model file is missing, cannot be downloaded, or has unexpected content."""
