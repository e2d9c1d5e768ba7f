from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session
from starlette.datastructures import MutableHeaders

from faunaday.core.enums import Permission, Role
from faunaday.core.sync_versions import get_allocated_sync_version
from faunaday.core.tokens import AccessClaims
from faunaday.models.membership import Membership
from faunaday.models.organisation import Organisation


@dataclass(frozen=True)
class Caller:
    """The identity in a request's headers, not yet verified against the database."""

    claims: AccessClaims
    org_id: UUID
    idempotency_key: str | None
    response_headers: MutableHeaders


@dataclass(frozen=True)
class RequestContext:
    """An open transaction on behalf of an active member of one organisation."""

    db_session: Session
    caller: Caller
    organisation: Organisation
    membership: Membership
    permissions: frozenset[Permission]

    @property
    def org_id(self) -> UUID:
        return self.caller.org_id

    @property
    def user_id(self) -> UUID:
        return self.caller.claims.user_id

    @property
    def is_operator(self) -> bool:
        return self.membership.role == Role.OPERATOR

    @property
    def sync_version(self) -> int:
        """The organisation's latest version, including this transaction's flushed writes."""
        return get_allocated_sync_version(self.db_session) or self.organisation.latest_sync_version
