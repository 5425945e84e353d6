import asyncio
import socket

import pytest
from sqlalchemy import func, select, text

from dev.services import create_dev_services
from dev.settings import create_dev_settings
from teamwright.context import open_transaction
from teamwright.errors import ServiceUnavailableError
from teamwright.main import create_app
from tests.support.clients import create_client


async def test_unreachable_database_answers_503():
    with socket.socket() as reserved_socket:
        # The port is bound and not listening, so it refuses connections.
        reserved_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql://127.0.0.1:{reserved_socket.getsockname()[1]}/absent"
        settings = create_dev_settings(database_url=database_url, redis_url=None)

        response = await create_client(create_app(settings, create_dev_services())).get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


async def test_service_recovers_from_a_lost_connection(context, client):
    with pytest.raises(ServiceUnavailableError):
        async with open_transaction(context) as db:
            await db.execute(text("SELECT pg_terminate_backend(pg_backend_pid())"))

    assert (await client.get("/health")).status_code == 200


async def test_deadlock_victim_answers_503(context):
    barrier = asyncio.Barrier(2)

    async def lock_in_order(first_key, second_key):
        async with open_transaction(context) as db:
            await db.execute(select(func.pg_advisory_xact_lock(first_key)))
            await barrier.wait()
            await db.execute(select(func.pg_advisory_xact_lock(second_key)))

    results = await asyncio.gather(lock_in_order(1, 2), lock_in_order(2, 1), return_exceptions=True)

    assert {type(result) for result in results} == {type(None), ServiceUnavailableError}
