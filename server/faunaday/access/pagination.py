from dataclasses import dataclass
from typing import Annotated, Generic, TypeVar

from fastapi import Depends, Query
from sqlalchemy import Select

from faunaday.access.context import RequestContext
from faunaday.access.records import RecordT
from faunaday.core.schemas import ApiModel

MAX_PAGE_SIZE = 500

ItemT = TypeVar("ItemT", bound=ApiModel)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    after_version: int
    limit: int


async def get_page_request(
    cursor: Annotated[str | None, Query(pattern=r"^[0-9]{0,18}$")] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = 100,
) -> PageRequest:
    return PageRequest(after_version=int(cursor or 0), limit=limit)


PageQuery = Annotated[PageRequest, Depends(get_page_request)]


def fetch_page(
    context: RequestContext, statement: Select[RecordT], page: PageRequest, read_schema: type[ItemT]
) -> Page[ItemT]:
    """Page in sync_version order: a row edited between pages repeats, and is never skipped."""
    model: type[RecordT] = statement.column_descriptions[0]["entity"]
    records = context.db_session.scalars(
        statement.where(model.sync_version > page.after_version)
        .order_by(model.sync_version)
        .limit(page.limit + 1)
    ).all()
    page_records = records[: page.limit]
    return Page(
        items=[read_schema.model_validate(record) for record in page_records],
        next_cursor=str(page_records[-1].sync_version) if len(records) > page.limit else None,
    )
