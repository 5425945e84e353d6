from datetime import datetime

from sqlalchemy import select

from teamwright.billing.models import Subscription
from tests.support.database import execute_statement


async def fetch_plan(member):
    return (await member.client.get("/members/me")).json()["plan"]


async def fetch_plan_expiry(member):
    return datetime.fromisoformat((await member.client.get("/members/me")).json()["planExpiresAt"])


async def fetch_subscription(member):
    return (await member.client.get("/billing/status")).json()["subscription"]


async def list_subscriptions(context):
    return (await execute_statement(context, select(Subscription))).all()


def delete_account_during_requests(store, member):
    async def delete_account(_request):
        await member.client.delete("/members/me")

    store.interceptor = delete_account
