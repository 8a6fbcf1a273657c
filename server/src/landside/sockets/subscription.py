import asyncio

import socketio
from redis.asyncio.retry import Retry
from redis.backoff import ConstantBackoff

from landside.events.publisher import get_channel_name
from landside.sockets.rooms import RoomIndex

RESUBSCRIBE_INTERVAL_SECONDS = 1
CANCEL_RETRY_SECONDS = 0.1


class RedisSubscription(socketio.AsyncRedisManager, RoomIndex):
    """Receives the events that any process publishes. The library's manager cannot be closed."""

    def __init__(self, redis_url: str) -> None:
        super().__init__(
            redis_url,
            channel=get_channel_name(redis_url),
            redis_options={
                # The subscription is silent whenever there are no events.
                "socket_timeout": None,
                "socket_keepalive": True,
                # The manager's own backoff grows to 60 seconds, which outlasts an offer.
                "retry": Retry(ConstantBackoff(RESUBSCRIBE_INTERVAL_SECONDS), retries=-1),
            },
        )

    async def close(self) -> None:
        if self.redis is None:
            # The library subscribes when the first socket connects.
            return
        # On Python 3.11, asyncio.wait_for() within redis-py can swallow one cancellation.
        while self.thread.cancel():
            await asyncio.wait([self.thread], timeout=CANCEL_RETRY_SECONDS)
        await self.redis.aclose()
