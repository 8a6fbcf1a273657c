from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass

import structlog

from landside.context import AppContext
from landside.error_handlers import OUTAGE_ERRORS

DEFAULT_QUEUE = "default"

logger = structlog.get_logger()


@dataclass(frozen=True)
class PeriodicTask:
    """A function that finds its own work in PostgreSQL, so that a lost run loses nothing."""

    function: Callable[[AppContext], None]
    interval_seconds: float
    queue: str = DEFAULT_QUEUE

    @property
    def name(self) -> str:
        return self.function.__name__


@contextmanager
def isolate_failure(**log_fields: object) -> Iterator[None]:
    """Log one row's exception, so that the task goes on to the next row. An outage ends the run."""
    try:
        yield
    except OUTAGE_ERRORS:
        raise
    except Exception:
        logger.exception("row_failed", **{name: str(value) for name, value in log_fields.items()})
