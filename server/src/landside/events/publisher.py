"""Publishes committed driver events to the replica that holds each driver's socket."""

from dataclasses import dataclass
from typing import Any
from urllib.parse import urlparse
from uuid import UUID

import socketio
from sqlalchemy.orm import Session

QUEUE_KEY = "queued_socket_events"


@dataclass(frozen=True)
class SocketEvent:
    # Addressed to a session, not a driver, so that an ended session's socket receives nothing.
    driver_session_id: UUID
    name: str
    payload: dict[str, Any]


def get_channel_name(redis_url: str) -> str:
    """Redis pub/sub ignores the database index, so the channel's name includes it."""
    return f"landside{urlparse(redis_url).path}"


def queue_event(session: Session, event: SocketEvent) -> None:
    session.info.setdefault(QUEUE_KEY, []).append(event)


def take_queued_events(session: Session) -> list[SocketEvent]:
    events: list[SocketEvent] = session.info.pop(QUEUE_KEY, [])
    return events


class EventPublisher:
    def __init__(self, redis_url: str, timeout_seconds: float) -> None:
        self.manager = socketio.RedisManager(
            redis_url,
            channel=get_channel_name(redis_url),
            write_only=True,
            redis_options={
                "socket_timeout": timeout_seconds,
                "socket_connect_timeout": timeout_seconds,
            },
        )

    def publish(self, events: list[SocketEvent]) -> None:
        """When Redis is down this only logs; the events are stored and delivered again."""
        for event in events:
            self.manager.emit(event.name, event.payload, room=str(event.driver_session_id))
