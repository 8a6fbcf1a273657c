from dataclasses import dataclass

from landside.auth.tokens import DriverIdentity

RATE_WINDOW_SECONDS = 10
# The app sends a position every 4 seconds.
MAX_EVENTS_PER_WINDOW = 100


@dataclass(slots=True)
class Connection:
    """The state of one authenticated socket."""

    identity: DriverIdentity
    # The session's id as text: the name of its room, and the key of its position.
    session_key: str
    window_start: float = 0
    event_count: int = 0

    def consume_event(self, timestamp: float) -> bool:
        """Count one incoming event. Return whether it is within the rate limit."""
        if abs(timestamp - self.window_start) >= RATE_WINDOW_SECONDS:
            self.window_start = timestamp
            self.event_count = 0
        self.event_count += 1
        return self.event_count <= MAX_EVENTS_PER_WINDOW
