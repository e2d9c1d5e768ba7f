from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Response
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from faunaday.access.context import Caller
from faunaday.core.dependencies import AppSettings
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
