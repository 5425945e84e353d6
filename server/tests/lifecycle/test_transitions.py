import asyncio

import pytest
from sqlalchemy import select

from teamwright.applications.models import Application
from teamwright.collaborations.listing_models import Listing
from teamwright.members.models import Member
from teamwright.notifications.models import Notification
from tests.support.collaborations import insert_collaboration
from tests.support.database import execute_statement


async def load_scores(context):
    rows = await execute_statement(context, select(Member.id, Member.trust_score))
    return dict(rows.all())


async def test_starting_needs_a_member(context, create_member):
    owner = await create_member()
    collaboration = await insert_collaboration(context, owner)

    response = await owner.client.post(f"/collaborations/{collaboration.id}/start")

    assert response.json()["message"] == "Accept at least one member before you start."


@pytest.mark.parametrize(
    ("status", "action", "expected_message"),
    [
        ("open", "publish", "This collaboration is already published."),
        ("draft", "start", "Publish this collaboration first."),
        ("in_progress", "start", "This collaboration has already started."),
        ("open", "complete", "Start this collaboration before you mark it completed."),
        ("draft", "cancel", "A draft can't be cancelled. Delete it instead."),
        ("completed", "cancel", "This collaboration is completed, so it can't be changed."),
        ("cancelled", "publish", "This collaboration is cancelled, so it can't be changed."),
    ],
)
async def test_a_refusal_says_why(create_team, status, action, expected_message):
    team = await create_team(status)

    response = await team.owner.client.post(f"{team.path}/{action}")

    assert response.json()["message"] == expected_message


@pytest.mark.parametrize(
    ("status", "action", "expected_kind"),
    [
        ("open", "start", "collaboration_started"),
        ("in_progress", "complete", "collaboration_completed"),
        ("open", "cancel", "collaboration_cancelled"),
    ],
)
async def test_a_transition_notifies_the_members(
    context, create_team, status, action, expected_kind
):
    team = await create_team(status)

    await team.owner.client.post(f"{team.path}/{action}")

    rows = await execute_statement(context, select(Notification.member_id, Notification.kind))
    assert rows.all() == [(team.member.id, expected_kind)]


@pytest.mark.parametrize("action", ["start", "cancel"])
async def test_only_an_open_collaboration_is_listed(context, create_team, action):
    team = await create_team()

    await team.owner.client.post(f"{team.path}/{action}")

    assert (await execute_statement(context, select(Listing))).all() == []


@pytest.mark.parametrize("action", ["complete", "cancel"])
async def test_ending_declines_pending_applications(context, create_team, create_member, action):
    team = await create_team("in_progress")
    await team.send_application(await create_member())

    await team.owner.client.post(f"{team.path}/{action}")

    status = (await execute_statement(context, select(Application.status))).scalar_one()
    assert status == "declined"


async def test_concurrent_completes_award_40_points_once(context, create_team):
    team = await create_team("in_progress")

    await asyncio.gather(*(team.owner.client.post(f"{team.path}/complete") for _ in range(5)))

    assert await load_scores(context) == {team.owner.id: 40, team.member.id: 40}


async def test_a_member_who_left_earns_no_points(context, create_team):
    team = await create_team("in_progress")
    await team.member.client.post(f"{team.path}/leave")

    await team.owner.client.post(f"{team.path}/complete")

    assert (await load_scores(context))[team.member.id] == 0


async def test_cancelling_awards_no_points(context, create_team):
    team = await create_team("in_progress")

    await team.owner.client.post(f"{team.path}/cancel")

    assert await load_scores(context) == {team.owner.id: 0, team.member.id: 0}
