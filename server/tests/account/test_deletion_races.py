"""Each test commits an account deletion and a conflicting request in a fixed order."""

import asyncio

import pytest
from sqlalchemy import select

from teamwright.context import open_transaction
from teamwright.members.models import Member
from tests.support.applications import create_application, post_action
from tests.support.collaborations import insert_collaboration
from tests.support.community import (
    post_answer,
    post_thread,
    send_decision,
    send_report,
    upvote_post,
)
from tests.support.database import execute_statement
from tests.support.races import TIMEOUT_SECONDS, send_behind_member_lock


@pytest.fixture
async def member(create_member):
    return await create_member()


@pytest.fixture
def send_during_deletion(context, member):
    async def send_request(request):
        deletion = member.client.delete("/members/me")
        responses = await send_behind_member_lock(context, member, deletion, request)
        responses[0].raise_for_status()
        return responses[1]

    return send_request


async def load_column(context, member, column):
    return (await execute_statement(context, select(column).where(Member.id == member.id))).scalar()


async def test_profile_edit_does_not_restore_the_profile(context, member, send_during_deletion):
    await send_during_deletion(member.client.patch("/members/me", json={"bio": "I live in Oslo."}))

    assert await load_column(context, member, Member.bio) == ""


async def test_password_change_leaves_no_hash(context, member, send_during_deletion):
    body = {"password": "correct horse"}

    await send_during_deletion(member.client.put("/auth/password", json=body))

    assert await load_column(context, member, Member.password_hash) is None


async def test_acceptance_is_refused(context, create_member, member, send_during_deletion):
    owner = await create_member()
    [role_id] = (await insert_collaboration(context, owner)).role_ids
    application_id = await create_application(member, role_id)

    response = await send_during_deletion(post_action(owner, application_id, "accept"))

    assert response.json()["code"] == "application_not_pending"


async def test_decision_on_the_member_is_refused(create_member, member, send_during_deletion):
    moderator = await create_member(is_moderator=True)
    await send_report(await create_member(), "member", member.id)

    response = await send_during_deletion(send_decision(moderator, "uphold", "member", member.id))

    assert response.json()["code"] == "already_decided"


async def test_deletion_does_not_wait_for_an_insert_that_references_the_member(context, member):
    async with open_transaction(context) as db, asyncio.timeout(TIMEOUT_SECONDS):
        # The lock that a foreign key check takes.
        await db.execute(select(Member.id).with_for_update(read=True, key_share=True))

        response = await member.client.delete("/members/me")

    assert response.status_code == 204


async def test_erasing_text_waits_for_an_acceptance(context, create_member, member):
    owner = await create_member()
    [role_id] = (await insert_collaboration(context, owner)).role_ids
    acceptance = post_action(owner, await create_application(member, role_id), "accept")
    deletion = member.client.delete("/members/me?eraseText=true")

    responses = await send_behind_member_lock(context, member, acceptance, deletion)

    assert [response.status_code for response in responses] == [200, 204]


async def test_erasing_text_waits_for_a_change_to_an_answer(context, create_member, member):
    thread_author = await create_member()
    answer = await post_answer(member, await post_thread(thread_author))
    await upvote_post(thread_author, answer)
    answer_deletion = member.client.delete(f"/answers/{answer['id']}")
    deletion = member.client.delete("/members/me?eraseText=true")

    responses = await send_behind_member_lock(context, member, answer_deletion, deletion)

    assert [response.status_code for response in responses] == [204, 204]


async def test_deletion_frees_a_seat_that_was_just_filled(context, create_member, member):
    owner = await create_member()
    collaboration = await insert_collaboration(context, owner)
    application_id = await create_application(member, collaboration.role_ids[0])
    acceptance = post_action(owner, application_id, "accept")

    await send_behind_member_lock(context, member, acceptance, member.client.delete("/members/me"))

    detail = (await owner.client.get(f"/collaborations/{collaboration.id}")).json()
    assert detail["roles"][0]["filled"] == 0
