"""Two worker processes that share a database and a Redis server started for these tests."""

from contextlib import AsyncExitStack

import pytest
from httpx import AsyncClient

from benchmarks.environment import open_app, start_worker
from benchmarks.servers import start_redis
from tests.support.members import MemberFactory
from tests.support.sockets import open_socket_factory
from tests.support.workspaces import insert_workspace


@pytest.fixture(scope="module")
async def app():
    async with open_app("workers") as app:
        yield app


@pytest.fixture(scope="module")
async def redis():
    async with start_redis() as redis:
        yield redis


@pytest.fixture(scope="module")
async def worker_urls(app, redis):
    database_url = app.state.context.settings.database_url
    async with (
        start_worker(database_url, variables={"REDIS_URL": redis.url}) as first_worker,
        start_worker(database_url, variables={"REDIS_URL": redis.url}) as second_worker,
    ):
        yield first_worker.url, second_worker.url


@pytest.fixture
async def workspace(app, worker_urls):
    """A workspace whose members send their HTTP requests to the first worker."""
    members = [await MemberFactory(app).create_member() for _ in range(2)]
    async with AsyncExitStack() as stack:
        for member in members:
            client = AsyncClient(base_url=worker_urls[0], headers=member.client.headers, timeout=20)
            member.client = await stack.enter_async_context(client)
        yield await insert_workspace(app.state.context, *members)


@pytest.fixture
async def connect_socket():
    async with open_socket_factory() as connect_socket:
        yield connect_socket


@pytest.fixture
async def remote_socket(workspace, worker_urls, connect_socket):
    """The member's socket, in the workspace's room on the second worker."""
    return await connect_socket(worker_urls[1], workspace.member, workspace)
