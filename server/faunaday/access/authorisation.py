"""The one place that checks sign-in, membership, role, permission and module."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import and_, bindparam, select
from sqlalchemy.orm import Session

from faunaday.access.context import Caller, RequestContext
from faunaday.access.permissions import get_effective_permissions, get_permission_module
from faunaday.core.access_rules import AccessRule
from faunaday.core.database import Database
from faunaday.core.errors import ForbiddenError, UnauthorisedError
from faunaday.core.sync_versions import lock_organisation
from faunaday.core.tokens import AccessClaims
from faunaday.models.auth_session import AuthSession
from faunaday.models.membership import Membership, MembershipStatus
from faunaday.models.organisation import Organisation
from faunaday.models.user import User
from faunaday.resources.idempotency import raise_if_replayed

_SELECT_MEMBERSHIP = (
    select(Membership, Organisation)
    .select_from(AuthSession)
    .outerjoin(
        Membership,
        and_(Membership.user_id == AuthSession.user_id, Membership.org_id == bindparam("org_id")),
    )
    .outerjoin(Organisation, Organisation.id == Membership.org_id)
    .where(AuthSession.id == bindparam("auth_session_id"))
)


def get_current_user(db_session: Session, claims: AccessClaims) -> User:
    """Return the signed-in user, for routes that need no organisation."""
    user = db_session.scalar(
        select(User).join(AuthSession).where(AuthSession.id == claims.auth_session_id)
    )
    if user is None:
        raise _create_ended_session_error(claims)
    return user


@contextmanager
def open_read_context(
    database: Database, caller: Caller, rule: AccessRule
) -> Iterator[RequestContext]:
    with database.begin_read() as db_session:
        yield _authorise_caller(db_session, caller, rule)


@contextmanager
def open_write_context(
    database: Database, caller: Caller, rule: AccessRule
) -> Iterator[RequestContext]:
    """Lock the organisation, check access, then check the Idempotency-Key. Commits on exit."""
    with database.begin_write() as db_session:
        lock_organisation(db_session, caller.org_id)
        context = _authorise_caller(db_session, caller, rule)
        raise_if_replayed(context)
        yield context


def _authorise_caller(db_session: Session, caller: Caller, rule: AccessRule) -> RequestContext:
    parameters = {"org_id": caller.org_id, "auth_session_id": caller.claims.auth_session_id}
    row = db_session.execute(_SELECT_MEMBERSHIP, parameters).first()
    if row is None:
        raise _create_ended_session_error(caller.claims)

    membership, organisation = row
    if membership is not None and membership.status == MembershipStatus.REVOKED:
        raise ForbiddenError(
            "membership_revoked", f"The membership in org_id={caller.org_id} is revoked"
        )
    if membership is None or membership.status != MembershipStatus.ACTIVE:
        raise ForbiddenError(
            "not_a_member", f"The user has no membership in org_id={caller.org_id}"
        )

    permissions = get_effective_permissions(
        role=membership.role, permissions=membership.permissions, modules=organisation.modules
    )
    context = RequestContext(db_session, caller, organisation, membership, permissions)
    check_access(context, rule)
    return context


def check_access(context: RequestContext, rule: AccessRule) -> None:
    if not rule.accepts_permissions(context.permissions):
        required_modules = {get_permission_module(permission) for permission in rule.permissions}
        if required_modules.isdisjoint(context.organisation.modules):
            raise ForbiddenError(
                "module_disabled", f"Requires module={'|'.join(sorted(required_modules))}"
            )
        raise ForbiddenError(
            "permission_denied", f"Requires permission={'|'.join(sorted(rule.permissions))}"
        )
    if context.membership.role not in rule.roles:
        raise ForbiddenError("permission_denied", f"Requires role={'|'.join(sorted(rule.roles))}")


def _create_ended_session_error(claims: AccessClaims) -> UnauthorisedError:
    return UnauthorisedError("invalid_token", f"auth_session_id={claims.auth_session_id} has ended")
