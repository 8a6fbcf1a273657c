from collections.abc import Callable
from dataclasses import dataclass

from landside.context import AppContext

DEFAULT_QUEUE = "default"


@dataclass(frozen=True)
class PeriodicTask:
    """A function that finds its own work in PostgreSQL, so that a lost run loses nothing."""

    function: Callable[[AppContext], None]
    interval_seconds: float
    queue: str = DEFAULT_QUEUE

    @property
    def name(self) -> str:
        return self.function.__name__
