from sqlalchemy.orm import Session

from faunaday.identity.accounts.schemas import ProfileUpdate
from faunaday.identity.memberships.queries import lock_memberships
from faunaday.models.membership import MembershipStatus
from faunaday.models.user import User


def update_profile(db_session: Session, *, user: User, update: ProfileUpdate) -> None:
    """A membership with status=revoked keeps its display_name."""
    if "theme" in update.model_fields_set:
        user.theme = update.theme
    if "display_name" in update.model_fields_set:
        user.display_name = update.display_name
        for membership in lock_memberships(db_session, user=user):
            if membership.status == MembershipStatus.ACTIVE:
                membership.display_name = update.display_name
