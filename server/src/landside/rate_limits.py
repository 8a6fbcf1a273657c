"""Moving-window rate limits, counted in Redis so that all replicas share them."""

import hashlib
import math
import time
from dataclasses import dataclass

from limits import RateLimitItem
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter

from landside.context import AppContext
from landside.errors import RateLimitedError


@dataclass(frozen=True)
class RateLimit:
    name: str
    windows: list[RateLimitItem]

    def check(self, context: AppContext, subject: str) -> None:
        """Raise RateLimitedError if `subject` has no attempt left. Count nothing."""
        limiter, key = create_limiter(context), self.build_key(subject)
        full_windows = [window for window in self.windows if not limiter.test(window, key)]
        if full_windows:
            raise self.build_error(limiter, key, full_windows)

    def consume(self, context: AppContext, subject: str) -> None:
        """Count one attempt by `subject`, or raise RateLimitedError."""
        self.check(context, subject)
        limiter, key = create_limiter(context), self.build_key(subject)
        for window in self.windows:
            # Concurrent attempts can all pass check(); hit() is atomic.
            if not limiter.hit(window, key):
                raise self.build_error(limiter, key, [window])

    def reset(self, context: AppContext, subject: str) -> None:
        limiter = create_limiter(context)
        for window in self.windows:
            limiter.clear(window, self.build_key(subject))

    def build_key(self, subject: str) -> str:
        return f"{self.name}:{hashlib.sha256(subject.encode()).hexdigest()}"

    def build_error(
        self, limiter: MovingWindowRateLimiter, key: str, full_windows: list[RateLimitItem]
    ) -> RateLimitedError:
        reset_time = max(
            limiter.get_window_stats(window, key).reset_time for window in full_windows
        )
        retry_after_sec = max(1, math.ceil(reset_time - time.time()))
        return RateLimitedError(
            f"rate limit {self.name} is exceeded; retry after {retry_after_sec} s",
            retry_after_sec=retry_after_sec,
        )


def create_limiter(context: AppContext) -> MovingWindowRateLimiter:
    storage = RedisStorage(
        context.settings.redis_url, connection_pool=context.redis.connection_pool
    )
    return MovingWindowRateLimiter(storage)
