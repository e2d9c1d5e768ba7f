from uuid import UUID

from sqlalchemy import delete

from faunaday.access.authorisation import check_access
from faunaday.access.context import RequestContext
from faunaday.access.permissions import get_default_permissions
from faunaday.core.access_rules import OWNER_ACCESS
from faunaday.core.enums import Role
from faunaday.core.errors import ConflictError, InvalidFieldError
from faunaday.core.schemas import RecordUpdate
from faunaday.core.time import get_current_time
from faunaday.identity.memberships.queries import list_other_members
from faunaday.identity.memberships.schemas import MembershipUpdate
from faunaday.identity.memberships.staff import get_active_membership
from faunaday.models.appointment import Appointment, AppointmentStatus
from faunaday.models.invite import Invite
from faunaday.models.membership import Membership, MembershipStatus
from faunaday.resources.merge import merge_update
from faunaday.resources.records import select_active_records
from faunaday.scheduling.appointments.schemas import AppointmentUpdate


def update_membership(
    context: RequestContext, *, membership: Membership, update: MembershipUpdate
) -> None:
    """A new role brings its default permissions, unless the update lists the permissions."""
    field_names = update.model_fields_set - set(RecordUpdate.model_fields)
    # is_bookable_online is an online booking setting, which managers edit too.
    if field_names != {"is_bookable_online"}:
        check_access(context, OWNER_ACCESS)
    get_active_membership(context, user_id=membership.user_id)

    previous_values = merge_update(context, membership, update)
    if "role" in previous_values and "permissions" not in field_names:
        membership.permissions = get_default_permissions(membership.role)
    if previous_values.get("role") == Role.OWNER:
        _end_ownership(context, membership)


def revoke_membership(
    context: RequestContext, *, membership: Membership, reassign_to_user_id: UUID | None
) -> None:
    """The row stays, so that history keeps the member's name."""
    if membership.role == Role.OWNER:
        _end_ownership(context, membership)
    if reassign_to_user_id is not None:
        _reassign_future_appointments(
            context, from_user_id=membership.user_id, to_user_id=reassign_to_user_id
        )
    membership.status = MembershipStatus.REVOKED


def _end_ownership(context: RequestContext, membership: Membership) -> None:
    other_members = list_other_members(context.db_session, membership)
    if not any(member.role == Role.OWNER for member in other_members):
        raise ConflictError("last_owner", f"membership_id={membership.id} is the only owner")
    # A former owner knows the codes of these invites, and could rejoin with one.
    context.db_session.execute(
        delete(Invite).where(
            Invite.org_id == context.org_id, Invite.issued_by == membership.user_id
        )
    )


def _reassign_future_appointments(
    context: RequestContext, *, from_user_id: UUID, to_user_id: UUID
) -> None:
    """Overlaps are accepted, because the caller is an owner."""
    if to_user_id == from_user_id:
        raise InvalidFieldError("reassignToUserId", f"user_id={to_user_id} is being revoked")
    get_active_membership(context, user_id=to_user_id)
    appointments = context.db_session.scalars(
        select_active_records(context, Appointment).where(
            Appointment.staff_user_id == from_user_id,
            Appointment.status == AppointmentStatus.BOOKED,
            Appointment.start > get_current_time(),
        )
    )
    for appointment in appointments:
        merge_update(context, appointment, AppointmentUpdate(staff_user_id=to_user_id))
