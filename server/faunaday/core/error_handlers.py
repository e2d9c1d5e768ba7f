import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from faunaday.core.errors import ApiError
from faunaday.core.schemas import ErrorResponse

logger = logging.getLogger(__name__)

MAX_FIELD_ERRORS = 20


def create_error_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> Response:
    content = body.model_dump_json(by_alias=True, exclude_none=True)
    return Response(content, status_code, headers, media_type="application/json")


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        return create_error_response(error.status_code, error.body, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        field_errors = {}
        for detail in error.errors()[:MAX_FIELD_ERRORS]:
            source, *path = detail["loc"]
            field_errors[".".join(map(str, path)) or source] = detail["msg"]
        message = "; ".join(f"{name}: {reason}" for name, reason in field_errors.items())
        has_unknown_field = any(detail["type"] == "extra_forbidden" for detail in error.errors())
        code = "unknown_field" if has_unknown_field else "invalid_input"
        body = ErrorResponse(code=code, message=message, field_errors=field_errors)
        return create_error_response(422, body)

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> Response:
        code = (
            "content_too_large"
            if error.status_code == 413
            else HTTPStatus(error.status_code).name.lower()
        )
        return create_error_response(
            error.status_code, ErrorResponse(code=code, message=error.detail), error.headers
        )

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_request: Request, error: Exception) -> Response:
        logger.error("Database operation failed", exc_info=error)
        body = ErrorResponse(
            code="database_unavailable", message="The database is locked or unreachable"
        )
        return create_error_response(503, body, {"Retry-After": "2"})

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
        body = ErrorResponse(
            code="internal_error", message="Unhandled exception; see the server log"
        )
        return create_error_response(500, body)
