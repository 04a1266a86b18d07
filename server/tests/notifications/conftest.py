import pytest

from tests.support.notifications import register_device
from tests.support.offers import create_offer


@pytest.fixture
def notify(context, run_jobs):
    """Call a `notify_about_...` function in a transaction, then run the jobs."""

    async def notify_and_run_jobs(notify_function, *arguments, **keyword_arguments):
        async with context.database.begin_transaction() as db_session:
            notify_function(db_session, *arguments, **keyword_arguments)
        await run_jobs()

    return notify_and_run_jobs


@pytest.fixture
async def offer(factory, client, adapters, run_jobs, user, neighbor):
    """An offer from `neighbor` to `user`, who registered a device after the offer's own notification."""
    offer = await create_offer(factory, sender=neighbor, owner=user)
    await run_jobs()
    adapters.mail_sender.sent_messages.clear()
    await register_device(client, user)
    return offer
