import asyncio

import pytest

from teamwright.context import open_transaction
from teamwright.workspace.milestones import MAX_MILESTONES
from teamwright.workspace.summaries import load_workspace_summaries
from tests.support.workspaces import insert_workspace

MILESTONE_BODY = {"title": "Launch", "dueDate": "2027-04-01"}


async def test_milestones_are_listed_by_due_date(workspace):
    later_milestone = await workspace.create_milestone(dueDate="2027-05-01")
    sooner_milestone = await workspace.create_milestone(dueDate="2027-04-01")

    assert await workspace.list_items("milestones") == [sooner_milestone, later_milestone]


@pytest.mark.parametrize("changes", [{"done": True}, {"title": "Beta"}, {"dueDate": "2027-06-01"}])
async def test_edit_changes_only_the_given_field(workspace, changes):
    milestone = await workspace.create_milestone()

    await workspace.owner.client.patch(f"/milestones/{milestone['id']}", json=changes)

    assert await workspace.list_items("milestones") == [milestone | changes]


async def test_concurrent_deletes_remove_the_milestone_once(workspace):
    path = f"/milestones/{(await workspace.create_milestone())['id']}"

    responses = await asyncio.gather(*(workspace.owner.client.delete(path) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [204, 404]
    assert await workspace.list_items("milestones") == []


@pytest.mark.parametrize("method", ["POST", "PATCH", "DELETE"])
async def test_only_the_owner_changes_milestones(workspace, method):
    milestone = await workspace.create_milestone()
    path = f"{workspace.path}/milestones" if method == "POST" else f"/milestones/{milestone['id']}"

    response = await workspace.member.client.request(method, path, json=MILESTONE_BODY)

    assert response.status_code == 403


async def test_concurrent_additions_stop_at_the_limit(workspace):
    path = f"{workspace.path}/milestones"

    await asyncio.gather(
        *(workspace.owner.client.post(path, json=MILESTONE_BODY) for _ in range(MAX_MILESTONES + 2))
    )

    assert len(await workspace.list_items("milestones")) == MAX_MILESTONES


async def test_summaries_describe_each_workspace_separately(context, workspace):
    empty_workspace = await insert_workspace(context, workspace.owner, workspace.member)
    reached_milestone = await workspace.create_milestone(dueDate="2027-02-01")
    await workspace.owner.client.patch(
        f"/milestones/{reached_milestone['id']}", json={"done": True}
    )
    await workspace.create_milestone(dueDate="2027-04-01")
    next_milestone = await workspace.create_milestone(dueDate="2027-03-01")
    await workspace.create_task(state="done")
    await workspace.create_task()
    await workspace.create_message()

    collaboration_ids = [workspace.id, empty_workspace.id]
    async with open_transaction(context) as db:
        summaries = await load_workspace_summaries(db, workspace.member.id, collaboration_ids)

    assert [summaries[key].model_dump(mode="json") for key in collaboration_ids] == [
        {"taskCount": 2, "doneTaskCount": 1, "unreadCount": 1, "nextMilestone": next_milestone},
        {"taskCount": 0, "doneTaskCount": 0, "unreadCount": 0, "nextMilestone": None},
    ]
