from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Generic, TypeVar

from fastapi import Depends, Query, Request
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
    # Decides the query plan, never the result.
    has_filters: bool


async def get_page_request(
    request: Request,
    cursor: Annotated[str | None, Query(pattern=r"^[0-9]{0,18}$")] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = 100,
) -> PageRequest:
    has_filters = bool(request.query_params.keys() - {"cursor", "limit"})
    return PageRequest(after_version=int(cursor or 0), limit=limit, has_filters=has_filters)


PageQuery = Annotated[PageRequest, Depends(get_page_request)]


def fetch_page(
    context: RequestContext, statement: Select[RecordT], page: PageRequest, read_schema: type[ItemT]
) -> Page[ItemT]:
    records = fetch_next_records(context, statement, page)
    page_records = records[: page.limit]
    return Page(
        items=[read_schema.model_validate(record) for record in page_records],
        next_cursor=str(page_records[-1].sync_version) if len(records) > page.limit else None,
    )


def fetch_next_records(
    context: RequestContext, statement: Select[RecordT], page: PageRequest
) -> Sequence[RecordT]:
    """Return up to page.limit + 1 records; the extra one shows that another page follows.

    They are in sync_version order: a row edited between pages repeats, and is never skipped.
    """
    model: type[RecordT] = statement.column_descriptions[0]["entity"]
    # To avoid a sort, SQLite would scan the whole sync_version index and ignore a filter's index.
    # No index matches the expression sync_version + 0.
    version = model.sync_version + 0 if page.has_filters else model.sync_version
    return context.db_session.scalars(
        statement.where(version > page.after_version).order_by(version).limit(page.limit + 1)
    ).all()
