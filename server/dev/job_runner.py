"""Runs queued jobs in the caller's task, for the seed and the tests, where no worker is running."""

from sqlalchemy import text

from komshu.app import build_job_registry
from komshu.core.context import AppContext

TAKE_NEXT_JOB = text("""
    DELETE FROM pgqueuer
    WHERE id = (SELECT min(id) FROM pgqueuer WHERE status = 'queued')
    RETURNING entrypoint, payload
""")


async def run_queued_jobs(context: AppContext) -> None:
    """Run until the queue is empty, including the jobs that these enqueue. A handler's error propagates."""
    handlers = build_job_registry().bind_handlers(context)
    job_types = {job_type.name: job_type for job_type in handlers}
    while True:
        async with context.database.begin_transaction() as db_session:
            job = (await db_session.execute(TAKE_NEXT_JOB)).first()
        if job is None:
            return
        job_type = job_types[job.entrypoint]
        await handlers[job_type](job_type.payload_type.model_validate_json(job.payload))
