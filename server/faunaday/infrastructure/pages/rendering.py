from typing import Any

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, PrefixLoader, StrictUndefined

from faunaday.core.time import to_local_date, to_local_datetime
from faunaday.infrastructure.documents.letterhead import build_formats, build_letterhead
from faunaday.infrastructure.pages import formatting
from faunaday.infrastructure.pages.static_files import build_static_url

TEMPLATE_PACKAGES = {
    "pages": "faunaday.infrastructure.pages",
    "auth": "faunaday.identity.auth",
    "booking": "faunaday.online_booking",
    "reminders": "faunaday.client_mail.reminders",
    "support": "faunaday.support",
}

_templates = Environment(
    loader=PrefixLoader(
        {prefix: PackageLoader(package) for prefix, package in TEMPLATE_PACKAGES.items()}
    ),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_templates.globals.update(
    build_formats=build_formats,
    build_letterhead=build_letterhead,
    build_static_url=build_static_url,
)
_templates.filters.update(
    format_duration=formatting.format_duration,
    to_local_date=to_local_date,
    to_local_datetime=to_local_datetime,
)


def render_page(template_name: str, *, status_code: int = 200, **variables: Any) -> HTMLResponse:
    """template_name starts with a key of TEMPLATE_PACKAGES: "booking/times.html"."""
    content = _templates.get_template(template_name).render(variables)
    return HTMLResponse(content, status_code)
