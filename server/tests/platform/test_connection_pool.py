import asyncio

import pytest
from sqlalchemy import select

from dev.services import create_dev_services
from teamwright import context as context_module
from teamwright.context import open_transaction
from teamwright.errors import ServiceUnavailableError
from teamwright.main import create_app


@pytest.fixture
async def single_connection_context(context):
    settings = context.settings.model_copy(update={"database_pool_size": 1})
    context = create_app(settings, create_dev_services()).state.context
    yield context
    await context.engine.dispose()


async def test_freed_connection_goes_to_the_longest_waiter(single_connection_context):
    names = []

    async def run_transaction(name):
        async with open_transaction(single_connection_context) as db:
            await db.execute(select(1))
            names.append(name)

    async with open_transaction(single_connection_context) as db:
        await db.execute(select(1))
        waiter = asyncio.create_task(run_transaction("waiter"))
        await asyncio.sleep(0.01)
        # This frees the connection, and the next line runs before the waiter wakes.
        await db.commit()
        await run_transaction("newcomer")
    await waiter

    assert names == ["waiter", "newcomer"]


async def test_wait_for_a_connection_times_out_with_503(single_connection_context, monkeypatch):
    async with open_transaction(single_connection_context):
        monkeypatch.setattr(context_module, "CONNECTION_TIMEOUT_SECONDS", 0.01)

        with pytest.raises(ServiceUnavailableError):
            async with open_transaction(single_connection_context):
                pass
