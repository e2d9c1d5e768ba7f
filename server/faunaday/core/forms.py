"""Helpers for the routes that parse their own form body."""

from collections.abc import Mapping
from typing import TypeVar

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from python_multipart.multipart import parse_options_header
from starlette.datastructures import UploadFile

from faunaday.core.errors import UnsupportedMediaTypeError
from faunaday.core.schemas import ApiModel

_SUPPORTED_CHARSETS = (b"utf-8", b"utf8", b"us-ascii", b"iso-8859-1")

SchemaT = TypeVar("SchemaT", bound=ApiModel)


def check_form_charset(request: Request) -> None:
    """Starlette decodes with any Python codec, and some raise or produce lone surrogates."""
    _, parameters = parse_options_header(request.headers.get("Content-Type"))
    charset = parameters.get(b"charset", b"utf-8").lower()
    if charset not in _SUPPORTED_CHARSETS:
        raise UnsupportedMediaTypeError(
            "unsupported_media_type", "The Content-Type of a form must have charset=utf-8"
        )


def validate_form_fields(schema: type[SchemaT], fields: Mapping[str, object]) -> SchemaT:
    """Invalid fields give the same response as in a JSON body."""
    values = {name: value for name, value in fields.items() if not isinstance(value, UploadFile)}
    try:
        return schema.model_validate(values)
    except ValidationError as error:
        details = [{**detail, "loc": ("body", *detail["loc"])} for detail in error.errors()]
        raise RequestValidationError(details) from error
