import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select, text

from komshu.app import build_job_registry
from komshu.core.jobs import JobRegistry, JobType, enqueue_job
from komshu.core.outbox import flush_outbox
from komshu.core.worker import MAX_RUNNING_JOB_COUNT, run_worker
from tests.support.jobs import COUNTER_JOB, CounterPayload

TIMEOUT_S = 30
HANGING_JOB = JobType("hanging", CounterPayload)


async def count_jobs(context):
    async with context.database.open_read_session() as db_session:
        return await db_session.scalar(text("SELECT count(*) FROM pgqueuer"))


async def enqueue_value(context, value, *, job_type=COUNTER_JOB, **options):
    async with context.database.begin_transaction() as db_session:
        enqueue_job(db_session, job_type, CounterPayload(value=value), **options)


async def terminate_other_connections(context):
    async with context.database.open_read_session() as db_session:
        await db_session.execute(
            text(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
                " WHERE datname = current_database() AND pid <> pg_backend_pid()"
            )
        )


@pytest.fixture
def handled_values():
    return asyncio.Queue()


@pytest.fixture
def registry(handled_values):
    registry = JobRegistry()

    @registry.handle(COUNTER_JOB)
    async def record_value(_, payload):
        handled_values.put_nowait(payload.value)
        if payload.value < 0:
            raise ValueError("negative value")

    return registry


@pytest.mark.parametrize("is_first_statement", [True, False])
async def test_job_rolls_back_with_its_transaction(context, is_first_statement):
    async with context.database.begin_transaction() as db_session:
        if not is_first_statement:
            await db_session.execute(select(1))
        enqueue_job(db_session, COUNTER_JOB, CounterPayload(value=1))
        await flush_outbox(db_session)
        await db_session.rollback()

    assert await count_jobs(context) == 0


async def test_job_with_a_queued_dedupe_key_is_skipped(context):
    await enqueue_value(context, 1, dedupe_key="same")
    await enqueue_value(context, 2, dedupe_key="same")

    assert await count_jobs(context) == 1


async def test_worker_runs_a_queued_job(context, registry, handled_values):
    await enqueue_value(context, 7)

    async with run_worker(context, registry):
        assert await asyncio.wait_for(handled_values.get(), TIMEOUT_S) == 7


async def test_worker_retries_a_failed_job(context, registry, handled_values):
    await enqueue_value(context, -1)

    async with run_worker(context, registry), asyncio.timeout(TIMEOUT_S):
        assert [await handled_values.get(), await handled_values.get()] == [-1, -1]


@pytest.fixture
def batch_registry(handled_values):
    registry = JobRegistry()

    @registry.handle_batch(COUNTER_JOB)
    async def record_batch(_, payloads):
        handled_values.put_nowait({payload.value for payload in payloads})
        return [ValueError("negative value") if payload.value < 0 else None for payload in payloads]

    return registry


async def test_jobs_of_one_dequeue_share_a_batch(context, batch_registry, handled_values):
    await enqueue_value(context, 1)
    await enqueue_value(context, 2)

    async with run_worker(context, batch_registry), asyncio.timeout(TIMEOUT_S):
        assert await handled_values.get() == {1, 2}


async def test_only_the_failed_job_of_a_batch_is_retried(context, batch_registry, handled_values):
    await enqueue_value(context, 1)
    await enqueue_value(context, -1)

    async with run_worker(context, batch_registry), asyncio.timeout(TIMEOUT_S):
        assert [await handled_values.get(), await handled_values.get()] == [{1, -1}, {-1}]


async def test_worker_resumes_after_its_connection_is_terminated(context, registry, handled_values):
    async with run_worker(context, registry), asyncio.timeout(TIMEOUT_S):
        await enqueue_value(context, 1)
        await handled_values.get()
        await terminate_other_connections(context)

        await enqueue_value(context, 2)

        assert await handled_values.get() == 2


async def test_worker_resumes_although_a_job_hung_when_its_connection_was_terminated(
    context, registry, handled_values
):
    has_started = asyncio.Event()

    @registry.handle(HANGING_JOB)
    async def hang_once(_context, _payload):
        if not has_started.is_set():
            has_started.set()
            await asyncio.Event().wait()

    async with run_worker(context, registry), asyncio.timeout(TIMEOUT_S):
        await enqueue_value(context, 1, job_type=HANGING_JOB)
        await has_started.wait()
        await terminate_other_connections(context)

        await enqueue_value(context, 2)

        assert await handled_values.get() == 2


async def test_limited_jobs_cannot_fill_a_worker(context):
    limits = [job_type.concurrency_limit for job_type in build_job_registry().bind_handlers(context)]

    assert sum(limits) < MAX_RUNNING_JOB_COUNT


async def test_shutdown_during_a_periodic_task_logs_no_error(context, caplog):
    registry = JobRegistry()
    running_tasks = asyncio.Queue()

    @registry.repeat(timedelta(days=1))
    async def hang(_):
        running_tasks.put_nowait(asyncio.current_task())
        await asyncio.Event().wait()

    async with run_worker(context, registry):
        running_task = await asyncio.wait_for(running_tasks.get(), TIMEOUT_S)
    await asyncio.wait([running_task], timeout=TIMEOUT_S)

    assert [record for record in caplog.records if record.levelname == "ERROR"] == []


async def test_periodic_task_runs_at_start_up(context):
    registry = JobRegistry()
    has_run = asyncio.Event()

    @registry.repeat(timedelta(days=1))
    async def record_run(_):
        has_run.set()

    async with run_worker(context, registry):
        assert await asyncio.wait_for(has_run.wait(), TIMEOUT_S)
