import math
import time
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import count

from cachetools import TTLCache

from komshu.core.errors import RateLimitedError

HOUR_SECONDS = 60 * 60


@dataclass(frozen=True)
class RateLimit:
    amount: int
    window_seconds: int

    def __str__(self) -> str:
        return f"{self.amount} per {self.window_seconds} s"


class RateLimiter:
    """Counts in fixed windows, in this process's memory, so each server process allows the full limit.

    The `limits` package is not used: its memory storage scans every key, up to 100 times a second.
    """

    def __init__(self) -> None:
        self._counters_by_action: dict[str, TTLCache[object, Iterator[int]]] = {}

    def consume(self, limit: RateLimit, *, action: str, key: object) -> None:
        if action not in self._counters_by_action:
            self._counters_by_action[action] = TTLCache(
                maxsize=math.inf, ttl=limit.window_seconds, timer=time.time
            )
        # A counter expires one window after its insertion, however often it is read.
        counter = self._counters_by_action[action].setdefault(key, count(1))
        if next(counter) > limit.amount:
            raise RateLimitedError(f"action={action} is limited to {limit}")
