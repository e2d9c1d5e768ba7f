import asyncio

from faunaday.core.errors import RateLimitError
from faunaday.core.slots import OrganisationSlots


def run_requests(org_ids, *, slot_count):
    """Return the org_id of each request in order of starting, and each request's error."""
    slots = OrganisationSlots(slot_count=slot_count, max_requests_per_organisation=3)
    started_org_ids = []

    async def run_request(org_id):
        async with slots.hold_slot(org_id):
            started_org_ids.append(org_id)
            await asyncio.sleep(0)

    async def run_all():
        return await asyncio.gather(*map(run_request, org_ids), return_exceptions=True)

    return started_org_ids, asyncio.run(run_all())


def test_organisation_takes_only_one_of_the_free_slots():
    started_org_ids, _ = run_requests("aab", slot_count=3)

    assert started_org_ids == list("aba")


def test_organisation_does_not_wait_for_the_whole_queue_of_another():
    started_org_ids, _ = run_requests("aaab", slot_count=1)

    assert started_org_ids == list("abaa")


def test_full_queue_rejects_only_its_own_organisation():
    _, errors = run_requests("aaaab", slot_count=1)

    assert [isinstance(error, RateLimitError) for error in errors[2:]] == [False, True, False]


def test_workers_that_share_a_lock_directory_give_an_organisation_one_slot(tmp_path):
    events = []

    async def run_worker():
        slots = OrganisationSlots(
            slot_count=1, max_requests_per_organisation=1, lock_directory=tmp_path / "locks"
        )
        async with slots.hold_slot("a"):
            events.append("start")
            await asyncio.sleep(0.01)
            events.append("end")

    async def run_all():
        await asyncio.gather(run_worker(), run_worker())

    asyncio.run(run_all())

    assert events == ["start", "end", "start", "end"]
