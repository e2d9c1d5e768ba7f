from uuid import UUID

from faunaday.access.context import RequestContext
from faunaday.core.enums import Role
from faunaday.core.errors import InvalidFieldError
from faunaday.core.time import get_current_time
from faunaday.identity.memberships.service import end_ownership
from faunaday.identity.memberships.staff import get_active_membership
from faunaday.models.appointment import Appointment, AppointmentStatus
from faunaday.models.membership import Membership, MembershipStatus
from faunaday.resources.merge import merge_update
from faunaday.resources.records import select_active_records
from faunaday.scheduling.appointments.schemas import AppointmentUpdate


def revoke_membership(
    context: RequestContext, *, membership: Membership, reassign_to_user_id: UUID | None
) -> None:
    """The row is retained, because historical records refer to its display_name."""
    if membership.role == Role.OWNER:
        end_ownership(context, membership)
    if reassign_to_user_id is not None:
        _reassign_future_appointments(
            context, from_user_id=membership.user_id, to_user_id=reassign_to_user_id
        )
    membership.status = MembershipStatus.REVOKED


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
