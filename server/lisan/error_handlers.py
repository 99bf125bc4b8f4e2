"""Conversion of exceptions to the API's one error shape."""

from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from lisan.errors import InvalidRequestError, LisanError
from lisan.schemas import CamelCaseModel


class ErrorResponse(CamelCaseModel):
    code: str
    message: str


def create_error_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(ErrorResponse(code=code, message=message).model_dump(), status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(LisanError)
    async def handle_lisan_error(_request: Request, error: LisanError) -> JSONResponse:
        headers = {"Retry-After": str(error.retry_after_seconds)} if error.retry_after_seconds else None
        return create_error_response(error.status_code, error.code, str(error), headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
        # FastAPI's default response repeats the input, which may be the user's text.
        first_error = error.errors()[0]
        field_path = ".".join(str(part) for part in first_error["loc"])
        return await handle_lisan_error(request, InvalidRequestError(f"{field_path}: {first_error['msg']}"))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return create_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return create_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", "the request failed")
