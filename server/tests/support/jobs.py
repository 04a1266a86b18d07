from pydantic import BaseModel

from komshu.core.jobs import JobType


class CounterPayload(BaseModel):
    value: int


COUNTER_JOB = JobType("counter", CounterPayload)
