"""Runs a registry's jobs (PgQueuer) and periodic tasks (APScheduler) inside the server process."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import UTC, timedelta
from functools import partial
from typing import Any

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from pgqueuer import AsyncpgDriver, Job, Queries, QueueManager
from pgqueuer.executors import DatabaseRetryEntrypointExecutor
from pgqueuer.types import ListenerMode
from sqlalchemy import text

from komshu.core.clock import get_current_time
from komshu.core.context import AppContext
from komshu.core.jobs import BoundHandler, JobRegistry, JobType, PeriodicTask
from komshu.core.outbox import QUEUE_SETTINGS

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
SHUTDOWN_TIMEOUT_SECONDS = 5
DEQUEUE_TIMEOUT = timedelta(seconds=1)
DEQUEUE_DELAY_SECONDS = 0.05
DEQUEUE_BATCH_SIZE = 20
# The jobs of a killed process restart after this long.
HEARTBEAT_TIMEOUT = timedelta(seconds=10)
# Above the sum of all concurrency limits, so that jobs stuck on an outside service cannot fill a process.
MAX_RUNNING_JOB_COUNT = 500
JOB_LOG_RETENTION = timedelta(days=1)

jobs = JobRegistry()


@jobs.repeat(timedelta(hours=1))
async def prune_job_log(context: AppContext) -> None:
    parameters = {"cutoff": get_current_time() - JOB_LOG_RETENTION}
    async with context.database.begin_transaction() as db_session:
        await db_session.execute(text("DELETE FROM pgqueuer_log WHERE created < :cutoff"), parameters)


@asynccontextmanager
async def run_worker(context: AppContext, registry: JobRegistry) -> AsyncIterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for task, interval in registry.intervals.items():
        scheduler.add_job(
            run_periodic_task,
            "interval",
            [task, context],
            name=task.__name__,
            seconds=interval.total_seconds(),
            next_run_time=get_current_time(),
        )
    scheduler.start()
    consumer = QueueConsumer(context, registry)
    consumer_task = asyncio.create_task(consumer.run())
    try:
        yield
    finally:
        scheduler.shutdown(wait=False)
        consumer.stop()
        with suppress(TimeoutError):
            await asyncio.wait_for(consumer_task, SHUTDOWN_TIMEOUT_SECONDS)


async def run_periodic_task(task: PeriodicTask, context: AppContext) -> None:
    # Shutdown cancels a running task, which APScheduler would log as a failure. It runs again at start-up.
    with suppress(asyncio.CancelledError):
        await task(context)


class ThrottledQueries(Queries):
    """Lets jobs share a dequeue. Otherwise every change to the queue costs every process several queries."""

    async def dequeue(self, *args: Any, **kwargs: Any) -> list[Job]:  # noqa: ANN401
        await asyncio.sleep(DEQUEUE_DELAY_SECONDS)
        return await super().dequeue(*args, **kwargs)


class QueueConsumer:
    """Starts a new `QueueManager` whenever the connection drops, since PgQueuer does not reconnect."""

    def __init__(self, context: AppContext, registry: JobRegistry) -> None:
        self._context = context
        self._handlers = registry.bind_handlers(context)
        self._manager: QueueManager | None = None
        self._is_stopped = False

    async def run(self) -> None:
        while not self._is_stopped:
            try:
                await self._consume_until_disconnected()
            except Exception as error:
                logger.warning(
                    "Job queue failed with %r; reconnecting in %d s", error, RECONNECT_DELAY_SECONDS
                )
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    def stop(self) -> None:
        """Take no new job; `run` returns when the running ones finish."""
        self._is_stopped = True
        if self._manager:
            self._manager.shutdown.set()

    async def _consume_until_disconnected(self) -> None:
        connection = await self._context.database.open_listener_connection(
            application_name="komshu_job_worker"
        )
        try:
            manager = self._manager = QueueManager(
                ThrottledQueries(AsyncpgDriver(connection), settings=QUEUE_SETTINGS)
            )
            connection.add_termination_listener(lambda _: abort_manager(manager))
            for job_type, handler in self._handlers.items():
                self._add_entrypoint(manager, job_type, handler)
            if not self._is_stopped:
                await manager.run(
                    dequeue_timeout=DEQUEUE_TIMEOUT,
                    batch_size=DEQUEUE_BATCH_SIZE,
                    max_concurrent_tasks=MAX_RUNNING_JOB_COUNT,
                    heartbeat_timeout=HEARTBEAT_TIMEOUT,
                    log_aggregation_interval=timedelta(0),
                    listener_mode=ListenerMode.required,
                )
        finally:
            connection.terminate()

    def _add_entrypoint(self, manager: QueueManager, job_type: JobType[Any], handler: BoundHandler) -> None:
        @manager.entrypoint(
            job_type.name,
            concurrency_limit=job_type.concurrency_limit,
            executor_factory=partial(DatabaseRetryEntrypointExecutor, max_attempts=job_type.max_retries),
        )
        async def run_job(job: Job) -> None:
            with manager.get_context(job.id).cancellation:
                await handler(job_type.payload_type.model_validate_json(job.payload))


def abort_manager(manager: QueueManager) -> None:
    """End a disconnected manager, which would wait for its jobs although it cannot record their outcome.

    The jobs stay in the queue, and start again after `HEARTBEAT_TIMEOUT`.
    """
    manager.shutdown.set()
    manager.cancel_jobs(list(manager.job_context))
