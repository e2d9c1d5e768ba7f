"""Two organisations, each with a member of every kind and a record of every kind."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from fastapi.testclient import TestClient

from faunaday.infrastructure.mail.delivery import deliver_pending_mail
from faunaday.infrastructure.pages.link_tokens import create_link_token
from faunaday.support.agents import grant_support_agent
from tests.fixtures.application import RecordingMailSender
from tests.fixtures.members import ALL_BUSINESS_TYPES, UserClient
from tests.mail_content import get_reset_code
from tests.media_files import LOGO_BODY
from tests.requests import post_record
from tests.scenario.records import create_records
from tests.scenario.snapshot import DatabaseSnapshot
from tests.support.browser import Browser

# Monday at 09:00 in Rome.
SCENARIO_TIME = datetime(2027, 5, 3, 7, tzinfo=UTC)


@dataclass(frozen=True)
class Team:
    owner: UserClient
    manager: UserClient
    operator: UserClient
    revoked_owner: UserClient
    # The ids, codes and tokens that replace the placeholders in valid_requests.py.
    values: dict


@dataclass(frozen=True, repr=False)
class Scenario:
    anonymous_client: TestClient
    team: Team
    other_team: Team
    snapshot: DatabaseSnapshot


def build_scenario(anonymous_client):
    database = anonymous_client.app.state.database
    team = _create_team(anonymous_client, "Suds & Snips")
    other_team = _create_team(anonymous_client, "Meadow Kennels")
    return Scenario(anonymous_client, team, other_team, DatabaseSnapshot(database))


def set_operator_permissions(team, permissions):
    path = f"/memberships/{team.operator.membership_id}"
    team.owner.patch(path, json={"permissions": list(permissions)}).raise_for_status()


def set_modules(team, modules):
    path = f"/organisations/{team.owner.org_id}"
    team.owner.patch(path, json={"modules": list(modules)}).raise_for_status()


def _create_team(anonymous_client, name):
    owner = UserClient(anonymous_client, "Maya Ortiz")
    organisation = post_record(
        owner,
        "/organisations",
        name=name,
        businessTypes=ALL_BUSINESS_TYPES,
        isBillingEnabled=True,
        location={"name": "Harbour Street", "timezone": "Europe/Rome"},
    )
    owner.select_organisation(organisation["id"])
    owner.put(f"/organisations/{owner.org_id}/logo", json=LOGO_BODY).raise_for_status()
    second_owner = _add_member(owner, "owner")
    revoked_owner = _add_member(owner, "owner")
    owner.post(f"/memberships/{revoked_owner.membership_id}/revoke").raise_for_status()

    values = {
        "organisation_id": owner.org_id,
        "slug": organisation["bookingSlug"],
        "location_id": owner.location_id,
        "staff_user_id": owner.user_id,
        "staff_id": owner.membership_id,
        "reassign_to_user_id": owner.user_id,
        "membership_id": second_owner.membership_id,
    }
    create_records(owner, values)
    values["second_treatment_type_id"] = values["treatment_type_id"]
    values |= _create_credentials(owner, values) | _create_support_sessions(owner)
    return Team(
        owner, _add_member(owner, "manager"), _add_member(owner, "operator"), revoked_owner, values
    )


def _add_member(owner, role):
    member = UserClient(owner, "Tom Baker")
    invite = post_record(owner, "/invites", email=member.email, role=role)
    member.post("/auth/invite/accept", json={"code": invite["code"]}).raise_for_status()
    member.select_organisation(owner.org_id)
    return member


def _create_credentials(owner, values):
    settings = owner.app.state.settings
    invite = post_record(owner, "/invites", email="invitee@example.com", role="operator")
    owner.post("/auth/password-reset", json={"email": owner.email}).raise_for_status()
    mail_sender = RecordingMailSender()
    deliver_pending_mail(owner.app.state.database, mail_sender)
    [reset_mail] = [mail for mail in mail_sender.messages if "password" in mail["Subject"]]
    request_id, client_id = UUID(values["request_id"]), UUID(values["client_id"])
    return {
        "email": owner.email,
        "refresh_token": owner.refresh_token,
        "reset_code": get_reset_code(reset_mail),
        "invite_id": invite["id"],
        "invite_code": invite["code"],
        "booking_token": create_link_token(request_id, settings, audience="booking"),
        "confirmation_token": create_link_token(
            UUID(owner.user_id), settings, audience="confirm-email"
        ),
        "unsubscribe_token": create_link_token(client_id, settings, audience="unsubscribe"),
    }


def _create_support_sessions(owner):
    with owner.app.state.database.begin_write() as db_session:
        grant_support_agent(db_session, email=owner.email)
    browser = Browser(owner)
    browser.get(post_record(owner, "/support/tickets")["url"]).raise_for_status()
    browser.submit_sign_in(owner.email).raise_for_status()
    return {
        "conversation_id": browser.get_conversation_id(),
        "agent_cookie": f"support_agent={browser.cookies['support_agent']}",
        "ticket": post_record(owner, "/support/tickets")["url"].partition("ticket=")[2],
    }
