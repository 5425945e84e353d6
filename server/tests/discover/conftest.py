from functools import partial

import pytest

from tests.support.collaborations import insert_collaboration


@pytest.fixture
async def owner(create_member):
    return await create_member(display_name="Nadia Okafor")


@pytest.fixture
async def viewer(create_member):
    return await create_member(
        skills=["Figma", "UX research", "Python"],
        interests=["Health", "Climate"],
        goals=["start_business"],
        city="Malmö",
    )


@pytest.fixture
def publish(context, owner):
    """Insert a collaboration of `owner` that, by default, shares nothing with `viewer`."""
    return partial(
        insert_collaboration, context, owner, remote=False, roles=[{"skills": ["Sales"]}]
    )
