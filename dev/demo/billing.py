"""Enables the billing module, with a ledger for the recent finished work."""

from collections import Counter
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from datetime import datetime
from itertools import cycle
from uuid import UUID

from sqlalchemy import select

from dev.demo.builder import DEMO_TIMEZONE, DemoOrganisation, RecordT
from faunaday.billing.charges.automatic import describe_stay
from faunaday.billing.pricing.rules import count_billable_units
from faunaday.billing.settings.service import start_billing
from faunaday.core.enums import Module
from faunaday.core.time import get_current_time, to_instant
from faunaday.models.appointment import Appointment, AppointmentStatus
from faunaday.models.charge import Charge, ChargeKind
from faunaday.models.client import Client
from faunaday.models.payment import Payment, PaymentMethod
from faunaday.models.stay import Stay

_CARD, _CASH, _TRANSFER = PaymentMethod.CARD, PaymentMethod.CASH, PaymentMethod.TRANSFER
_METHODS = (_CARD, _CASH, _CARD, _TRANSFER, _CARD, _CARD, _CASH, _CARD, _CARD, _CARD, _CARD)


@dataclass(frozen=True)
class DemoPrices:
    """In pence."""

    treatments: Mapping[str, int]
    night: int | None = None
    daycare: int | None = None


def enable_billing(business: DemoOrganisation, prices: DemoPrices) -> None:
    """Call it before adding appointments and stays, which take these prices."""
    organisation = business.organisation
    organisation.modules = [*organisation.modules, Module.BILLING]
    organisation.night_price_minor, organisation.daycare_price_minor = prices.night, prices.daycare
    organisation.are_prices_shown_online = True
    start_billing(organisation, timezone=DEMO_TIMEZONE)
    for name, price_minor in prices.treatments.items():
        business.treatment_types[name].price_minor = price_minor


def add_ledger(business: DemoOrganisation, *, unpaid_indexes: set[int]) -> None:
    """unpaid_indexes count the clients' latest charges, from the newest."""
    clients_by_id = {client.id: client for client in _list_records(business, Client)}
    # Work before last month has no charges, which keeps seeding fast.
    last_month_end = business.get_date(-business.today.day)
    start = to_instant(last_month_end.replace(day=1), 0, DEMO_TIMEZONE)
    charges = [
        charge
        for charge in (*_build_appointment_charges(business), *_build_stay_charges(business))
        if charge.charged_at >= start and charge.amount_minor > 0
    ]
    charges.sort(key=lambda charge: (charge.charged_at, clients_by_id[charge.client_id].full_name))
    latest_charges = {charge.client_id: charge for charge in charges}.values()
    newest_first = sorted(latest_charges, key=lambda charge: charge.charged_at, reverse=True)
    unpaid_charges = [row for index, row in enumerate(newest_first) if index in unpaid_indexes]
    methods_by_client_id = dict(zip((row.client_id for row in newest_first), cycle(_METHODS)))

    # A household pays once for animals that leave together.
    paid_amounts: Counter[tuple[UUID, datetime]] = Counter()
    for charge in charges:
        charge.location_id = business.location.id
        business.add_record(charge)
        if charge in unpaid_charges:
            clients_by_id[charge.client_id].balance_minor += charge.amount_minor
        else:
            paid_amounts[charge.client_id, charge.charged_at] += charge.amount_minor
    for (client_id, paid_at), amount_minor in paid_amounts.items():
        business.add_record(
            Payment(
                client_id=client_id,
                location_id=business.location.id,
                staff_user_id=business.organisation.created_by,
                amount_minor=amount_minor,
                method=methods_by_client_id[client_id],
                paid_at=paid_at,
            )
        )


def _list_records(business: DemoOrganisation, model: type[RecordT]) -> Iterator[RecordT]:
    return business.db_session.scalars(select(model).filter_by(org_id=business.organisation.id))


def _build_appointment_charges(business: DemoOrganisation) -> Iterator[Charge]:
    names_by_id = {row.id: name for name, row in business.treatment_types.items()}
    for appointment in _list_records(business, Appointment):
        if appointment.status == AppointmentStatus.DONE:
            names = (names_by_id[item.treatment_type_id] for item in appointment.items)
            yield Charge(
                kind=ChargeKind.APPOINTMENT,
                appointment_id=appointment.id,
                client_id=appointment.client_id,
                animal_id=appointment.animal_id,
                staff_user_id=appointment.staff_user_id,
                description=", ".join(names),
                amount_minor=appointment.total_minor,
                charged_at=min(appointment.end, get_current_time()),
            )


def _build_stay_charges(business: DemoOrganisation) -> Iterator[Charge]:
    for stay in _list_records(business, Stay):
        if stay.checked_in_at and stay.checked_out_at and stay.rate_minor:
            unit_count = count_billable_units(
                stay.kind, stay.checked_in_at, stay.checked_out_at, DEMO_TIMEZONE
            )
            yield Charge(
                kind=ChargeKind(stay.kind),
                stay_id=stay.id,
                client_id=stay.client_id,
                animal_id=stay.animal_id,
                description=describe_stay(stay.kind, unit_count),
                amount_minor=unit_count * stay.rate_minor,
                charged_at=stay.checked_out_at,
            )
