from datetime import timedelta

import pytest

from komshu.core.clock import get_current_time
from tests.support.offers import create_accepted_offer


@pytest.fixture
async def offer(factory, user, neighbor, run_jobs):
    accepted_offer = await create_accepted_offer(factory, sender=neighbor, owner=user)
    await run_jobs()
    return accepted_offer


@pytest.fixture
def meetup_time():
    return (get_current_time() + timedelta(days=1)).replace(microsecond=0)


@pytest.fixture
def propose_meetup(client, offer, meetup_time):
    async def propose(proposer, **overrides):
        body = {"scheduledAt": meetup_time.isoformat(), "placeName": "Ferry pier"} | overrides
        return await client.put(f"/offers/{offer.id}/meetup", json=body, headers=proposer.headers)

    return propose


@pytest.fixture
def confirm_meetup(client, offer):
    async def confirm(participant, *, version=1):
        return await client.post(
            f"/offers/{offer.id}/meetup/confirm", json={"version": version}, headers=participant.headers
        )

    return confirm
