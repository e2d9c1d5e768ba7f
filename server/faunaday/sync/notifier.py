import asyncio
import logging
from collections import defaultdict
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
    # Every organisation in which the user is an active member.
    member_org_ids: set[UUID] = field(default_factory=set)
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
            versions_by_org_id = versions.get(subscription.auth_session_id, {})
            sync_version = versions_by_org_id.get(subscription.org_id)
            org_ids = set(versions_by_org_id)
            if sync_version != subscription.sync_version or org_ids != subscription.member_org_ids:
                subscription.sync_version = sync_version
                subscription.member_org_ids = org_ids
                subscription.changed.set()

    def _read_versions(self, auth_session_ids: set[UUID]) -> dict[UUID, dict[UUID, int]]:
        """Return each accessible organisation's latest version, by auth_session_id and org_id."""
        statement = (
            select(AuthSession.id, Organisation.id, Organisation.latest_sync_version)
            .join(Membership, Membership.user_id == AuthSession.user_id)
            .join(Organisation, Organisation.id == Membership.org_id)
            .where(
                AuthSession.id.in_(auth_session_ids), Membership.status == MembershipStatus.ACTIVE
            )
        )
        versions: dict[UUID, dict[UUID, int]] = defaultdict(dict)
        with self._database.begin_read() as db_session:
            for auth_session_id, org_id, version in db_session.execute(statement):
                versions[auth_session_id][org_id] = version
        return versions
