from datetime import datetime, timedelta

from landside.clock import get_current_time

FAILURE_THRESHOLD = 3
OPEN_DURATION = timedelta(seconds=15)


class CircuitBreaker:
    """Opens after consecutive failures, and then allows one attempt per OPEN_DURATION.

    It has no lock: a race between threads only adds an attempt.
    """

    def __init__(self) -> None:
        self.failure_count = 0
        self.last_attempt_at: datetime = get_current_time()

    def acquire_attempt(self) -> bool:
        now = get_current_time()
        if self.failure_count >= FAILURE_THRESHOLD and now - self.last_attempt_at < OPEN_DURATION:
            return False
        self.last_attempt_at = now
        return True

    def record_success(self) -> None:
        self.failure_count = 0

    def record_failure(self) -> None:
        self.failure_count += 1
