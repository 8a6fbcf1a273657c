from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy import Engine
from sqlalchemy.orm import Session

from landside.adapters import Adapters
from landside.config import Settings
from landside.database import create_database_engine
from landside.events.publisher import EventPublisher, take_queued_events
from landside.routing.engine import RoutingEngine

REDIS_TIMEOUT_SECONDS = 2


@dataclass(frozen=True)
class AppContext:
    """The settings and connections that one API or worker process shares."""

    settings: Settings
    adapters: Adapters
    engine: Engine
    redis: Redis
    event_publisher: EventPublisher
    routing_engine: RoutingEngine

    @contextmanager
    def begin_transaction(self) -> Iterator[Session]:
        """Commit on exit, then publish the driver events that the transaction recorded.

        Open and close this within one synchronous function. A connection that is held while its
        request waits for another thread, as in a FastAPI dependency, deadlocks the pool.
        """
        with Session(self.engine, expire_on_commit=False) as session, session.begin():
            yield session
        self.event_publisher.publish(take_queued_events(session))

    def close(self) -> None:
        self.engine.dispose()
        self.redis.close()
        self.routing_engine.close()


def create_context(settings: Settings, adapters: Adapters) -> AppContext:
    return AppContext(
        settings=settings,
        adapters=adapters,
        engine=create_database_engine(settings),
        redis=Redis.from_url(
            settings.redis_url,
            decode_responses=True,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            # One immediate retry replaces a connection that a Redis restart closed.
            retry=Retry(NoBackoff(), retries=1),
        ),
        event_publisher=EventPublisher(settings.redis_url, REDIS_TIMEOUT_SECONDS),
        routing_engine=RoutingEngine(settings.routing_url),
    )


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
