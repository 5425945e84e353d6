import pytest
from sqlalchemy import select

from teamwright.notifications.models import Notification
from teamwright.workspace.models import Task
from tests.support.database import execute_statement


async def leave_team(team):
    await team.member.client.post(f"{team.path}/leave")


async def remove_member(team):
    await team.owner.client.delete(f"{team.path}/members/{team.member.id}")


async def list_notifications(context):
    statement = select(Notification.member_id, Notification.kind)
    return (await execute_statement(context, statement)).all()


for_each_ending = pytest.mark.parametrize("end_membership", [leave_team, remove_member])


@for_each_ending
async def test_the_seat_is_freed(create_team, end_membership):
    team = await create_team()

    await end_membership(team)

    assert (await team.fetch_detail(team.owner))["roles"][0]["filled"] == 0


@for_each_ending
async def test_the_workspace_closes_to_the_former_member(create_team, end_membership):
    team = await create_team()

    await end_membership(team)

    assert (await team.member.client.get(f"{team.path}/tasks")).status_code == 404


@for_each_ending
async def test_open_tasks_are_unassigned(context, create_team, end_membership):
    team = await create_team()
    task = {"clientId": "task-1", "title": "Sketch", "assigneeId": str(team.member.id)}
    await team.owner.client.post(f"{team.path}/tasks", json=task)

    await end_membership(team)

    assert (await execute_statement(context, select(Task.assignee_id))).scalar_one() is None


async def test_leaving_notifies_the_owner(context, create_team):
    team = await create_team()

    await leave_team(team)

    assert await list_notifications(context) == [(team.owner.id, "member_left")]


async def test_removal_notifies_the_member(context, create_team):
    team = await create_team()

    await remove_member(team)

    assert await list_notifications(context) == [(team.member.id, "removed")]


async def test_the_owner_cannot_be_removed(create_team):
    team = await create_team()

    response = await team.owner.client.delete(f"{team.path}/members/{team.owner.id}")

    assert response.json()["code"] == "owner_cannot_leave"
