"""The behaviour that both stores share, through the real verifiers."""

import asyncio

import pytest

from teamwright.billing.service import RECEIPTS_PER_MEMBER
from tests.support.billing import (
    delete_account_during_requests,
    fetch_plan,
    fetch_plan_expiry,
    fetch_subscription,
    list_subscriptions,
)
from tests.support.stores import Purchase


@pytest.mark.parametrize(
    ("product_id", "expected_plan"), [("creators_monthly", "creators"), ("pro_yearly", "pro")]
)
async def test_active_subscription_grants_its_plan(store, member, product_id, expected_plan):
    await store.buy_product(member, product_id=product_id)

    assert await fetch_plan(member) == expected_plan


async def test_plan_expires_with_the_subscription(store, member):
    purchase = await store.buy_product(member)

    assert await fetch_plan_expiry(member) == purchase.expires_at


async def test_grace_period_grants_the_plan_until_it_ends(store, member):
    purchase = await store.buy_product(member, status="grace_period")

    assert await fetch_plan_expiry(member) == purchase.expires_at


async def test_grace_period_is_reported_to_the_app(store, member):
    await store.buy_product(member, status="grace_period")

    assert (await fetch_subscription(member))["state"] == "grace_period"


async def test_cancelled_subscription_grants_the_plan_until_expiry(store, member):
    purchase = await store.buy_product(member, will_renew=False)

    assert await fetch_plan_expiry(member) == purchase.expires_at


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        pytest.param({"status": "expired"}, "subscription_inactive", id="expired"),
        pytest.param({"status": "revoked"}, "subscription_inactive", id="revoked"),
        pytest.param({"status": "on_hold"}, "subscription_inactive", id="on_hold"),
        pytest.param({"app_id": "com.example.other"}, "invalid_input", id="wrong_app"),
        pytest.param({"product_id": "gold_weekly"}, "invalid_input", id="wrong_product"),
    ],
)
async def test_refused_purchase_leaves_the_plan_unchanged(store, member, fields, expected_code):
    await store.buy_product(member)
    purchase = store.add_purchase(member, **{"product_id": "pro_monthly", **fields})

    response = await store.submit_purchase(member, purchase)

    assert response.json()["code"] == expected_code
    assert await fetch_plan(member) == "creators"


async def test_purchase_unknown_to_the_store_is_refused(store, member):
    response = await store.submit_purchase(member, Purchase(member.id))

    assert response.json()["message"] == "The store doesn't recognise this purchase."


@pytest.mark.parametrize(
    "receipt", ["not a receipt", "..", "a/b?c", "e30.e30.é", pytest.param("x" * 20_000, id="long")]
)
async def test_malformed_receipt_is_refused_without_a_store_request(store, member, receipt):
    response = await store.submit_receipt(member, receipt)

    assert (response.status_code, store.request_count) == (422, 0)


async def test_replaying_a_receipt_changes_nothing(store, member):
    purchase = store.add_purchase(member)

    first, second = [await store.submit_purchase(member, purchase) for _ in range(2)]

    assert (second.status_code, second.json()) == (200, first.json())


async def test_concurrent_replays_all_succeed(store, member):
    purchase = store.add_purchase(member)

    responses = await asyncio.gather(*(store.submit_purchase(member, purchase) for _ in range(5)))

    assert [response.json()["plan"] for response in responses] == ["creators"] * 5


async def test_purchase_made_for_another_member_is_refused(store, member, create_member):
    purchase = store.add_purchase(await create_member())

    response = await store.submit_purchase(member, purchase)

    assert response.json()["code"] == "subscription_of_another_member"
    assert await fetch_plan(member) == "free"


async def test_purchase_without_a_buyer_goes_to_one_member_only(store, create_member):
    members = [await create_member() for _ in range(3)]
    purchase = store.add_purchase(None)

    await asyncio.gather(*(store.submit_purchase(member, purchase) for member in members))

    assert sorted([await fetch_plan(member) for member in members]) == ["creators", "free", "free"]


async def test_subscription_moves_to_the_member_that_the_store_now_names(
    store, member, create_member
):
    purchase = await store.buy_product(member)
    new_buyer = await create_member()
    purchase.member_id = new_buyer.id

    await store.submit_purchase(new_buyer, purchase)

    assert (await fetch_plan(member), await fetch_plan(new_buyer)) == ("free", "creators")


async def test_subscription_of_a_deleted_account_can_be_restored(store, member, create_member):
    former_member = await create_member()
    purchase = await store.buy_product(former_member)
    await former_member.client.delete("/members/me")

    await store.submit_purchase(member, purchase)

    assert await fetch_plan(member) == "creators"


async def test_account_deleted_during_verification_gets_no_subscription(context, app_store, member):
    delete_account_during_requests(app_store, member)

    await app_store.submit_purchase(member, app_store.add_purchase(member))

    assert await list_subscriptions(context) == []


@pytest.mark.parametrize("status", [401, 429, 500, 503])
async def test_store_error_is_reported_as_temporary(store, member, status):
    store.fail_requests(status)

    response = await store.submit_purchase(member, store.add_purchase(member))

    assert (response.status_code, response.json()["code"]) == (503, "store_unavailable")


async def test_unreadable_store_response_is_reported_as_temporary(store, member):
    store.fail_requests(200, text="<html>Maintenance</html>")

    response = await store.submit_purchase(member, store.add_purchase(member))

    assert response.json()["code"] == "store_unavailable"


async def test_store_timeout_is_reported_as_temporary(store, store_client, member):
    store_client.timeout = 0.05
    store.stall_requests()

    response = await store.submit_purchase(member, store.add_purchase(member))

    assert response.json()["code"] == "store_unavailable"


async def test_refused_receipts_count_toward_the_rate_limit(google_play, member):
    for _ in range(RECEIPTS_PER_MEMBER.max_requests):
        await google_play.submit_receipt(member, "unknown")

    response = await google_play.submit_receipt(member, "unknown")

    assert response.status_code == 429


async def test_highest_plan_applies_across_stores(app_store, google_play, member):
    await app_store.buy_product(member, product_id="pro_monthly")
    await google_play.buy_product(member, product_id="creators_yearly")

    assert await fetch_plan(member) == "pro"
