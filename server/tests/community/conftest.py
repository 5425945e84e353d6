import pytest

from tests.support.community import post_thread


@pytest.fixture
async def author(create_member):
    return await create_member(display_name="Tomás Rivera")


@pytest.fixture
async def reader(create_member):
    return await create_member(display_name="Nadia Okafor")


@pytest.fixture
async def thread(author):
    return await post_thread(author)
