import pytest

from tests.support.member_data import create_member_data


@pytest.fixture
async def member_data(context, create_member):
    return await create_member_data(context, create_member)
