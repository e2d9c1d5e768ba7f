"""Mail about booking requests.

A visitor's email address is not verified, so mail to it repeats nothing that the visitor typed
until staff have accepted the request.
"""

from collections.abc import Sequence
from contextlib import suppress

from sqlalchemy.orm import Session

from faunaday.config import Settings
from faunaday.core.errors import RateLimitError
from faunaday.core.text import join_names
from faunaday.core.time import to_local_date
from faunaday.identity.memberships.owner_emails import list_owner_emails
from faunaday.infrastructure.documents.calendar_file import build_calendar_file
from faunaday.infrastructure.mail.outbox import Mail, MailLink, enqueue_mail
from faunaday.infrastructure.rate_limits.limiter import DAY, RateLimit, consume_attempt
from faunaday.models.outbox_message import MailPriority
from faunaday.online_booking.catalogue import build_booking_path
from faunaday.online_booking.links import build_status_path
from faunaday.online_booking.summary import BookingSummary
from faunaday.records.clients.mail import ClientMailError, enqueue_or_hold_client_mail

# Any visitor can cause these mails, so they must not use up the limit of mail to clients.
OWNER_NOTICES_PER_ORGANISATION = RateLimit("booking_owner_notice", 200, DAY)
UNBOOKED_NOTICES_PER_ORGANISATION = RateLimit("booking_unbooked_notice", 100, DAY)


def enqueue_request_mail(
    db_session: Session, settings: Settings, summaries: Sequence[BookingSummary]
) -> None:
    """summaries are the requests of one form."""
    summary = summaries[0]
    animal_names = " and ".join(other.request.animal_name for other in summaries)
    expiry_time = summary.formats.format_full_date_time(summary.request.expires_at)
    request_text = "a stay" if summary.request.stay_kind else "a time"
    _enqueue_owner_mail(
        db_session,
        settings,
        summary,
        subject=f"New booking request for {animal_names}",
        paragraphs=[
            f"{_format_visitor_name(summary)} has asked for {request_text} "
            f"at {summary.organisation.name}.",
            *map(_describe_booking, summaries),
            f"Accept or decline it on Home in Faunaday. It expires on {expiry_time}.",
        ],
    )


def enqueue_cancellation_mail(
    db_session: Session, settings: Settings, summary: BookingSummary
) -> None:
    _enqueue_owner_mail(
        db_session,
        settings,
        summary,
        subject=f"Booking cancelled for {summary.request.animal_name}",
        paragraphs=[
            f"{_format_visitor_name(summary)} has cancelled at {summary.organisation.name}.",
            _describe_booking(summary),
            _describe_cancellation_effect(summary),
        ],
    )


def enqueue_acceptance_mail(
    db_session: Session, settings: Settings, summary: BookingSummary
) -> None:
    status_url = settings.public_url + build_status_path(summary.request, settings)
    mail = Mail(
        recipient=summary.request.email,
        subject=f"Your booking with {summary.organisation.name} is confirmed",
        paragraphs=[
            f"Hi {summary.request.first_name}, {summary.request.animal_name} is booked in.",
            _describe_booking(summary),
            "Open the attached file to add it to your calendar.",
        ],
        action=MailLink("View or cancel your booking", status_url),
        calendar_body=build_calendar_file([summary.calendar_event]),
    )
    client_id = summary.request.client_id
    enqueue_or_hold_client_mail(
        db_session, settings, mail, org_id=summary.organisation.id, client_id=client_id
    )


def enqueue_decline_mail(db_session: Session, settings: Settings, summary: BookingSummary) -> None:
    _enqueue_not_booked_mail(
        db_session,
        settings,
        summary,
        subject=f"{summary.organisation.name} can’t take your booking",
        reason=f"Sorry, {summary.organisation.name} has declined your request",
    )


def enqueue_expiry_mail(db_session: Session, settings: Settings, summary: BookingSummary) -> None:
    _enqueue_not_booked_mail(
        db_session,
        settings,
        summary,
        subject=f"Your booking request to {summary.organisation.name} has expired",
        reason=f"Sorry, {summary.organisation.name} wasn’t able to answer your request",
    )


def _enqueue_not_booked_mail(
    db_session: Session, settings: Settings, summary: BookingSummary, *, subject: str, reason: str
) -> None:
    if summary.request.group_id is None:
        effect = "Nothing has been booked."
        link_label, link_path = "Choose another time", build_booking_path(summary.organisation)
    else:
        effect = "This is about one of your animals only. Each of them gets its own answer."
        link_label, link_path = "See which animal", build_status_path(summary.request, settings)
    mail = Mail(
        recipient=summary.request.email,
        subject=subject,
        paragraphs=[f"{reason} for {_describe_period(summary)}.", effect],
        action=MailLink(link_label, settings.public_url + link_path),
    )
    org_id = summary.organisation.id
    with suppress(ClientMailError, RateLimitError):
        consume_attempt(db_session, UNBOOKED_NOTICES_PER_ORGANISATION, str(org_id))
        enqueue_or_hold_client_mail(db_session, settings, mail, org_id=org_id)


def _enqueue_owner_mail(
    db_session: Session,
    settings: Settings,
    summary: BookingSummary,
    *,
    subject: str,
    paragraphs: Sequence[str],
) -> None:
    has_web_app = settings.web_app_directory is not None
    action = MailLink("Open Faunaday", f"{settings.public_url}/app/") if has_web_app else None
    org_id = summary.organisation.id
    with suppress(RateLimitError):
        consume_attempt(db_session, OWNER_NOTICES_PER_ORGANISATION, str(org_id))
        for email in list_owner_emails(db_session, org_id=org_id):
            mail = Mail(email, subject, paragraphs, action=action)
            message = enqueue_mail(db_session, mail, priority=MailPriority.STAFF, org_id=org_id)
            message.booking_request_id = summary.request.id


def _describe_cancellation_effect(summary: BookingSummary) -> str:
    if summary.request.stay_kind is None:
        return "The time is free again."
    return "Their place is free again." if summary.stay else "Nothing had been reserved yet."


def _format_visitor_name(summary: BookingSummary) -> str:
    return join_names(summary.request.first_name, summary.request.last_name)


def _describe_booking(summary: BookingSummary) -> str:
    heading = f"{summary.request.animal_name}: {', '.join(summary.service_names)}"
    return f"{heading}\n{_describe_period(summary)}\n{summary.address}"


def _describe_period(summary: BookingSummary) -> str:
    """A visitor asks for a stay by its dates. Its times are known once staff have accepted it."""
    timezone = summary.location.timezone
    if summary.request.stay_kind is None:
        return summary.formats.format_full_date_time(summary.start)
    instants = [summary.start, summary.end]
    if summary.stay is not None:
        return " to ".join(summary.formats.format_full_date_time(instant) for instant in instants)
    local_dates = sorted({to_local_date(instant, timezone) for instant in instants})
    return " to ".join(summary.formats.format_full_date(local_date) for local_date in local_dates)
