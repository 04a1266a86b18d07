import pytest
from sqlalchemy import text

from komshu.notifications.job_types import PUSH_OFFER_JOB
from tests.support.offers import create_accepted_offer, create_offer

QUEUED_PAYLOADS = text("SELECT payload FROM pgqueuer WHERE entrypoint = :entrypoint ORDER BY id")


@pytest.fixture
async def rival(factory):
    """A third user, who competes with `neighbor` for the listings of `user`."""
    return await factory.create_user(display_name="Mert")


@pytest.fixture
async def listing(factory, user):
    return await factory.create_listing(user)


@pytest.fixture
async def donation(factory, user):
    return await factory.create_listing(user, title="Wooden stool", mode="donation")


@pytest.fixture
async def pending_offer(factory, user, neighbor, listing):
    return await create_offer(factory, sender=neighbor, owner=user, listing=listing)


@pytest.fixture
async def accepted_offer(factory, user, neighbor, listing):
    return await create_accepted_offer(factory, sender=neighbor, owner=user, listing=listing)


@pytest.fixture
async def rival_offer(factory, user, rival, listing):
    return await create_offer(factory, sender=rival, owner=user, listing=listing)


@pytest.fixture
def get_notified_kinds(context):
    """Return a function that lists the kinds of the offer notifications queued for a user, oldest first."""

    async def get_kinds(recipient):
        async with context.database.open_read_session() as db_session:
            payloads = await db_session.scalars(QUEUED_PAYLOADS, {"entrypoint": PUSH_OFFER_JOB.name})
        notifications = [PUSH_OFFER_JOB.payload_type.model_validate_json(payload) for payload in payloads]
        return [item.kind for item in notifications if item.recipient_id == recipient.id]

    return get_kinds
