from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Generic, TypeVar

from fastapi import Depends, Query, Request
from sqlalchemy import Integer, Select, SQLColumnExpression, bindparam, select, tuple_

from faunaday.access.context import RequestContext
from faunaday.core.schemas import ApiModel, RecordRead
from faunaday.resources.records import RecordT
from faunaday.resources.serialisation import (
    ReadT,
    RowSelect,
    fetch_serialised_records,
    list_schema_columns,
)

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

    @property
    def bind_parameters(self) -> dict[str, int]:
        # The extra row shows that another page follows.
        return {"after_version": self.after_version, "limit": self.limit + 1}


async def get_page_request(
    request: Request,
    cursor: Annotated[str | None, Query(pattern=r"^[0-9]{0,18}$")] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = 100,
) -> PageRequest:
    has_filters = bool(request.query_params.keys() - {"cursor", "limit"})
    return PageRequest(after_version=int(cursor or 0), limit=limit, has_filters=has_filters)


PageQuery = Annotated[PageRequest, Depends(get_page_request)]


def fetch_page(
    context: RequestContext, statement: Select[RecordT], page: PageRequest, read_schema: type[ReadT]
) -> Page[ReadT]:
    page_statement = select_page_rows(statement, read_schema, has_filters=page.has_filters)
    records = fetch_serialised_records(context, read_schema, page_statement, page.bind_parameters)
    return Page(items=records[: page.limit], next_cursor=get_next_cursor(page, records))


def select_page_rows(
    statement: Select[RecordT],
    read_schema: type[RecordRead],
    *,
    has_filters: bool,
) -> RowSelect:
    """Order by sync_version, so that a row edited between pages repeats and is never skipped.

    The result takes PageRequest.bind_parameters.
    """
    model: type[RecordT] = statement.column_descriptions[0]["entity"]
    columns = list_schema_columns(model, read_schema)
    if not has_filters:
        return _limit_to_page(statement.with_only_columns(*columns), model.sync_version)

    # This pair identifies a row: an organisation allocates each sync_version once.
    keys = (model.org_id, model.sync_version)
    # To avoid a sort, SQLite would scan the whole sync_version index and ignore a filter's index.
    # No index matches the expression sync_version + 0.
    page_keys = _limit_to_page(statement.with_only_columns(*keys), model.sync_version + 0)
    # Only the keys of the matches are sorted, so a row outside the page is not read whole.
    return (
        select(*columns)
        .where(tuple_(*keys).in_(page_keys.correlate(None)))
        .order_by(model.sync_version)
    )


def _limit_to_page(statement: RowSelect, version: SQLColumnExpression[int]) -> RowSelect:
    return (
        statement.where(version > bindparam("after_version"))
        .order_by(version)
        .limit(bindparam("limit", type_=Integer))
    )


def get_next_cursor(page: PageRequest, records: Sequence[RecordRead]) -> str | None:
    return str(records[page.limit - 1].sync_version) if len(records) > page.limit else None
