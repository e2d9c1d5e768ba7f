from uuid import UUID, uuid5

from faunaday.models.treatment_plan import PlanStatus

_SESSION_ID_NAMESPACE = UUID("b3d1f6a4-52c7-4e08-8a9d-7c41e0f25b63")


def calculate_plan_status(
    *, status: PlanStatus, planned_sessions: int, done_count: int
) -> PlanStatus:
    """A stopped plan stays stopped until a member resumes it."""
    if status == PlanStatus.STOPPED:
        return PlanStatus.STOPPED
    return PlanStatus.COMPLETED if done_count >= planned_sessions else PlanStatus.ACTIVE


def derive_session_id(*, plan_id: UUID, appointment_id: UUID) -> UUID:
    """The app derives the same id, so that linking an appointment twice makes one session."""
    return uuid5(_SESSION_ID_NAMESPACE, f"{plan_id} {appointment_id}")
