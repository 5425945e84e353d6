import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import update

from teamwright.database import get_current_time
from teamwright.members.models import Member
from tests.support.collaborations import insert_collaboration
from tests.support.database import execute_statement
from tests.support.drafts import create_draft, publish_draft


async def test_publishing_opens_the_collaboration(create_member):
    owner = await create_member()

    response = await publish_draft(owner, await create_draft(owner))

    assert response.json()["status"] == "open"
    assert response.json()["publishedAt"] is not None


async def test_publishing_without_a_role_is_refused(create_member):
    owner = await create_member()

    response = await publish_draft(owner, await create_draft(owner, roles=[]))

    assert response.status_code == 422
    assert response.json()["fields"] == {"roles": "Add at least one role"}


async def test_publishing_names_every_missing_field(create_member):
    owner = await create_member()
    draft = await owner.client.post("/collaborations", json={"title": "Tool library"})

    response = await publish_draft(owner, draft.json())

    expected_fields = {"roles", "type", "need", "model", "startDate", "targetEndDate"}
    assert response.json()["fields"].keys() == expected_fields


@pytest.mark.parametrize(
    ("plan", "active_count", "expected_status"),
    [
        ("free", 1, 200),
        ("free", 2, 403),
        ("creators", 9, 200),
        ("creators", 10, 403),
        ("pro", 11, 200),
    ],
)
async def test_the_plan_limits_active_collaborations(
    context, create_member, plan, active_count, expected_status
):
    owner = await create_member(plan=plan)
    for index in range(active_count):
        await insert_collaboration(context, owner, status=("open", "in_progress")[index % 2])

    response = await publish_draft(owner, await create_draft(owner))

    assert response.status_code == expected_status


async def test_drafts_and_ended_collaborations_do_not_count_toward_the_limit(
    context, create_member
):
    owner = await create_member()
    for status in ("open", "draft", "completed", "cancelled"):
        await insert_collaboration(context, owner, status=status)

    response = await publish_draft(owner, await create_draft(owner))

    assert response.status_code == 200


async def test_an_expired_plan_has_the_free_limit(context, create_member):
    owner = await create_member(plan="pro")
    for _ in range(3):
        await insert_collaboration(context, owner)
    yesterday = get_current_time() - timedelta(days=1)
    await execute_statement(context, update(Member).values(plan_expires_at=yesterday))

    response = await publish_draft(owner, await create_draft(owner))

    assert response.json() == {
        "code": "plan_limit_reached",
        "message": "Free covers 2 active collaborations.",
    }


async def test_a_publish_over_the_limit_keeps_the_draft(context, create_member):
    owner = await create_member()
    for _ in range(2):
        await insert_collaboration(context, owner)
    draft = await create_draft(owner)

    await publish_draft(owner, draft)

    assert (await owner.client.get(f"/collaborations/{draft['id']}")).json() == draft


async def test_parallel_publishes_never_pass_the_limit(create_member):
    owner = await create_member()
    drafts = [await create_draft(owner) for _ in range(8)]

    responses = await asyncio.gather(*(publish_draft(owner, draft) for draft in drafts))

    assert sorted(response.status_code for response in responses) == [200] * 2 + [403] * 6
