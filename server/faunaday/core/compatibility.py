"""Checks on every request, for an app that is older or newer than this server."""

import re

from fastapi import Request
from fastapi.requests import HTTPConnection

from faunaday.config import VERSION_PATTERN
from faunaday.core.dependencies import AppSettings
from faunaday.core.errors import ApiError, InvalidFieldError

APP_VERSION_HEADER = "X-App-Version"


class UpgradeRequiredError(ApiError):
    status_code = 426


async def check_app_version(connection: HTTPConnection, settings: AppSettings) -> None:
    """A client that states no version, such as a script, is accepted."""
    app_version = connection.headers.get(APP_VERSION_HEADER, "")
    if not re.match(VERSION_PATTERN, app_version):
        return
    if _parse_version(app_version) < _parse_version(settings.minimum_app_version):
        raise UpgradeRequiredError(
            "app_update_required",
            f"app_version={app_version} is below minimum={settings.minimum_app_version}",
        )


async def reject_undeclared_body(connection: HTTPConnection) -> None:
    """FastAPI ignores the JSON body of a route that declares none, which would drop its fields."""
    is_json = connection.headers.get("Content-Type", "").startswith("application/json")
    if not isinstance(connection, Request) or not is_json:
        return
    route = connection.scope["route"]
    # A route that parses its own form describes it in openapi_extra.
    if route.body_field is not None or route.openapi_extra or not route.include_in_schema:
        return
    if b"".join((await connection.body()).split()) not in (b"", b"{}", b"null"):
        raise InvalidFieldError("body", "This operation has no body fields", code="unknown_field")


def _parse_version(version: str) -> tuple[int, ...]:
    return tuple(map(int, version.split(".")))
