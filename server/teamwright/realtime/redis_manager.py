"""Carries socket events between workers, and recovers from a Redis outage."""

import asyncio
import json
from collections.abc import AsyncIterator
from typing import Any

import structlog
from redis import RedisError
from redis.asyncio import Redis
from socketio.async_pubsub_manager import AsyncPubSubManager

logger = structlog.get_logger()

# An acknowledgement waits for its broadcast, so an unresponsive Redis delays it by this long.
TIMEOUT_SECONDS = 2
RETRY_DELAY_SECONDS = 0.5


class RedisManager(AsyncPubSubManager):  # type: ignore[misc]
    """A pub/sub backend that disconnects its sockets after a gap in its subscription.

    Redis keeps no history, so broadcasts, removals and sign-outs within a gap are lost.
    Reconnecting makes each client authenticate, join and refetch. `socketio.AsyncRedisManager`
    resubscribes silently, which would leave those sockets stale.
    """

    name = "redis"

    def __init__(self, redis_url: str) -> None:
        super().__init__(channel="teamwright")
        self.redis = Redis.from_url(
            redis_url, socket_timeout=TIMEOUT_SECONDS, socket_connect_timeout=TIMEOUT_SECONDS
        )

    async def disconnect_local_sockets(self) -> None:
        for socket_id, _ in list(self.get_participants("/", None)):
            await self.server.disconnect(socket_id, ignore_queue=True)

    async def _publish(self, data: dict[str, Any]) -> None:
        await self.redis.publish(self.channel, json.dumps(data))

    async def _listen(self) -> AsyncIterator[bytes]:
        is_first_subscription = True
        while True:
            try:
                async with self.redis.pubsub() as subscription:
                    await subscription.subscribe(self.channel)
                    async for message in subscription.listen():
                        if message["type"] == "message":
                            yield message["data"]
                        elif message["type"] == "subscribe" and not is_first_subscription:
                            await self.disconnect_local_sockets()
                        is_first_subscription = False
            except RedisError as error:
                logger.warning("redis_unavailable", error_type=type(error).__name__)
                is_first_subscription = False
                await asyncio.sleep(RETRY_DELAY_SECONDS)
