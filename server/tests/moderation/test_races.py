"""Each test commits two conflicting requests in a fixed order."""

from teamwright.collaborations.listings import refresh_owner_listings
from teamwright.context import open_transaction
from teamwright.members.locking import lock_members
from tests.support.applications import list_own_statuses, post_application
from tests.support.collaborations import insert_collaboration
from tests.support.community import fetch_trust_score, send_decision, send_report
from tests.support.races import send_behind_member_lock


async def test_upholding_a_collaboration_report_during_a_plan_change(
    context, author, reader, moderator
):
    collaboration = await insert_collaboration(context, author)
    await send_report(reader, "collaboration", collaboration.id)

    async def change_plan():
        async with open_transaction(context) as db:
            await lock_members(db, [author.id])
            await refresh_owner_listings(db, author.id)

    decision = send_decision(moderator, "uphold", "collaboration", collaboration.id)
    _, response = await send_behind_member_lock(context, author, change_plan(), decision)

    assert response.status_code == 204


async def test_two_concurrent_decisions_cost_the_author_50_once(context, author, reader, moderator):
    await send_report(reader, "member", author.id)

    decisions = (send_decision(moderator, "uphold", "member", author.id) for _ in range(2))
    responses = await send_behind_member_lock(context, author, *decisions)

    assert [response.status_code for response in responses] == [204, 409]
    assert await fetch_trust_score(author) == 70


async def test_block_withdraws_an_application_that_commits_first(context, author, reader):
    [role_id] = (await insert_collaboration(context, author)).role_ids
    block = author.client.put(f"/members/{reader.id}/block")

    await send_behind_member_lock(context, reader, post_application(reader, role_id), block)

    assert await list_own_statuses(reader) == ["withdrawn"]


async def test_block_refuses_an_application_that_commits_second(context, author, reader):
    [role_id] = (await insert_collaboration(context, author)).role_ids
    block = author.client.put(f"/members/{reader.id}/block")

    await send_behind_member_lock(context, reader, block, post_application(reader, role_id))

    assert await list_own_statuses(reader) == []
