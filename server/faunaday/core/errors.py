from typing import ClassVar

from faunaday.core.schemas import Conflict, ErrorResponse

# The WebSocket equivalent of status 401.
UNAUTHORISED_CLOSE_CODE = 4401


class ApiError(Exception):
    """A rejection. `code` selects the app's user-facing text; `message` is for developers."""

    status_code: ClassVar[int]

    def __init__(
        self,
        code: str,
        message: str,
        *,
        field_errors: dict[str, str] | None = None,
        conflicts: list[Conflict] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.headers = headers
        self.body = ErrorResponse(
            code=code, message=message, field_errors=field_errors, conflicts=conflicts
        )

    def __reduce__(self) -> tuple[object, ...]:
        """Lets a subprocess raise it. By default, pickle would call __init__ with message alone."""
        return Exception.__new__, (type(self), *self.args), vars(self)


class UnauthorisedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class ContentTooLargeError(ApiError):
    status_code = 413


class UnsupportedMediaTypeError(ApiError):
    status_code = 415


class InvalidInputError(ApiError):
    status_code = 422


class InvalidFieldError(InvalidInputError):
    def __init__(self, field_name: str, message: str, *, code: str = "invalid_input") -> None:
        """field_name is the camelCase name that the request used."""
        super().__init__(code, message, field_errors={field_name: message})


class RateLimitError(ApiError):
    status_code = 429


class ServiceUnavailableError(ApiError):
    status_code = 503
