import pytest

from tests.support.collaborations import insert_collaboration


@pytest.fixture
async def owner(create_member):
    return await create_member(display_name="Nadia Okafor")


@pytest.fixture
async def applicant(create_member):
    return await create_member(display_name="Maya Lindqvist", skills=["Figma", "Writing"])


@pytest.fixture
async def collaboration(context, owner):
    """An open collaboration of `owner`, with one seat for a Designer who knows Figma."""
    return await insert_collaboration(context, owner)


@pytest.fixture
def role_id(collaboration):
    return collaboration.role_ids[0]
