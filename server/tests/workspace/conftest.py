from functools import partial

import pytest

from tests.support.sockets import open_socket_factory, serve_app
from tests.support.workspaces import insert_workspace


@pytest.fixture
async def workspace(context, create_member):
    owner = await create_member(display_name="Maya Lindqvist")
    member = await create_member(display_name="Jun Watanabe", city="Osaka")
    return await insert_workspace(context, owner, member)


@pytest.fixture(scope="session")
async def server_url(app):
    async with serve_app(app) as url:
        yield url


@pytest.fixture
async def connect_socket(context, server_url):
    async with open_socket_factory() as connect_to_url:
        yield partial(connect_to_url, server_url)
