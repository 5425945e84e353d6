"""A resource names the rows that it refers to by id, as well as by a nested summary."""

import pytest

from tests.support.applications import list_items
from tests.support.collaborations import insert_collaboration
from tests.support.community import post_answer, post_thread, send_report


@pytest.fixture
async def member(create_member):
    return await create_member()


async def test_listed_thread_has_author_id(member):
    await post_thread(member)

    [thread] = await list_items(member, "/threads")

    assert thread["authorId"] == str(member.id)


async def test_answer_has_author_id(member):
    answer = await post_answer(member, await post_thread(member))

    assert answer["authorId"] == str(member.id)


async def test_card_has_owner_id(context, member):
    await insert_collaboration(context, member)

    [card] = await list_items(member, "/collaborations")

    assert card["ownerId"] == str(member.id)


async def test_role_has_collaboration_id(context, member):
    collaboration = await insert_collaboration(context, member)

    [role] = (await member.client.get(f"/collaborations/{collaboration.id}")).json()["roles"]

    assert role["collaborationId"] == str(collaboration.id)


async def test_teammate_has_member_id_and_role_id(context, create_member, member):
    collaboration = await insert_collaboration(context, await create_member(), members=[member])

    _, teammate = await list_items(member, f"/collaborations/{collaboration.id}/members")

    assert teammate["memberId"] == str(member.id)
    assert teammate["roleId"] == str(collaboration.role_ids[0])


async def test_report_has_reporter_id(create_member, member):
    response = await send_report(member, "member", (await create_member()).id)

    assert response.json()["reporterId"] == str(member.id)
