from contextlib import asynccontextmanager
from datetime import datetime, timedelta

import httpx
import pytest
from aiohttp.test_utils import TestServer

from teamwright import database
from teamwright.billing.rechecks import recheck_due_subscriptions, update_expiring_plans
from tests.support.stores import LocalAppStore, LocalGooglePlay


@pytest.fixture
async def store_client():
    # Without `trust_env`, no proxy variable can send a request away from loopback.
    async with httpx.AsyncClient(trust_env=False, timeout=30) as client:
        yield client


@pytest.fixture
def serve_store(context, store_client, monkeypatch):
    """Start a local store, and give the app the real verifier for it."""

    @asynccontextmanager
    async def start_store(store):
        async with TestServer(store.app, host="127.0.0.1") as server:
            verifier = store.create_verifier(store_client, f"http://127.0.0.1:{server.port}")
            monkeypatch.setitem(context.services.receipt_verifiers, store.name, verifier)
            yield store

    return start_store


@pytest.fixture
async def app_store(serve_store):
    async with serve_store(LocalAppStore()) as store:
        yield store


@pytest.fixture
async def google_play(serve_store):
    async with serve_store(LocalGooglePlay()) as store:
        yield store


@pytest.fixture(params=[LocalAppStore, LocalGooglePlay], ids=lambda store: store.name)
async def store(request, serve_store):
    async with serve_store(request.param()) as store:
        yield store


@pytest.fixture
async def member(create_member):
    return await create_member()


@pytest.fixture
def advance_clock(monkeypatch):
    class ShiftedDatetime(datetime):
        offset = timedelta()

        @classmethod
        def now(cls, tz):
            return datetime.now(tz) + cls.offset

    def add_offset(duration):
        ShiftedDatetime.offset += duration

    monkeypatch.setattr(database, "datetime", ShiftedDatetime)
    return add_offset


@pytest.fixture
def run_jobs_after(context, advance_clock):
    async def run_jobs(duration):
        advance_clock(duration)
        await recheck_due_subscriptions(context)
        await update_expiring_plans(context)

    return run_jobs
