import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from komshu.core.clock import get_current_time
from komshu.core.events import Event, EventType, publish_event
from komshu.core.jobs import enqueue_job
from komshu.core.outbox import EVENT_CHANNEL, flush_outbox
from komshu.models.users import UserSession
from tests.support.jobs import COUNTER_JOB, CounterPayload

TIMEOUT_S = 30


async def list_queued_values(context):
    async with context.database.open_read_session() as db_session:
        payloads = await db_session.scalars(text("SELECT payload FROM pgqueuer ORDER BY id"))
    return [CounterPayload.model_validate_json(payload).value for payload in payloads]


@pytest.fixture
async def received_ids(context):
    resource_ids = asyncio.Queue()

    def record_event(_connection, _pid, _channel, payload):
        resource_ids.put_nowait(Event.model_validate_json(payload).resource_id)

    connection = await context.database.open_listener_connection(application_name="test_listener")
    await connection.add_listener(EVENT_CHANNEL, record_event)
    yield resource_ids
    await connection.close()


async def test_events_of_a_transaction_arrive_in_publishing_order(context, received_ids):
    resource_ids = [uuid4() for _ in range(5)]
    async with context.database.begin_transaction() as db_session:
        for resource_id in resource_ids:
            publish_event(db_session, EventType.OFFER_STATUS, resource_id=resource_id, recipient_ids=[])

    async with asyncio.timeout(TIMEOUT_S):
        assert [await received_ids.get() for _ in resource_ids] == resource_ids


async def test_jobs_of_a_transaction_are_queued_in_order(context):
    async with context.database.begin_transaction() as db_session:
        for value in (3, 1, 2):
            enqueue_job(db_session, COUNTER_JOB, CounterPayload(value=value))

    assert await list_queued_values(context) == [3, 1, 2]


async def test_dedupe_key_applies_within_a_transaction(context):
    async with context.database.begin_transaction() as db_session:
        for value in (1, 2):
            enqueue_job(db_session, COUNTER_JOB, CounterPayload(value=value), dedupe_key="same")

    assert await list_queued_values(context) == [1]


async def test_flushed_job_is_not_queued_again_at_the_commit(context):
    async with context.database.begin_transaction() as db_session:
        enqueue_job(db_session, COUNTER_JOB, CounterPayload(value=1))
        await flush_outbox(db_session)

    assert await list_queued_values(context) == [1]


async def test_failed_commit_queues_no_job(context):
    async def commit_session_of_unknown_user():
        async with context.database.begin_transaction() as db_session:
            db_session.add(UserSession(user_id=uuid4(), expires_at=get_current_time()))
            enqueue_job(db_session, COUNTER_JOB, CounterPayload(value=1))

    with pytest.raises(IntegrityError):
        await commit_session_of_unknown_user()

    assert await list_queued_values(context) == []


async def test_read_session_cannot_enqueue_a_job(context):
    async with context.database.open_read_session() as db_session:
        with pytest.raises(KeyError, match="outbox"):
            enqueue_job(db_session, COUNTER_JOB, CounterPayload(value=1))
