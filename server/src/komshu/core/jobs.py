"""Declares and enqueues background work. A job can run more than once, so handlers are idempotent."""

from collections.abc import Awaitable, Callable, Coroutine
from dataclasses import dataclass, field
from datetime import timedelta
from functools import partial
from typing import Any, Generic, TypeVar

from aiodataloader import DataLoader
from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.context import AppContext
from komshu.core.outbox import PendingJob, get_outbox

PayloadT = TypeVar("PayloadT", bound=BaseModel)
JobHandler = Callable[[AppContext, PayloadT], Awaitable[None]]
# Returns one entry per payload: the error that fails its job, or None.
BatchHandler = Callable[[AppContext, list[PayloadT]], Coroutine[Any, Any, list[Exception | None]]]
BoundHandler = Callable[[Any], Awaitable[object]]
PeriodicTask = Callable[[AppContext], Awaitable[None]]


@dataclass(frozen=True)
class JobType(Generic[PayloadT]):
    name: str
    payload_type: type[PayloadT]
    # Across all server processes; 0 means unlimited.
    concurrency_limit: int = 0
    # A handler that raises is retried with exponential backoff, from 1 s up to 5 minutes.
    max_retries: int = 12


@dataclass
class JobRegistry:
    """A domain's job handlers and periodic tasks, collected the way an `APIRouter` collects routes."""

    handlers: dict[JobType[Any], JobHandler[Any]] = field(default_factory=dict)
    batch_handlers: dict[JobType[Any], BatchHandler[Any]] = field(default_factory=dict)
    intervals: dict[PeriodicTask, timedelta] = field(default_factory=dict)

    def handle(self, job_type: JobType[PayloadT]) -> Callable[[JobHandler[PayloadT]], JobHandler[PayloadT]]:
        def register_handler(handler: JobHandler[PayloadT]) -> JobHandler[PayloadT]:
            self.handlers[job_type] = handler
            return handler

        return register_handler

    def handle_batch(
        self, job_type: JobType[PayloadT]
    ) -> Callable[[BatchHandler[PayloadT]], BatchHandler[PayloadT]]:
        """Pass the jobs that start together to one call. If that raises, all of them are retried."""

        def register_handler(handler: BatchHandler[PayloadT]) -> BatchHandler[PayloadT]:
            self.batch_handlers[job_type] = handler
            return handler

        return register_handler

    def repeat(self, interval: timedelta) -> Callable[[PeriodicTask], PeriodicTask]:
        """Run the task at start-up and then at each `interval`, in every server process."""

        def register_task(task: PeriodicTask) -> PeriodicTask:
            self.intervals[task] = interval
            return task

        return register_task

    def include(self, registry: "JobRegistry") -> None:
        self.handlers.update(registry.handlers)
        self.batch_handlers.update(registry.batch_handlers)
        self.intervals.update(registry.intervals)

    def bind_handlers(self, context: AppContext) -> dict[JobType[Any], BoundHandler]:
        """Return for each job type a function that takes one payload."""
        bound_handlers: dict[JobType[Any], BoundHandler] = {}
        for job_type, handler in self.handlers.items():
            bound_handlers[job_type] = partial(handler, context)
        for job_type, batch_handler in self.batch_handlers.items():
            bound_handlers[job_type] = DataLoader(partial(batch_handler, context), cache=False).load
        return bound_handlers


def enqueue_job(
    db_session: AsyncSession,
    job_type: JobType[PayloadT],
    payload: PayloadT,
    *,
    dedupe_key: str | None = None,
) -> None:
    """Enqueue with the session's commit, unless a queued or running job has the same `dedupe_key`."""
    job = PendingJob(job_type.name, payload.model_dump_json().encode(), dedupe_key)
    get_outbox(db_session).jobs.append(job)
