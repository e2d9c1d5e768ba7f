from faunaday.models.treatment_plan import PlanStatus


def calculate_plan_status(
    *, status: PlanStatus, planned_sessions: int, done_count: int
) -> PlanStatus:
    """A stopped plan stays stopped until a member resumes it."""
    if status == PlanStatus.STOPPED:
        return PlanStatus.STOPPED
    return PlanStatus.COMPLETED if done_count >= planned_sessions else PlanStatus.ACTIVE
