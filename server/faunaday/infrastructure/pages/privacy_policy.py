from fastapi import Response
from fastapi.responses import RedirectResponse

from faunaday.core.dependencies import AppSettings
from faunaday.infrastructure.pages.rendering import render_page
from faunaday.infrastructure.pages.routing import create_page_router

router = create_page_router("/privacy")


@router.get("")
async def show_privacy_policy(settings: AppSettings) -> Response:
    if settings.privacy_policy_url:
        return RedirectResponse(settings.privacy_policy_url)
    return render_page("pages/privacy_policy.html")
