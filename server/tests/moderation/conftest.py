import pytest

from tests.support.community import post_thread, raise_score_to_120


@pytest.fixture
async def author(context, create_member):
    """A member with a Trust Score of 120."""
    author = await create_member(display_name="Tomás Rivera")
    await raise_score_to_120(context, author)
    return author


@pytest.fixture
async def reader(create_member):
    return await create_member(display_name="Nadia Okafor")


@pytest.fixture
async def moderator(create_member):
    return await create_member(is_moderator=True)


@pytest.fixture
async def thread(author):
    return await post_thread(author)
