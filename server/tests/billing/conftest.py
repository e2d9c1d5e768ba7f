from datetime import UTC, datetime

import pytest

from tests.billing.support import set_billing_enabled
from tests.requests import patch_organisation


@pytest.fixture(autouse=True)
def initial_clock(time_machine):
    """Ten minutes after the default appointment has ended."""
    time_machine.move_to(datetime(2027, 5, 4, 9, 10, tzinfo=UTC).timestamp())


@pytest.fixture
def set_price(owner_client, treatment_type_ids):
    def patch_price(name, price_minor, **fields):
        path = f"/treatment-types/{treatment_type_ids[name]}"
        owner_client.patch(path, json={"priceMinor": price_minor, **fields}).raise_for_status()

    return patch_price


@pytest.fixture
def billing(initial_clock, owner_client, set_price):
    """Enables the module in EUR. A bath costs 20.00, a night 25.00 and a daycare day 18.00."""
    set_billing_enabled(owner_client, True).raise_for_status()
    patch_organisation(owner_client, nightPriceMinor=2500, daycarePriceMinor=1800)
    set_price("Bath", 2000)


@pytest.fixture
def client_id(create_client):
    return create_client()["id"]
