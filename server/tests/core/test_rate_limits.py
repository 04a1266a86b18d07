import pytest
import time_machine

from komshu.core.errors import RateLimitedError
from komshu.core.rate_limits import RateLimit, RateLimiter

LIMIT = RateLimit(2, window_seconds=10)


@pytest.fixture
def exhausted_limiter():
    limiter = RateLimiter()
    for _ in range(LIMIT.amount):
        limiter.consume(LIMIT, action="upload", key="deniz")
    return limiter


def is_allowed(limiter, *, action="upload", key="deniz"):
    try:
        limiter.consume(LIMIT, action=action, key=key)
    except RateLimitedError:
        return False
    return True


def test_call_past_the_limit_is_refused(exhausted_limiter):
    assert not is_allowed(exhausted_limiter)


@pytest.mark.parametrize("overrides", [{"key": "elif"}, {"action": "export"}])
def test_each_action_and_key_has_its_own_count(exhausted_limiter, overrides):
    assert is_allowed(exhausted_limiter, **overrides)


def test_refused_calls_do_not_extend_the_window():
    limiter = RateLimiter()
    results = []
    for elapsed_seconds in (0, 1, 9, 11):
        with time_machine.travel(elapsed_seconds, tick=False):
            results.append(is_allowed(limiter))

    assert results == [True, True, False, True]
