import pytest

from tests.support.profiles import complete_workspace
from tests.support.workspaces import insert_workspace


@pytest.fixture
async def owner(create_member):
    return await create_member(display_name="Maya Lindqvist")


@pytest.fixture
async def member(create_member):
    return await create_member(
        display_name="Jun Watanabe", headline="Engineer", bio="Sensors.", city="Osaka"
    )


@pytest.fixture
async def workspace(context, owner, member):
    return await insert_workspace(context, owner, member, title="Urban heat study")


@pytest.fixture
async def completed(workspace):
    await complete_workspace(workspace)
    return workspace
