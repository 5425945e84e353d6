from datetime import timedelta

from aiohttp import web

from teamwright.database import get_current_time
from tests.support.billing import fetch_plan


async def refuse_acknowledgement(request):
    return web.Response(status=503) if request.path.endswith(":acknowledge") else None


async def test_granted_purchase_is_acknowledged(google_play, member):
    purchase = await google_play.buy_product(member)

    assert purchase.is_acknowledged


async def test_refused_purchase_is_not_acknowledged(google_play, member, create_member):
    purchase = google_play.add_purchase(await create_member())

    await google_play.submit_purchase(member, purchase)

    assert not purchase.is_acknowledged


async def test_failed_acknowledgement_still_grants_the_plan(google_play, member):
    google_play.interceptor = refuse_acknowledgement

    await google_play.buy_product(member)

    assert await fetch_plan(member) == "creators"


async def test_failed_acknowledgement_is_retried_within_a_day(google_play, member, run_jobs_after):
    google_play.interceptor = refuse_acknowledgement
    purchase = await google_play.buy_product(member)
    google_play.interceptor = None

    await run_jobs_after(timedelta(days=1))

    assert purchase.is_acknowledged


async def test_cancelled_subscription_past_its_expiry_is_refused(google_play, member):
    yesterday = get_current_time() - timedelta(days=1)
    purchase = google_play.add_purchase(member, will_renew=False, expires_at=yesterday)

    response = await google_play.submit_purchase(member, purchase)

    assert response.json()["code"] == "subscription_inactive"


async def test_plan_change_retires_the_linked_subscription(google_play, member):
    pro_purchase = await google_play.buy_product(member, product_id="pro_monthly")

    await google_play.buy_product(member, replaced_id=pro_purchase.id)

    assert await fetch_plan(member) == "creators"


async def test_retired_subscription_cannot_be_replayed(google_play, member):
    pro_purchase = await google_play.buy_product(member, product_id="pro_monthly")
    await google_play.buy_product(member, replaced_id=pro_purchase.id)

    response = await google_play.submit_purchase(member, pro_purchase)

    assert response.json()["code"] == "subscription_inactive"


async def test_access_token_is_reused(google_play, member):
    await google_play.buy_product(member)
    google_play.fail_requests(500, "/token")

    response = await google_play.submit_purchase(member, google_play.add_purchase(member))

    assert response.status_code == 200


async def test_expired_access_token_is_renewed(google_play, member, advance_clock):
    await google_play.buy_product(member)
    google_play.fail_requests(500, "/token")
    advance_clock(timedelta(hours=1))

    response = await google_play.submit_purchase(member, google_play.add_purchase(member))

    assert response.json()["code"] == "store_unavailable"
