import pytest

from faunaday.core import planner_statistics


@pytest.fixture(autouse=True)
def require_sqlite(app_database):
    if not app_database.is_sqlite:
        pytest.skip("PostgreSQL collects its own statistics")
    yield
    with app_database.begin_write() as db_session:
        db_session.connection().exec_driver_sql("DROP TABLE IF EXISTS sqlite_stat1")


def test_animal_history_uses_the_animal_index(
    app_database, create_appointment, capture_queries, monkeypatch
):
    monkeypatch.setattr(planner_statistics, "MIN_ANALYSED_ROW_COUNT", 50)
    for year in range(2030, 2090):
        appointment = create_appointment(start=f"{year}-05-04T08:00:00Z")
    queries = capture_queries(f"/animals/{appointment['animalId']}/history")
    statement, parameters = next(query for query in queries if "FROM appointments" in query[0])

    planner_statistics.update_planner_statistics(app_database)
    # A pooled connection keeps the statistics that it loaded until it is replaced.
    app_database.engine.dispose()

    with app_database.begin_write() as db_session:
        plan = db_session.connection().exec_driver_sql(
            f"EXPLAIN QUERY PLAN {statement}", parameters
        )
        assert "animal_id=?" in plan.first().detail
