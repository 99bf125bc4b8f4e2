"""Errors of the exchange rates."""

from http import HTTPStatus

from lisan.errors import LisanError


class RatesUnavailableError(LisanError):
    code = "rates_unavailable"
    status_code = HTTPStatus.SERVICE_UNAVAILABLE


class RateFeedError(RatesUnavailableError):
    """The feed cannot be reached, or its response must not be stored."""
