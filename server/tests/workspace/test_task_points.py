import asyncio

from tests.support.collaborations import insert_collaboration
from tests.support.workspaces import insert_workspace


async def fetch_scores(*members):
    responses = [await member.client.get("/members/me") for member in members]
    return [response.json()["trustScore"] for response in responses]


async def test_points_go_to_the_assignee(workspace):
    task = await workspace.create_task(assignee=workspace.member)

    await workspace.update_task(task, state="done")

    assert await fetch_scores(workspace.owner, workspace.member) == [0, 2]


async def test_response_shows_the_new_score(workspace):
    task = await workspace.create_task(assignee=workspace.member, state="done")

    assert task["assignee"]["trustScore"] == 2


async def test_unassigned_task_earns_nothing(workspace):
    await workspace.create_task(state="done")

    assert await fetch_scores(workspace.owner, workspace.member) == [0, 0]


async def test_owner_without_a_team_earns_nothing(context, create_member):
    owner = await create_member()
    collaboration = await insert_collaboration(context, owner)

    body = {"clientId": "a", "title": "Solo", "assigneeId": str(owner.id), "state": "done"}
    response = await owner.client.post(f"/collaborations/{collaboration.id}/tasks", json=body)

    assert response.json()["assignee"]["trustScore"] == 0


async def test_reopening_removes_the_points(workspace):
    task = await workspace.create_task(assignee=workspace.member, state="done")

    await workspace.update_task(task, state="doing")

    assert await fetch_scores(workspace.member) == [0]


async def test_deleting_removes_the_points(workspace):
    task = await workspace.create_task(assignee=workspace.member, state="done")

    await workspace.owner.client.delete(f"/tasks/{task['id']}")

    assert await fetch_scores(workspace.member) == [0]


async def test_reassigning_a_done_task_moves_the_points(workspace):
    task = await workspace.create_task(assignee=workspace.member, state="done")

    await workspace.update_task(task, assigneeId=str(workspace.owner.id))

    assert await fetch_scores(workspace.owner, workspace.member) == [2, 0]


async def test_toggling_counts_once(workspace):
    task = await workspace.create_task(assignee=workspace.member)

    for state in ("done", "todo", "done", "done"):
        await workspace.update_task(task, state=state)

    assert await fetch_scores(workspace.member) == [2]


async def test_concurrent_tasks_stop_at_twenty_points(workspace):
    await asyncio.gather(
        *(workspace.create_task(assignee=workspace.member, state="done") for _ in range(12))
    )

    assert await fetch_scores(workspace.member) == [20]


async def test_opposite_reassignments_in_two_collaborations_do_not_deadlock(context, workspace):
    owner, member = workspace.owner, workspace.member
    other_workspace = await insert_workspace(context, owner, member)

    async def reassign_repeatedly(target, assignees):
        task = await target.create_task(state="done")
        for assignee in assignees * 5:
            (await target.update_task(task, assigneeId=str(assignee.id))).raise_for_status()

    await asyncio.gather(
        reassign_repeatedly(workspace, [owner, member]),
        reassign_repeatedly(other_workspace, [member, owner]),
    )

    assert await fetch_scores(owner, member) == [2, 2]
