"""Each test sends a request that authenticates before the deletion and commits after it."""

import pytest
from sqlalchemy import select

from teamwright.members.models import Member
from tests.support.applications import create_application, post_action
from tests.support.collaborations import insert_collaboration
from tests.support.community import send_decision, send_report
from tests.support.database import execute_statement
from tests.support.races import send_behind_member_lock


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
