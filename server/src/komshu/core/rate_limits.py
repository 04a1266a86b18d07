from limits import RateLimitItem
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from komshu.core.errors import RateLimitedError


class RateLimiter:
    """Counts in this process's memory, so each server process allows the full limit."""

    def __init__(self) -> None:
        self._limiter = FixedWindowRateLimiter(MemoryStorage())

    def consume(self, limit: RateLimitItem, *, action: str, key: object) -> None:
        if not self._limiter.hit(limit, action, str(key)):
            raise RateLimitedError(f"action={action} is limited to {limit}")
