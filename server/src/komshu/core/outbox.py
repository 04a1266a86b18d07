"""Collects a transaction's events and jobs, and writes each kind with one statement before the commit."""

from dataclasses import dataclass, field
from typing import Any, NamedTuple, cast

import asyncpg
from pgqueuer import AsyncpgDriver, Queries
from pgqueuer.domain.settings import DBSettings
from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

EVENT_CHANNEL = "komshu_events"
EVENT_PAYLOAD = func.unnest(bindparam("payloads", type_=ARRAY(Text))).column_valued("payload")
NOTIFY = select(func.pg_notify(EVENT_CHANNEL, EVENT_PAYLOAD))
# Built once, because reading the settings takes longer than enqueuing a job.
QUEUE_SETTINGS = DBSettings()


class PendingJob(NamedTuple):
    name: str
    payload: bytes
    dedupe_key: str | None


@dataclass
class Outbox:
    event_payloads: list[str] = field(default_factory=list)
    jobs: list[PendingJob] = field(default_factory=list)


def reset_outbox(db_session: AsyncSession) -> None:
    db_session.info["outbox"] = Outbox()


def get_outbox(db_session: AsyncSession) -> Outbox:
    """Only a session from `Database.begin_transaction` has an outbox. Any other raises KeyError."""
    outbox: Outbox = db_session.info["outbox"]
    return outbox


async def flush_outbox(db_session: AsyncSession) -> None:
    outbox = get_outbox(db_session)
    reset_outbox(db_session)
    if outbox.event_payloads:
        connection = await db_session.connection()
        await connection.execute(NOTIFY, {"payloads": outbox.event_payloads})
    if outbox.jobs:
        await insert_jobs(db_session, outbox.jobs)


async def insert_jobs(db_session: AsyncSession, jobs: list[PendingJob]) -> None:
    queries = Queries(AsyncpgDriver(await get_driver_connection(db_session)), settings=QUEUE_SETTINGS)
    await queries.enqueue(
        [job.name for job in jobs],
        [job.payload for job in jobs],
        priority=[0] * len(jobs),
        dedupe_key=[job.dedupe_key for job in jobs],
        on_conflict="skip",
    )


async def get_driver_connection(db_session: AsyncSession) -> "asyncpg.Connection[Any]":
    """Return the session's asyncpg connection, inside the session's transaction."""
    connection = await db_session.connection()
    pooled_connection = await connection.get_raw_connection()
    driver_connection = cast("asyncpg.Connection[Any]", pooled_connection.driver_connection)
    if not driver_connection.is_in_transaction():
        # SQLAlchemy sends BEGIN only with the first statement.
        await connection.exec_driver_sql("SELECT 1")
    return driver_connection
