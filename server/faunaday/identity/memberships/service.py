from sqlalchemy import delete

from faunaday.access.authorisation import check_access
from faunaday.access.context import RequestContext
from faunaday.access.permissions import get_default_permissions
from faunaday.core.access_rules import MANAGER_ACCESS, MEMBER_ACCESS, OWNER_ACCESS, AccessRule
from faunaday.core.enums import Role
from faunaday.core.errors import ConflictError
from faunaday.core.schemas import RecordUpdate
from faunaday.identity.memberships.queries import list_other_members
from faunaday.identity.memberships.schemas import MembershipUpdate, lacks_required_calendar
from faunaday.identity.memberships.staff import get_active_membership
from faunaday.identity.memberships.working_hours import check_working_hours
from faunaday.models.invite import Invite
from faunaday.models.membership import Membership
from faunaday.resources.merge import get_weekday_key, merge_update

MANAGER_FIELD_NAMES = frozenset({"is_bookable_online", "takes_appointments", "working_hours"})


def update_membership(
    context: RequestContext, *, membership: Membership, update: MembershipUpdate
) -> None:
    """A role change resets permissions to the role's defaults, unless update sets them."""
    field_names = update.model_fields_set - set(RecordUpdate.model_fields)
    check_access(context, _get_access_rule(field_names, is_own=membership is context.membership))
    get_active_membership(context, user_id=membership.user_id)

    if "working_hours" in field_names:
        check_working_hours(update.working_hours)
    previous_values = merge_update(
        context,
        membership,
        update,
        item_keys={"permissions": str, "working_hours": get_weekday_key},
    )
    if lacks_required_calendar(membership.permissions):
        raise ConflictError("record_changed", "the merged permissions lack permission=calendar")
    if "role" in previous_values and "permissions" not in field_names:
        membership.permissions = get_default_permissions(
            membership.role, context.organisation.modules
        )
    if previous_values.get("role") == Role.OWNER:
        end_ownership(context, membership)


def end_ownership(context: RequestContext, membership: Membership) -> None:
    """Call it when an owner is demoted or revoked. Rejects the last owner."""
    other_members = list_other_members(context.db_session, membership)
    if not any(member.role == Role.OWNER for member in other_members):
        raise ConflictError("last_owner", f"membership_id={membership.id} is the only owner")
    # A former owner knows the codes of these invites, and could rejoin with one.
    context.db_session.execute(
        delete(Invite).where(
            Invite.org_id == context.org_id, Invite.issued_by == membership.user_id
        )
    )


def _get_access_rule(field_names: set[str], *, is_own: bool) -> AccessRule:
    if is_own and field_names == {"credentials"}:
        return MEMBER_ACCESS
    return MANAGER_ACCESS if field_names and field_names <= MANAGER_FIELD_NAMES else OWNER_ACCESS
