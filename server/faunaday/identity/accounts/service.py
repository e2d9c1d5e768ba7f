from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from faunaday.core.sync_versions import lock_organisation
from faunaday.identity.accounts.schemas import ProfileUpdate
from faunaday.models.membership import Membership, MembershipStatus
from faunaday.models.user import User


def lock_memberships(db_session: Session, *, user: User) -> Sequence[Membership]:
    """Lock each organisation that user has ever belonged to, then read the memberships."""
    statement = select(Membership).where(Membership.user_id == user.id)
    # A fixed order keeps transactions that span organisations from deadlocking.
    for org_id in sorted(db_session.scalars(statement.with_only_columns(Membership.org_id))):
        lock_organisation(db_session, org_id)
    return db_session.scalars(statement).all()


def update_profile(db_session: Session, *, user: User, update: ProfileUpdate) -> None:
    """An organisation that revoked the user keeps the name that it knew."""
    if "theme" in update.model_fields_set:
        user.theme = update.theme
    if "display_name" in update.model_fields_set:
        user.display_name = update.display_name
        for membership in lock_memberships(db_session, user=user):
            if membership.status == MembershipStatus.ACTIVE:
                membership.display_name = update.display_name
