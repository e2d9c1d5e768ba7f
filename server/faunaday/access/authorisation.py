"""Checks the sign-in, membership, role, permission and module of a caller."""

from sqlalchemy import and_, select
from sqlalchemy.orm import Session

from faunaday.access.context import Caller, RequestContext
from faunaday.access.permissions import get_effective_permissions, get_permission_module
from faunaday.core.access_rules import AccessRule
from faunaday.core.errors import ForbiddenError, UnauthorisedError
from faunaday.core.tokens import AccessClaims
from faunaday.models.auth_session import AuthSession
from faunaday.models.membership import Membership, MembershipStatus
from faunaday.models.organisation import Organisation
from faunaday.models.user import User


def get_current_user(db_session: Session, claims: AccessClaims) -> User:
    """Return the signed-in user, for routes that need no organisation."""
    user = db_session.scalar(
        select(User).join(AuthSession).where(AuthSession.id == claims.auth_session_id)
    )
    if user is None:
        raise _create_ended_session_error(claims)
    return user


def authorise_caller(db_session: Session, caller: Caller, rule: AccessRule) -> RequestContext:
    is_caller_membership = and_(
        Membership.user_id == AuthSession.user_id, Membership.org_id == caller.org_id
    )
    row = db_session.execute(
        select(Membership, Organisation)
        .select_from(AuthSession)
        .outerjoin(Membership, is_caller_membership)
        .outerjoin(Organisation, Organisation.id == Membership.org_id)
        .where(AuthSession.id == caller.claims.auth_session_id)
    ).first()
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
