"""Each role has its own cookie, so that one browser can hold a chat and the inbox."""

from urllib.parse import urlsplit

from fastapi import Response
from fastapi.requests import HTTPConnection

from faunaday.config import Settings
from faunaday.core.dependencies import AppSettings
from faunaday.core.errors import ForbiddenError
from faunaday.models.support_message import SupportRole
from faunaday.support.sessions import SESSION_LIFETIME

_COOKIE_NAMES = {SupportRole.USER: "support_user", SupportRole.AGENT: "support_agent"}


def get_session_token(connection: HTTPConnection, role: SupportRole) -> str:
    return connection.cookies.get(_COOKIE_NAMES[role], "")


def set_session_cookie(
    response: Response, settings: Settings, *, role: SupportRole, token: str
) -> None:
    response.set_cookie(
        _COOKIE_NAMES[role],
        token,
        max_age=int(SESSION_LIFETIME.total_seconds()),
        path="/support",
        secure=settings.public_url.startswith("https://"),
        httponly=True,
        # "strict" would omit the cookie when the page is opened from the app or from mail.
        samesite="lax",
    )


def check_origin(connection: HTTPConnection, settings: AppSettings) -> None:
    """Reject a form or a WebSocket from another site's page, which could carry our cookie."""
    public_url = urlsplit(settings.public_url)
    hosts = (public_url.netloc, connection.headers.get("host"))
    origin = connection.headers.get("origin")
    if origin not in [f"{public_url.scheme}://{host}" for host in hosts]:
        raise ForbiddenError("permission_denied", f"Origin={origin} is not this server")
