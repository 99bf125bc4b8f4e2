"""Conversion of exceptions to the API's one error shape."""

from collections.abc import Mapping
from http import HTTPStatus

import sqlalchemy.exc
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from lisan.errors import DatabaseUnavailableError, InvalidRequestError, LisanError, describe_validation_error
from lisan.schemas import CamelCaseModel


class ErrorResponse(CamelCaseModel):
    code: str
    message: str


def convert_error_to_response(error: LisanError) -> JSONResponse:
    return _create_error_response(error.status_code, error.code, str(error), error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(LisanError)
    async def handle_lisan_error(_request: Request, error: LisanError) -> JSONResponse:
        return convert_error_to_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        # FastAPI's default response repeats the input, which may be the user's text.
        return convert_error_to_response(InvalidRequestError(describe_validation_error(error.errors())))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI wraps an error that is raised while it reads the body, such as that of the body limit.
        if isinstance(error.__cause__, LisanError):
            return convert_error_to_response(error.__cause__)
        if error.status_code == HTTPStatus.BAD_REQUEST:
            return convert_error_to_response(InvalidRequestError("the request body cannot be parsed"))
        code = HTTPStatus(error.status_code).name.lower()
        return _create_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(sqlalchemy.exc.OperationalError)
    @app.exception_handler(sqlalchemy.exc.TimeoutError)
    async def handle_database_error(_request: Request, _error: Exception) -> JSONResponse:
        return convert_error_to_response(DatabaseUnavailableError("the database is not reachable"))


def _create_error_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None
) -> JSONResponse:
    return JSONResponse(ErrorResponse(code=code, message=message).model_dump(), status_code, headers)
