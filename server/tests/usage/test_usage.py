import asyncio

import pytest
from sqlalchemy import func, select

from teamwright.usage.models import UsageTotal
from tests.support.database import execute_statement


def send_usage(client, *names, count=1):
    events = [{"name": name, "count": count} for name in names]
    return client.post("/usage-events", json={"events": events})


async def load_totals(context):
    statement = select(UsageTotal.name, func.sum(UsageTotal.count)).group_by(UsageTotal.name)
    return dict((await execute_statement(context, statement)).tuples().all())


async def test_concurrent_batches_add_up(context, client):
    await asyncio.gather(
        send_usage(client, "Discover", "post_thread", count=2),
        send_usage(client, "post_thread", "Discover", "Discover"),
    )

    assert await load_totals(context) == {"Discover": 4, "post_thread": 3}


async def test_name_outside_the_list_is_refused(client):
    assert (await send_usage(client, "sam@example.com")).status_code == 422


@pytest.mark.parametrize("count", [0, 1001])
async def test_count_out_of_range_is_refused(client, count):
    assert (await send_usage(client, "Discover", count=count)).status_code == 422


def test_table_has_no_identifying_column():
    assert UsageTotal.__table__.columns.keys() == ["day", "name", "count"]
