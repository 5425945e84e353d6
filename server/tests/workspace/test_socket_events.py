import pytest

from tests.support.workspaces import insert_workspace


async def test_message_reaches_the_room(workspace, connect_socket):
    sender = await connect_socket(workspace.owner, workspace)
    receiver = await connect_socket(workspace.member, workspace)

    acknowledgement = await sender.send_message(workspace)

    assert await receiver.wait_for_events("message:new") == [acknowledgement["data"]]


async def test_message_does_not_reach_another_room(context, workspace, connect_socket):
    other_workspace = await insert_workspace(context, workspace.owner, workspace.member)
    receiver = await connect_socket(workspace.member, other_workspace)

    await workspace.create_message()

    await receiver.drain_events()
    assert receiver.list_bodies() == []


async def test_message_deletion_reaches_the_room(workspace, connect_socket):
    message = await workspace.create_message()
    receiver = await connect_socket(workspace.member, workspace)

    response = await workspace.owner.client.delete(f"/messages/{message['id']}")

    assert await receiver.wait_for_events("message:deleted") == [response.json()]


async def test_task_created_over_rest_reaches_the_room(workspace, connect_socket):
    receiver = await connect_socket(workspace.member, workspace)

    task = await workspace.create_task()

    assert await receiver.wait_for_events("task:changed") == [task]


async def test_task_deletion_reaches_the_room(workspace, connect_socket):
    await workspace.create_task(clientId="task")
    sender = await connect_socket(workspace.owner)
    receiver = await connect_socket(workspace.member, workspace)

    await sender.call("task:delete", workspace, clientId="task")

    [task] = await receiver.wait_for_events("task:changed")
    assert (task["isDeleted"], task["version"]) == (True, 2)


async def test_task_is_edited_by_its_client_id(workspace, connect_socket):
    sender = await connect_socket(workspace.member)
    await sender.call("task:upsert", workspace, clientId="task", title="Pending")

    await sender.call("task:upsert", workspace, clientId="task", changeId="edit", state="doing")

    [task] = await workspace.list_items("tasks")
    assert (task["title"], task["state"]) == ("Pending", "doing")


async def test_edit_of_a_task_that_was_never_stored_is_refused(workspace, connect_socket):
    sender = await connect_socket(workspace.member)

    acknowledgement = await sender.call(
        "task:upsert", workspace, clientId="absent", changeId="edit", state="done"
    )

    assert acknowledgement["error"]["status"] == 404


async def test_task_without_a_title_is_refused(workspace, connect_socket):
    sender = await connect_socket(workspace.member)

    acknowledgement = await sender.call("task:upsert", workspace, clientId="task")

    assert list(acknowledgement["error"]["fields"]) == ["title"]


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "milestones", {"title": "Pilot", "dueDate": "2027-03-12"}),
        ("PATCH", "members/{member_id}", {"responsibilities": "Sensors"}),
        ("POST", "complete", None),
        ("POST", "cancel", None),
    ],
)
async def test_collaboration_change_reaches_the_room(workspace, connect_socket, method, path, body):
    receiver = await connect_socket(workspace.member, workspace)

    path = f"{workspace.path}/{path.format(member_id=workspace.member.id)}"
    await workspace.owner.client.request(method, path, json=body)

    events = await receiver.wait_for_events("collaboration:changed")
    assert events[0] == {"collaborationId": str(workspace.id)}


async def test_assignment_reaches_the_assignee_outside_the_room(workspace, connect_socket):
    receiver = await connect_socket(workspace.member)

    await workspace.create_task(assignee=workspace.member)

    [notification] = await receiver.wait_for_events("notification:new")
    assert notification["kind"] == "task_assigned"


async def test_refused_write_is_not_broadcast(workspace, connect_socket, create_member):
    receiver = await connect_socket(workspace.member, workspace)
    outsider_id = str((await create_member()).id)

    await receiver.call("task:upsert", workspace, clientId="a", title="A", assigneeId=outsider_id)

    await receiver.drain_events()
    assert receiver.events["task:changed"] == []
