from faunaday.core.errors import InvalidFieldError
from faunaday.identity.memberships.schemas import MembershipUpdate
from faunaday.models.membership import Membership, StoredWorkingHoursRule
from faunaday.resources.merge import update_timestamp_if_newer


def merge_working_hours(membership: Membership, update: MembershipUpdate) -> None:
    rules: list[StoredWorkingHoursRule] = [
        {"weekday": rule.weekday, "from": rule.from_time, "to": rule.to_time}
        for rule in update.working_hours
    ]
    for index, rule in enumerate(rules):
        if rule["from"] >= rule["to"]:
            message = f"from={rule['from']} is not before to={rule['to']}"
            raise InvalidFieldError(f"workingHours.{index}", message, code="reversed_hours")
    if update_timestamp_if_newer(membership, update, "working_hours"):
        membership.working_hours = rules
