from typing import Annotated

from fastapi import APIRouter, Query

from faunaday.core.dependencies import AppSettings
from faunaday.resources.contexts import MemberReadContext
from faunaday.sync import service, websocket
from faunaday.sync.schemas import ChangeFeedPage

MAX_FEED_PAGE_SIZE = 2000

router = APIRouter(tags=["sync"])
router.include_router(websocket.router)


@router.get("/sync/changes")
def list_changes(
    context: MemberReadContext,
    settings: AppSettings,
    cursor: Annotated[str | None, Query(max_length=500)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_FEED_PAGE_SIZE)] = 1000,
) -> ChangeFeedPage:
    return service.fetch_changes(context, settings, encoded_cursor=cursor, limit=limit)
