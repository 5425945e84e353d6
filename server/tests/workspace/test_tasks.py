import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from teamwright.context import open_transaction
from teamwright.notifications.models import Notification
from teamwright.workspace import tasks
from teamwright.workspace.task_lists import count_open_tasks
from tests.support.database import execute_statement, record_queries
from tests.support.workspaces import insert_workspace


async def list_notifications(context):
    columns = select(Notification.member_id, Notification.kind, Notification.detail)
    return (await execute_statement(context, columns)).all()


async def list_assigned_titles(member):
    page = (await member.client.get("/members/me/tasks")).json()
    return [task["title"] for task in page["items"]]


async def test_new_task_is_listed_for_the_team(workspace):
    task = await workspace.create_task(
        workspace.member, title="  Book  the room ", assignee=workspace.member, dueDate="2027-03-12"
    )

    assert await workspace.list_items("tasks") == [task]
    assert (task["title"], task["state"], task["dueDate"], task["assignee"]["displayName"]) == (
        "Book the room",
        "todo",
        "2027-03-12",
        "Jun Watanabe",
    )


async def test_tasks_are_paged_oldest_first(workspace):
    created_tasks = [await workspace.create_task() for _ in range(5)]

    assert await workspace.list_items("tasks", limit=2) == created_tasks


async def test_query_count_does_not_grow_with_the_task_count(context, workspace):
    await workspace.create_task(assignee=workspace.owner)
    with record_queries(context) as queries_for_one:
        await workspace.list_items("tasks")
    for _ in range(5):
        await workspace.create_task(assignee=workspace.member)

    with record_queries(context) as queries_for_six:
        await workspace.list_items("tasks")

    assert len(queries_for_six) == len(queries_for_one)


async def test_concurrent_replays_store_one_task(workspace):
    await asyncio.gather(*(workspace.create_task(clientId="same") for _ in range(5)))

    assert len(await workspace.list_items("tasks")) == 1


async def test_replayed_creation_keeps_a_later_edit(workspace):
    task = await workspace.create_task(clientId="same", title="First")
    await workspace.update_task(task, title="Edited")

    replayed_task = await workspace.create_task(clientId="same", title="First")

    assert replayed_task["title"] == "Edited"


async def test_replayed_creation_does_not_restore_a_deleted_task(workspace):
    task = await workspace.create_task(clientId="same")
    await workspace.owner.client.delete(f"/tasks/{task['id']}")

    replayed_task = await workspace.create_task(clientId="same")

    assert replayed_task["isDeleted"]
    assert await workspace.list_items("tasks") == []


async def test_replayed_creation_succeeds_after_the_collaboration_ended(workspace):
    task = await workspace.create_task(clientId="same")
    await workspace.set_status("completed")

    assert await workspace.create_task(clientId="same") == task


async def test_concurrent_edits_of_different_fields_are_both_kept(workspace):
    task = await workspace.create_task()

    await asyncio.gather(
        workspace.update_task(task, title="Renamed"), workspace.update_task(task, state="doing")
    )

    [task] = await workspace.list_items("tasks")
    assert (task["title"], task["state"], task["version"]) == ("Renamed", "doing", 3)


async def test_null_clears_the_assignee_and_due_date(workspace):
    task = await workspace.create_task(assignee=workspace.member, dueDate="2027-03-12")

    task = (await workspace.update_task(task, assigneeId=None, dueDate=None)).json()

    assert (task["assignee"], task["dueDate"]) == (None, None)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "   "),
        ("title", None),
        ("title", "a\x00b"),
        ("title", "x" * 201),
        ("state", "blocked"),
        ("dueDate", "0001-01-01"),
        ("assigneeId", "00000000-0000-4000-8000-000000000000"),
    ],
)
async def test_invalid_value_is_reported_on_its_field(workspace, field, value):
    response = await workspace.update_task(await workspace.create_task(), **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_deleted_task_cannot_be_edited(workspace):
    task = await workspace.create_task()
    await workspace.member.client.delete(f"/tasks/{task['id']}")

    assert (await workspace.update_task(task, title="Back")).status_code == 404


async def test_task_beyond_the_limit_is_refused(workspace, monkeypatch):
    monkeypatch.setattr(tasks, "MAX_TASKS", 1)
    await workspace.create_task()

    body = {"clientId": uuid4().hex, "title": "One more"}
    response = await workspace.owner.client.post(f"{workspace.path}/tasks", json=body)

    assert response.json()["code"] == "too_many_tasks"


async def test_assignee_is_notified_once(context, workspace):
    task = await workspace.create_task(title="Order parts", assignee=workspace.member)
    await workspace.update_task(task, assigneeId=str(workspace.member.id), state="doing")

    assert await list_notifications(context) == [
        (workspace.member.id, "task_assigned", "Order parts")
    ]


async def test_assigning_oneself_notifies_nobody(context, workspace):
    await workspace.create_task(assignee=workspace.owner)

    assert await list_notifications(context) == []


async def test_departure_unassigns_only_open_tasks(workspace):
    for state in ("todo", "doing", "done"):
        await workspace.create_task(assignee=workspace.member, state=state)

    await workspace.remove_member()

    assignee_ids = [task["assigneeId"] for task in await workspace.list_items("tasks")]
    assert assignee_ids == [None, None, str(workspace.member.id)]


async def test_reopening_unassigns_a_former_member(workspace):
    task = await workspace.create_task(assignee=workspace.member, state="done")
    await workspace.remove_member()

    assert (await workspace.update_task(task, state="todo")).json()["assigneeId"] is None


async def test_my_tasks_span_collaborations_by_due_date(context, workspace):
    member = workspace.member
    other_workspace = await insert_workspace(context, workspace.owner, member, title="Cookbook")
    await workspace.create_task(title="Undated", assignee=member)
    await workspace.create_task(title="Later", assignee=member, dueDate="2027-05-01")
    await other_workspace.create_task(title="Sooner", assignee=member, dueDate="2027-04-01")

    first_page = (await member.client.get("/members/me/tasks?limit=2")).json()
    parameters = {"cursor": first_page["nextCursor"]}
    last_page = (await member.client.get("/members/me/tasks", params=parameters)).json()

    items = first_page["items"] + last_page["items"]
    assert [task["title"] for task in items] == ["Sooner", "Later", "Undated"]
    assert items[0]["collaboration"]["title"] == "Cookbook"


async def test_my_tasks_hold_only_own_open_tasks(workspace):
    await workspace.create_task(title="Mine", assignee=workspace.member)
    await workspace.create_task(title="Done", assignee=workspace.member, state="done")
    await workspace.create_task(title="Theirs", assignee=workspace.owner)
    deleted_task = await workspace.create_task(title="Deleted", assignee=workspace.member)
    await workspace.owner.client.delete(f"/tasks/{deleted_task['id']}")

    assert await list_assigned_titles(workspace.member) == ["Mine"]


async def test_my_tasks_omit_ended_collaborations(workspace):
    await workspace.create_task(assignee=workspace.member)
    await workspace.set_status("cancelled")

    assert await list_assigned_titles(workspace.member) == []


async def test_open_task_count_omits_done_tasks(context, workspace):
    for state in ("todo", "doing", "done"):
        await workspace.create_task(assignee=workspace.member, state=state)

    async with open_transaction(context) as db:
        assert await count_open_tasks(db, workspace.member.id) == 2
