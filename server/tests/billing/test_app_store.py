from dataclasses import replace

from tests.support.billing import fetch_plan, fetch_subscription
from tests.support.stores import Purchase


async def test_sandbox_answers_for_an_id_that_production_lacks(app_store, member):
    await app_store.buy_product(member, is_sandbox=True)

    assert await fetch_plan(member) == "creators"


async def test_sandbox_answers_while_production_is_unauthorized(app_store, member):
    app_store.fail_requests(401, "/production")

    await app_store.buy_product(member, is_sandbox=True)

    assert await fetch_plan(member) == "creators"


async def test_unauthorized_production_does_not_prove_a_purchase_invalid(app_store, member):
    app_store.fail_requests(401, "/production")

    response = await app_store.submit_purchase(member, app_store.add_purchase(member))

    assert response.json()["code"] == "store_unavailable"


async def test_invalid_transaction_id_is_refused(app_store, member):
    app_store.fail_requests(400, text='{"errorCode": 4000006}')

    response = await app_store.submit_purchase(member, Purchase(member.id))

    assert response.status_code == 422


async def test_retryable_not_found_is_reported_as_temporary(app_store, member):
    app_store.fail_requests(404, text='{"errorCode": 4040002}')

    response = await app_store.submit_purchase(member, Purchase(member.id))

    assert response.json()["code"] == "store_unavailable"


async def test_product_comes_from_the_store_and_not_from_the_receipt(app_store, member):
    purchase = app_store.add_purchase(member, product_id="creators_monthly")

    await app_store.submit_purchase(member, replace(purchase, product_id="pro_yearly"))

    assert await fetch_plan(member) == "creators"


async def test_upgrade_applies_at_once(app_store, member):
    purchase = await app_store.buy_product(member)
    purchase.product_id = "pro_monthly"

    await app_store.submit_purchase(member, purchase)

    assert await fetch_plan(member) == "pro"


async def test_downgrade_is_reported_as_the_next_product(app_store, member):
    await app_store.buy_product(member, product_id="pro_monthly", next_product_id="creators_yearly")

    subscription = await fetch_subscription(member)

    assert subscription["product"]["id"] == "pro_monthly"
    assert subscription["nextProduct"]["id"] == "creators_yearly"


async def test_plain_renewal_has_no_next_product(app_store, member):
    await app_store.buy_product(member)

    assert (await fetch_subscription(member))["nextProduct"] is None
