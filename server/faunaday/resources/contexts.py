"""Opens the transaction of a request, for a caller who satisfies an access rule."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated, Any

from fastapi import Depends

from faunaday.access.authorisation import authorise_caller
from faunaday.access.context import Caller, RequestContext
from faunaday.access.dependencies import CurrentCaller
from faunaday.core import access_rules
from faunaday.core.access_rules import AccessRule
from faunaday.core.database import Database
from faunaday.core.dependencies import ReadDatabase, WriteDatabase
from faunaday.core.sync_versions import lock_organisation, set_writer_id
from faunaday.resources.idempotency import raise_if_replayed


@contextmanager
def open_read_context(
    database: Database, caller: Caller, rule: AccessRule
) -> Iterator[RequestContext]:
    with database.begin_read() as db_session:
        yield authorise_caller(db_session, caller, rule)


@contextmanager
def open_write_context(
    database: Database, caller: Caller, rule: AccessRule
) -> Iterator[RequestContext]:
    """Lock the organisation, check access, then check the Idempotency-Key. Commits on exit."""
    with database.begin_write() as db_session:
        lock_organisation(db_session, caller.org_id)
        context = authorise_caller(db_session, caller, rule)
        raise_if_replayed(context)
        set_writer_id(db_session, caller.claims.auth_session_id)
        yield context


def require_read_access(rule: AccessRule) -> Any:
    def provide_context(caller: CurrentCaller, database: ReadDatabase) -> Iterator[RequestContext]:
        with open_read_context(database, caller, rule) as context:
            yield context

    return Depends(provide_context, scope="function")


def require_write_access(rule: AccessRule) -> Any:
    def provide_context(caller: CurrentCaller, database: WriteDatabase) -> Iterator[RequestContext]:
        with open_write_context(database, caller, rule) as context:
            yield context

    # scope="function" commits the transaction before the response is sent.
    return Depends(provide_context, scope="function")


MemberReadContext = Annotated[RequestContext, require_read_access(access_rules.MEMBER_ACCESS)]
MemberWriteContext = Annotated[RequestContext, require_write_access(access_rules.MEMBER_ACCESS)]
ManagerWriteContext = Annotated[RequestContext, require_write_access(access_rules.MANAGER_ACCESS)]
OwnerReadContext = Annotated[RequestContext, require_read_access(access_rules.OWNER_ACCESS)]
OwnerWriteContext = Annotated[RequestContext, require_write_access(access_rules.OWNER_ACCESS)]
CalendarReadContext = Annotated[RequestContext, require_read_access(access_rules.CALENDAR_ACCESS)]
CalendarWriteContext = Annotated[RequestContext, require_write_access(access_rules.CALENDAR_ACCESS)]
CalendarManagerWriteContext = Annotated[
    RequestContext, require_write_access(access_rules.CALENDAR_MANAGER_ACCESS)
]
BoardingReadContext = Annotated[RequestContext, require_read_access(access_rules.BOARDING_ACCESS)]
BoardingWriteContext = Annotated[RequestContext, require_write_access(access_rules.BOARDING_ACCESS)]
BoardingManagerWriteContext = Annotated[
    RequestContext, require_write_access(access_rules.BOARDING_MANAGER_ACCESS)
]
ClinicalReadContext = Annotated[RequestContext, require_read_access(access_rules.CLINICAL_ACCESS)]
ClinicalWriteContext = Annotated[RequestContext, require_write_access(access_rules.CLINICAL_ACCESS)]
BreedingReadContext = Annotated[RequestContext, require_read_access(access_rules.BREEDING_ACCESS)]
BreedingWriteContext = Annotated[RequestContext, require_write_access(access_rules.BREEDING_ACCESS)]
BillingReadContext = Annotated[RequestContext, require_read_access(access_rules.BILLING_ACCESS)]
BillingWriteContext = Annotated[RequestContext, require_write_access(access_rules.BILLING_ACCESS)]
