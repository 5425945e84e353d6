import asyncio
from datetime import timedelta

import pytest

from teamwright.billing.rechecks import recheck_due_subscriptions
from teamwright.billing.schedule import OUTAGE_TOLERANCE, RETRY_INTERVAL
from tests.support.billing import (
    delete_account_during_requests,
    fetch_plan,
    fetch_plan_expiry,
    fetch_subscription,
    list_subscriptions,
)
from tests.support.stores import PERIOD

DAY = timedelta(days=1)
MINUTE = timedelta(minutes=1)


async def test_renewal_extends_the_plan(store, member, run_jobs_after):
    purchase = await store.buy_product(member)
    purchase.expires_at += PERIOD

    await run_jobs_after(PERIOD)

    assert await fetch_plan_expiry(member) == purchase.expires_at


async def test_refund_ends_the_plan_within_a_day(store, member, run_jobs_after):
    purchase = await store.buy_product(member)
    purchase.status = "revoked"

    await run_jobs_after(DAY)

    assert await fetch_plan(member) == "free"


async def test_cancellation_is_shown_within_a_day(store, member, run_jobs_after):
    purchase = await store.buy_product(member)
    purchase.will_renew = False

    await run_jobs_after(DAY)

    assert (await fetch_subscription(member))["willRenew"] is False


async def test_failed_renewal_ends_the_plan(store, member, run_jobs_after):
    purchase = await store.buy_product(member)
    await run_jobs_after(PERIOD - MINUTE)
    purchase.status = "on_hold"

    await run_jobs_after(MINUTE)

    assert await fetch_plan(member) == "free"


async def test_recovered_payment_restores_the_plan(store, member, run_jobs_after):
    purchase = await store.buy_product(member)
    purchase.status = "on_hold"
    await run_jobs_after(PERIOD)
    purchase.status = "active"
    purchase.expires_at += PERIOD

    await run_jobs_after(DAY)

    assert await fetch_plan(member) == "creators"


async def test_plan_has_no_gap_between_expiry_and_the_next_check(
    store, member, run_jobs_after, advance_clock
):
    await store.buy_product(member)
    await run_jobs_after(PERIOD - MINUTE)

    advance_clock(2 * MINUTE)

    assert await fetch_plan(member) == "creators"


async def test_outage_at_renewal_keeps_the_plan(store, member, run_jobs_after):
    await store.buy_product(member)
    store.fail_requests(503)

    await run_jobs_after(PERIOD + OUTAGE_TOLERANCE - timedelta(hours=1))

    assert await fetch_plan(member) == "creators"


async def test_outage_beyond_the_tolerance_ends_the_plan(store, member, run_jobs_after):
    await store.buy_product(member)
    store.fail_requests(503)

    await run_jobs_after(PERIOD + OUTAGE_TOLERANCE)

    assert await fetch_plan(member) == "free"


@pytest.mark.parametrize("fields", [{"will_renew": False}, {"status": "grace_period"}])
async def test_outage_extends_only_a_due_renewal(store, member, run_jobs_after, fields):
    await store.buy_product(member, **fields)
    store.fail_requests(503)

    await run_jobs_after(PERIOD)

    assert await fetch_plan(member) == "free"


async def test_failed_check_is_retried(store, member, run_jobs_after):
    purchase = await store.buy_product(member)
    store.fail_requests(503)
    await run_jobs_after(DAY)
    store.interceptor = None
    purchase.status = "revoked"

    await run_jobs_after(RETRY_INTERVAL)

    assert await fetch_plan(member) == "free"


async def test_subscription_that_the_store_forgot_ends_the_plan(store, member, run_jobs_after):
    await store.buy_product(member)
    store.purchases.clear()

    await run_jobs_after(DAY)

    assert await fetch_plan(member) == "free"


async def test_lower_plan_takes_over_when_the_higher_one_ends(app_store, member, run_jobs_after):
    pro_purchase = await app_store.buy_product(member, product_id="pro_monthly", will_renew=False)
    await app_store.buy_product(member, expires_at=pro_purchase.expires_at + PERIOD)

    await run_jobs_after(PERIOD)

    assert await fetch_plan(member) == "creators"


async def test_store_is_not_asked_before_a_check_is_due(app_store, member, run_jobs_after):
    await app_store.buy_product(member)
    app_store.request_count = 0

    await run_jobs_after(DAY / 2)

    assert app_store.request_count == 0


async def test_checks_stop_after_the_recovery_period(app_store, member, run_jobs_after):
    purchase = await app_store.buy_product(member)
    purchase.status = "expired"
    await run_jobs_after(PERIOD + 61 * DAY)
    app_store.request_count = 0

    await run_jobs_after(2 * DAY)

    assert app_store.request_count == 0


async def test_concurrent_workers_check_each_subscription_once(
    context, app_store, create_member, advance_clock
):
    for _ in range(6):
        await app_store.buy_product(await create_member())
    app_store.request_count = 0
    advance_clock(DAY)

    await asyncio.gather(*(recheck_due_subscriptions(context) for _ in range(4)))

    assert app_store.request_count == 6


async def test_slow_check_does_not_undo_a_later_upgrade(app_store, member, run_jobs_after):
    purchase = await app_store.buy_product(member)

    async def upgrade_before_responding(request):
        outdated_response = await app_store.get_statuses(request)
        app_store.interceptor = None
        purchase.product_id = "pro_monthly"
        await app_store.submit_purchase(member, purchase)
        return outdated_response

    app_store.interceptor = upgrade_before_responding
    await run_jobs_after(DAY)

    assert await fetch_plan(member) == "pro"


async def test_account_deleted_during_a_check_keeps_no_subscription(
    context, app_store, member, run_jobs_after
):
    await app_store.buy_product(member)
    delete_account_during_requests(app_store, member)

    await run_jobs_after(DAY)

    assert await list_subscriptions(context) == []
