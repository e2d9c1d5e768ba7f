import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from functools import partial
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select

from faunaday.core.database import Database
from faunaday.models.auth_session import AuthSession
from faunaday.models.membership import Membership, MembershipStatus
from faunaday.models.organisation import Organisation

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 0.2


@dataclass(eq=False)
class Subscription:
    auth_session_id: UUID
    org_id: UUID
    # None once the sign-in has ended or the membership is not active.
    sync_version: int | None = 0
    changed: asyncio.Event = field(default_factory=asyncio.Event)


class VersionNotifier:
    """Polls the database for new versions, so it also sees the writes of other processes."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._subscriptions: set[Subscription] = set()

    @contextmanager
    def add_subscription(self, *, auth_session_id: UUID, org_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(auth_session_id, org_id)
        self._subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions.remove(subscription)

    async def poll_versions(self) -> None:
        while True:
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
            if not self._subscriptions:
                continue
            try:
                await self._update_subscriptions(list(self._subscriptions))
            except Exception:
                logger.exception("Polling sync versions failed")

    async def _update_subscriptions(self, subscriptions: list[Subscription]) -> None:
        auth_session_ids = {subscription.auth_session_id for subscription in subscriptions}
        versions = await run_in_threadpool(partial(self._read_versions, auth_session_ids))
        for subscription in subscriptions:
            sync_version = versions.get((subscription.auth_session_id, subscription.org_id))
            if sync_version != subscription.sync_version:
                subscription.sync_version = sync_version
                subscription.changed.set()

    def _read_versions(self, auth_session_ids: set[UUID]) -> dict[tuple[UUID, UUID], int]:
        """Return the latest version for each (auth_session_id, org_id) that has access."""
        statement = (
            select(AuthSession.id, Organisation.id, Organisation.latest_sync_version)
            .join(Membership, Membership.user_id == AuthSession.user_id)
            .join(Organisation, Organisation.id == Membership.org_id)
            .where(
                AuthSession.id.in_(auth_session_ids), Membership.status == MembershipStatus.ACTIVE
            )
        )
        with self._database.begin_read() as db_session:
            return {
                (auth_session_id, org_id): version
                for auth_session_id, org_id, version in db_session.execute(statement)
            }
