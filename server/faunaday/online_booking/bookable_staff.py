import re
from collections import Counter
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from faunaday.models.membership import Membership, MembershipStatus

_FIRST_NAME = re.compile(r"((dr|prof|mr|mrs|ms)\.?\s+)?\S+", re.IGNORECASE)


@dataclass(frozen=True)
class BookableMember:
    # The id in a page's URL. Unlike user_id, it is not shared with other organisations.
    membership_id: UUID
    user_id: UUID
    # The first name, unless a bookable colleague shares it.
    name: str


def list_bookable_staff(db_session: Session, *, org_id: UUID) -> list[BookableMember]:
    """List the members whom the booking page offers, in order of joining."""
    memberships = db_session.scalars(
        select(Membership)
        .filter_by(org_id=org_id, status=MembershipStatus.ACTIVE)
        .where(Membership.takes_appointments, Membership.is_bookable_online)
        .order_by(Membership.created_at)
    ).all()
    first_names = [_get_first_name(membership.display_name) for membership in memberships]
    first_name_counts = Counter(first_names)
    return [
        BookableMember(
            membership_id=membership.id,
            user_id=membership.user_id,
            name=first_name if first_name_counts[first_name] == 1 else membership.display_name,
        )
        for membership, first_name in zip(memberships, first_names, strict=True)
    ]


def _get_first_name(display_name: str) -> str:
    match = _FIRST_NAME.match(display_name)
    return match[0] if match else display_name
