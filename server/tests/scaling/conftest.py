from datetime import date, timedelta
from itertools import count

import pytest
from sqlalchemy import event

from tests.requests import post_record


@pytest.fixture
def animal_id(create_animal):
    return create_animal()["id"]


@pytest.fixture
def add_visits(owner_client, animal_id, create_client, create_appointment):
    """Each visit adds one record to every collection under test, on a new date in May 2027."""
    dates = (date(2027, 5, 1) + timedelta(days=index) for index in count())

    def post_for_animal(path, **fields):
        return post_record(owner_client, path, animalId=animal_id, **fields)

    def add_records(visit_count):
        for _ in range(visit_count):
            day = next(dates).isoformat()
            start, end = f"{day}T08:00:00Z", f"{day}T15:00:00Z"
            create_client()
            create_appointment(animalId=animal_id, start=start)
            box = post_record(owner_client, "/boxes", locationId=owner_client.location_id, name=day)
            stay = post_for_animal("/stays", boxId=box["id"], plannedIn=start, plannedOut=end)
            post_record(owner_client, "/diary-entries", stayId=stay["id"], text="Ate well")
            plan = post_for_animal("/treatment-plans", goal="Walk freely", plannedSessions=2)
            post_record(owner_client, "/sessions", planId=plan["id"], date=day)
            post_for_animal("/visit-reports", reason="Limping")
            post_for_animal("/health-records", name=f"Vaccine {day}", givenOn="2020-01-01")
            post_for_animal("/weight-entries", measuredOn="2020-01-01", weightKg=12)
            post_for_animal("/media/pending", mimeType="image/jpeg", sizeBytes=1000)

    return add_records


@pytest.fixture
def capture_queries(owner_client, app_database):
    """Send a GET request, and return the (statement, parameters) pairs that it ran."""

    def send_request(path):
        queries = []

        def record_query(_connection, _cursor, statement, parameters, _context, _is_batch):
            queries.append((statement, parameters))

        event.listen(app_database.engine, "before_cursor_execute", record_query)
        response = owner_client.get(path)
        event.remove(app_database.engine, "before_cursor_execute", record_query)
        assert response.status_code == 200, response.text
        assert queries
        return queries

    return send_request
