from collections.abc import Iterator
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends, Header, Response
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from faunaday.access.authorisation import open_read_context, open_write_context
from faunaday.access.context import Caller, RequestContext
from faunaday.core import access_rules
from faunaday.core.dependencies import AppSettings, ReadDatabase, WriteDatabase
from faunaday.core.errors import UnauthorisedError
from faunaday.core.tokens import AccessClaims, decode_access_token

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_access_claims(credentials: BearerCredentials, settings: AppSettings) -> AccessClaims:
    if credentials is None:
        raise UnauthorisedError("invalid_token", "The Authorization header has no bearer token")
    return decode_access_token(credentials.credentials, settings)


CurrentClaims = Annotated[AccessClaims, Depends(get_access_claims)]


async def get_caller(
    claims: CurrentClaims,
    response: Response,
    org_id: Annotated[UUID, Header(alias="X-Organisation-Id")],
    idempotency_key: Annotated[
        str | None, Header(alias="Idempotency-Key", pattern=r"^[ -~]{1,128}$")
    ] = None,
) -> Caller:
    return Caller(claims, org_id, idempotency_key, response.headers)


CurrentCaller = Annotated[Caller, Depends(get_caller)]


def require_read_access(rule: access_rules.AccessRule) -> Any:
    def provide_context(caller: CurrentCaller, database: ReadDatabase) -> Iterator[RequestContext]:
        with open_read_context(database, caller, rule) as context:
            yield context

    return Depends(provide_context, scope="function")


def require_write_access(rule: access_rules.AccessRule) -> Any:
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
