import logging
import shutil
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from faunaday.config import Settings
from faunaday.core.enums import Role
from faunaday.core.errors import ConflictError
from faunaday.core.models import Base
from faunaday.identity.accounts.schemas import DeletionEffect, DeletionOutcome
from faunaday.identity.memberships.queries import list_other_members, lock_memberships
from faunaday.models.auth_session import AuthSession
from faunaday.models.invite import Invite
from faunaday.models.membership import Membership, MembershipStatus
from faunaday.models.organisation import Organisation
from faunaday.models.user import User
from faunaday.resources.records import mark_deleted

logger = logging.getLogger(__name__)

_TOMBSTONE_TABLE_NAMES = {Organisation.__tablename__, Membership.__tablename__}


def list_deletion_effects(db_session: Session, *, user: User) -> list[DeletionEffect]:
    memberships = db_session.scalars(
        select(Membership)
        .where(Membership.user_id == user.id, Membership.status == MembershipStatus.ACTIVE)
        .order_by(Membership.created_at)
    )
    return [_build_deletion_effect(db_session, membership) for membership in memberships]


def announce_deletion_effects(
    db_session: Session, *, user: User, auth_session_id: UUID
) -> list[DeletionEffect]:
    """List the effects, and store them on the sign-in for delete_account to compare."""
    effects = list_deletion_effects(db_session, user=user)
    db_session.get_one(AuthSession, auth_session_id).surviving_org_ids = [
        str(effect.org_id) for effect in effects if effect.outcome != DeletionOutcome.DELETE
    ]
    return effects


def delete_account(db_session: Session, *, user: User, auth_session_id: UUID) -> list[UUID]:
    """Return the ids of the organisations that were deleted with the account."""
    memberships = lock_memberships(db_session, user=user)
    effects = list_deletion_effects(db_session, user=user)
    for effect in effects:
        if effect.outcome == DeletionOutcome.BLOCKED:
            raise ConflictError(
                "last_owner",
                f"org_id={effect.org_id} would have member_count={effect.other_member_count} "
                "and no owner",
            )

    deleted_org_ids = [
        effect.org_id for effect in effects if effect.outcome == DeletionOutcome.DELETE
    ]
    surviving_org_ids = db_session.get_one(AuthSession, auth_session_id).surviving_org_ids or []
    for org_id in deleted_org_ids:
        if str(org_id) in surviving_org_ids:
            raise ConflictError(
                "deletion_effects_changed",
                f"org_id={org_id} would now be erased; fetch /me/deletion-effects again",
            )
        _erase_organisation(db_session, org_id)
    for membership in memberships:
        membership.status = MembershipStatus.REVOKED
        membership.email = ""
    db_session.execute(
        delete(Invite).where((Invite.issued_by == user.id) | (Invite.email == user.email))
    )
    db_session.delete(user)
    return deleted_org_ids


def delete_media_directory(settings: Settings, *, org_id: UUID) -> None:
    """Call it after the deletion has committed. A failure is logged for the administrator."""
    media_directory = settings.media_directory / str(org_id)
    if not media_directory.exists():
        return
    try:
        shutil.rmtree(media_directory)
    except OSError:
        logger.exception("Deleting media_directory=%s failed", media_directory)


def _build_deletion_effect(db_session: Session, membership: Membership) -> DeletionEffect:
    other_members = list_other_members(db_session, membership)
    if not other_members:
        outcome = DeletionOutcome.DELETE
    elif any(member.role == Role.OWNER for member in other_members):
        outcome = DeletionOutcome.LEAVE
    else:
        outcome = DeletionOutcome.BLOCKED
    return DeletionEffect(
        org_id=membership.org_id,
        organisation_name=db_session.get_one(Organisation, membership.org_id).name,
        outcome=outcome,
        other_member_count=len(other_members),
    )


def _erase_organisation(db_session: Session, org_id: UUID) -> None:
    """Delete the organisation's rows from every table.

    The organisation and its memberships remain as tombstones without names or emails: a former
    member's device erases its copy only when it receives code=membership_revoked.
    """
    for table in Base.metadata.tables.values():
        if "org_id" in table.columns and table.name not in _TOMBSTONE_TABLE_NAMES:
            db_session.execute(delete(table).where(table.columns.org_id == org_id))

    for membership in db_session.scalars(select(Membership).where(Membership.org_id == org_id)):
        membership.display_name = ""
        membership.email = ""
    organisation = db_session.get_one(Organisation, org_id)
    organisation.name = ""
    organisation.booking_slug = str(uuid4())
    organisation.is_online_booking_enabled = False
    organisation.are_reminders_enabled = False
    mark_deleted(organisation)
