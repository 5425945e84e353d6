import asyncio
from contextlib import asynccontextmanager

import pytest
from redis.asyncio import Redis

from tests.support.sockets import TIMEOUT_SECONDS, wait_until


@pytest.fixture
def stop_redis(redis, remote_socket):
    """Return a context manager that ends once the second worker has subscribed again."""

    @asynccontextmanager
    async def stop_redis():
        async with Redis.from_url(redis.url) as client, asyncio.timeout(TIMEOUT_SECONDS):
            while not await client.pubsub_channels():  # noqa: ASYNC110
                await asyncio.sleep(0.01)
        await redis.crash()
        try:
            yield
        finally:
            await redis.start()
        await wait_until(lambda: not remote_socket.socket.connected)

    return stop_redis


async def test_write_is_acknowledged_without_redis(workspace, remote_socket, stop_redis):
    async with stop_redis():
        acknowledgement = await remote_socket.send_message(workspace)

    assert await workspace.list_items("messages") == [acknowledgement["data"]]


async def test_member_removed_during_the_outage_receives_no_message(
    workspace, remote_socket, worker_urls, connect_socket, stop_redis
):
    async with stop_redis():
        sender = await connect_socket(worker_urls[1], workspace.owner, workspace)
        await workspace.remove_member()
        await sender.send_message(workspace, "Secret")
        await remote_socket.drain_events()
    await wait_until(lambda: not sender.socket.connected)

    assert (sender.list_bodies(), remote_socket.list_bodies()) == (["Secret"], [])


async def test_socket_that_missed_an_event_is_made_to_reconnect(
    workspace, remote_socket, stop_redis
):
    async with stop_redis():
        await workspace.create_message()

    assert (remote_socket.list_bodies(), remote_socket.socket.connected) == ([], False)


async def test_events_cross_workers_after_the_outage(
    workspace, worker_urls, connect_socket, stop_redis
):
    async with stop_redis():
        await workspace.create_message(body="During")
    receiver = await connect_socket(worker_urls[1], workspace.member, workspace)

    message = await workspace.create_message(body="After")

    assert await receiver.wait_for_events("message:new") == [message]
