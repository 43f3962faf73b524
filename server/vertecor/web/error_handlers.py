"""Converts exceptions to `{code, message}` responses."""

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from vertecor.engine.decoding import ImageRefusedError
from vertecor.errors import ApiError, ErrorCode, ErrorResponse
from vertecor.logs import log_exception
from vertecor.validation import describe_validation_error

FRAMEWORK_ERROR_CODES = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.REQUEST_TOO_LARGE,
}


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message)
    return JSONResponse(body.model_dump(), error.code.status_code, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(ImageRefusedError)
    async def handle_refused_image(_: Request, error: ImageRefusedError) -> JSONResponse:
        return create_error_response(ApiError(ErrorCode(error.code.value), error.message))

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(_: Request, error: RequestValidationError) -> JSONResponse:
        message = describe_validation_error(error.errors()[0])
        return create_error_response(ApiError(ErrorCode.INVALID_REQUEST, message))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
        # The form parser spools an upload over 1 MB to the temporary directory.
        if isinstance(error.__cause__, OSError):
            log_exception("upload_spooling_failed", error.__cause__)
            return create_error_response(ApiError(ErrorCode.STORAGE_FULL))
        code = FRAMEWORK_ERROR_CODES.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return create_error_response(ApiError(code, headers=dict(error.headers or {})))

    @app.exception_handler(sqlalchemy_errors.OperationalError)
    @app.exception_handler(sqlalchemy_errors.TimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        log_exception("database_unavailable", error)
        return create_error_response(ApiError(ErrorCode.UNAVAILABLE))
