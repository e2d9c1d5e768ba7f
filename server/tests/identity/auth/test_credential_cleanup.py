from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import select

from faunaday.core.time import get_current_time
from faunaday.identity.auth.jobs import delete_expired_credentials
from faunaday.models.auth_session import AuthSession
from faunaday.models.password_reset_code import PasswordResetCode


@pytest.mark.parametrize("model", [AuthSession, PasswordResetCode])
def test_job_deletes_only_expired_rows(app_database, create_user_client, time_machine, model):
    def create_credentials():
        user_client = create_user_client()
        user_client.post("/auth/password-reset", json={"email": user_client.email})
        return UUID(user_client.user_id)

    create_credentials()
    time_machine.move_to(get_current_time() + timedelta(days=61))
    current_user_id = create_credentials()

    delete_expired_credentials(app_database)

    with app_database.begin_read() as db_session:
        assert db_session.scalars(select(model.user_id)).all() == [current_user_id]
