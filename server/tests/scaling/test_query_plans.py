from uuid import UUID, uuid4

import pytest

from faunaday.core import planner_statistics
from faunaday.models.animal import Animal, Species


@pytest.fixture(autouse=True)
def require_sqlite(app_database):
    if not app_database.is_sqlite:
        pytest.skip("PostgreSQL collects its own statistics")
    yield
    with app_database.begin_write() as db_session:
        db_session.connection().exec_driver_sql("DROP TABLE IF EXISTS sqlite_stat1")


@pytest.fixture
def explain_query(app_database, capture_queries, monkeypatch):
    """Return the first step of the plan for path's query on table_name, with fresh statistics."""
    monkeypatch.setattr(planner_statistics, "MIN_ANALYSED_ROW_COUNT", 50)

    def get_first_step(path, table_name):
        queries = capture_queries(path)
        statement, parameters = next(query for query in queries if f"FROM {table_name}" in query[0])
        planner_statistics.update_planner_statistics(app_database)
        # A pooled connection keeps the statistics that it loaded until it is replaced.
        app_database.engine.dispose()
        with app_database.begin_write() as db_session:
            connection = db_session.connection()
            plan = connection.exec_driver_sql(f"EXPLAIN QUERY PLAN {statement}", parameters)
            return plan.first().detail

    return get_first_step


def test_animal_history_uses_the_animal_index(create_appointment, explain_query):
    for year in range(2030, 2090):
        appointment = create_appointment(start=f"{year}-05-04T08:00:00Z")

    step = explain_query(f"/animals/{appointment['animalId']}/history", "appointments")

    assert "animal_id=?" in step


def test_litter_filter_uses_the_litter_index(app_database, owner_client, explain_query):
    animal = {"org_id": UUID(owner_client.org_id), "name": "Pip", "species": Species.DOG}
    with app_database.begin_write() as db_session:
        db_session.add_all(Animal(**animal) for _ in range(1000))

    step = explain_query(f"/animals?litterId={uuid4()}", "animals")

    assert "litter_id=?" in step
