from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Generic, TypeVar

from fastapi import Depends, Query
from sqlalchemy import Select

from faunaday.access.context import RequestContext
from faunaday.core.schemas import ApiModel, RecordRead
from faunaday.resources.records import RecordT
from faunaday.resources.serialisation import ReadT, serialise_record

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
    context: RequestContext, statement: Select[RecordT], page: PageRequest, read_schema: type[ReadT]
) -> Page[ReadT]:
    records = fetch_page_records(context, statement, page, read_schema)
    return Page(items=records[: page.limit], next_cursor=get_next_cursor(page, records))


def fetch_page_records(
    context: RequestContext, statement: Select[RecordT], page: PageRequest, read_schema: type[ReadT]
) -> list[ReadT]:
    """Return up to page.limit + 1 records. The extra record indicates that another page follows.

    The order is sync_version, so a row that is edited between pages repeats and is never skipped.
    """
    model: type[RecordT] = statement.column_descriptions[0]["entity"]
    records = context.db_session.scalars(
        statement.where(model.sync_version > page.after_version)
        .order_by(model.sync_version)
        .limit(page.limit + 1)
    )
    return [serialise_record(context, record, read_schema) for record in records]


def get_next_cursor(page: PageRequest, records: Sequence[RecordRead]) -> str | None:
    return str(records[page.limit - 1].sync_version) if len(records) > page.limit else None
