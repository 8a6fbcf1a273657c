import logging
import re

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

# PostgreSQL quotes a row's values after "DETAIL:", and Pydantic an input after "input_value=".
QUOTED_DATA_PATTERN = re.compile(r"(DETAIL: |input_value=).*")


def redact_quoted_data(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    for key in ("event", "error", "exception"):
        if isinstance(event.get(key), str):
            event[key] = QUOTED_DATA_PATTERN.sub(r"\1[redacted]", event[key])
    return event


def configure_logging(renderer: Processor, level: int = logging.INFO) -> None:
    """Send structlog's and the standard library's records to stderr through `renderer`."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
        redact_quoted_data,
    ]
    structlog.configure(
        processors=[*processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.make_filtering_bound_logger(level),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    # Libraries log URLs, which hold coordinates, and every periodic task below WARNING.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    logging.getLogger("landside").setLevel(level)
