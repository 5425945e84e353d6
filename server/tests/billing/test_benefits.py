from tests.support.collaborations import insert_collaboration
from tests.support.stores import PERIOD


async def fetch_match_score(viewer):
    return (await viewer.client.get("/collaborations")).json()["items"][0]["matchScore"]


async def test_pro_adds_two_to_the_match_score(context, app_store, member, create_member):
    viewer = await create_member()
    await insert_collaboration(context, member)
    free_score = await fetch_match_score(viewer)

    await app_store.buy_product(member, product_id="pro_monthly")

    assert await fetch_match_score(viewer) == free_score + 2


async def test_pro_bonus_ends_at_expiry(context, app_store, member, create_member, advance_clock):
    viewer = await create_member()
    await insert_collaboration(context, member)
    free_score = await fetch_match_score(viewer)
    await app_store.buy_product(member, product_id="pro_monthly", will_renew=False)

    advance_clock(PERIOD)

    assert await fetch_match_score(viewer) == free_score


async def test_purchase_lifts_the_publishing_limit(context, app_store, member):
    for _ in range(2):
        await insert_collaboration(context, member)
    draft = await insert_collaboration(context, member, status="draft")
    await app_store.buy_product(member)

    response = await member.client.post(f"/collaborations/{draft.id}/publish")

    assert response.status_code == 200


async def test_status_counts_current_usage(context, member, create_member):
    await insert_collaboration(context, member)
    await insert_collaboration(context, member, status="draft")
    other = await insert_collaboration(context, await create_member())
    await member.client.post(f"/roles/{other.role_ids[0]}/applications", json={"pitch": "Hello"})

    status = (await member.client.get("/billing/status")).json()

    assert status["usage"] == {"activeCollaborations": 1, "pendingApplications": 1}


async def test_plan_without_a_subscription_is_kept(create_member, run_jobs_after):
    member = await create_member(plan="pro")
    await run_jobs_after(PERIOD)

    status = (await member.client.get("/billing/status")).json()

    assert (status["plan"], status["subscription"]) == ("pro", None)
