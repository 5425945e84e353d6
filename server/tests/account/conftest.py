import pytest

from tests.support.footprint import create_footprint


@pytest.fixture
async def footprint(context, create_member):
    return await create_footprint(context, create_member)
