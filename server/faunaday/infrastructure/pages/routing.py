from collections.abc import Callable, Coroutine
from typing import Annotated, Any

from fastapi import APIRouter, Depends, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import RedirectResponse
from fastapi.routing import APIRoute

from faunaday.core.errors import ApiError
from faunaday.core.forms import check_form_charset
from faunaday.infrastructure.pages.rendering import render_page


class PageRoute(APIRoute):
    """Renders a rejection as an HTML page instead of the API's error envelope."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except RequestValidationError:
                return render_page("pages/error.html", status_code=422, code="invalid_input")
            except ApiError as error:
                return render_page(
                    "pages/error.html", status_code=error.status_code, code=error.body.code
                )

        return handle_page_request


def create_page_router(prefix: str) -> APIRouter:
    return APIRouter(prefix=prefix, route_class=PageRoute, include_in_schema=False)


def redirect_to_page(path: str) -> RedirectResponse:
    return RedirectResponse(path, 303)


async def read_form_values(request: Request) -> dict[str, str]:
    check_form_charset(request)
    async with request.form(max_files=0) as form:
        return {name: value for name, value in form.items() if isinstance(value, str)}


# Not validated, so that a page can show invalid input again beside its error.
FormValues = Annotated[dict[str, str], Depends(read_form_values)]
