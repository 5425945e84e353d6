"""What a client's offline queue relies on when acknowledgements and connections are lost."""

import asyncio

from teamwright.collaborations.access import load_collaboration
from teamwright.context import open_transaction


async def emit_message(sender, workspace, body):
    """Send without waiting, as a client whose acknowledgement is lost."""
    payload = {"collaborationId": str(workspace.id), "clientId": body, "body": body}
    await sender.socket.emit("message:send", payload)


async def test_replay_after_a_lost_acknowledgement_is_stored_once(workspace, connect_socket):
    receiver = await connect_socket(workspace.owner, workspace)
    first_connection = await connect_socket(workspace.member)
    await emit_message(first_connection, workspace, "A")
    [message] = await receiver.wait_for_events("message:new")
    await first_connection.socket.disconnect()

    second_connection = await connect_socket(workspace.member)
    acknowledgement = await second_connection.send_message(workspace, "A", client_id="A")

    assert acknowledgement == {"ok": True, "data": message}
    assert await workspace.list_items("messages") == [message]


async def test_replay_is_not_broadcast_again(workspace, connect_socket):
    sender = await connect_socket(workspace.member, workspace)

    for _ in range(2):
        await sender.send_message(workspace, "A", client_id="A")

    await sender.drain_events()
    assert sender.list_bodies() == ["A"]


async def test_replayed_edit_keeps_a_later_edit_by_another_member(workspace, connect_socket):
    task = await workspace.create_task(clientId="task")
    sender = await connect_socket(workspace.member)
    edit = {"clientId": "task", "changeId": "edit", "title": "Earlier"}
    await sender.call("task:upsert", workspace, **edit)
    await workspace.update_task(task, title="Later")

    acknowledgement = await sender.call("task:upsert", workspace, **edit)

    assert acknowledgement["data"]["title"] == "Later"


async def test_replayed_deletion_succeeds_after_the_collaboration_ended(workspace, connect_socket):
    await workspace.create_task(clientId="task")
    sender = await connect_socket(workspace.member)
    first_acknowledgement = await sender.call("task:delete", workspace, clientId="task")
    await workspace.set_status("completed")

    acknowledgement = await sender.call("task:delete", workspace, clientId="task")

    assert acknowledgement == {"ok": True, "data": first_acknowledgement["data"]}


async def test_order_holds_when_the_first_message_times_out(context, workspace, connect_socket):
    receiver = await connect_socket(workspace.owner, workspace)
    sender = await connect_socket(workspace.member)
    async with open_transaction(context) as db:
        # The first attempt is still waiting for this lock when the retry is sent.
        await load_collaboration(db, workspace.id, lock=True)
        await emit_message(sender, workspace, "A")
        retry = asyncio.create_task(sender.send_message(workspace, "A", client_id="A"))
        await sender.drain_events()
    await retry

    await sender.send_message(workspace, "B")

    messages = await receiver.wait_for_events("message:new", count=2)
    assert sorted((row["sequence"], row["body"]) for row in messages) == [(1, "A"), (2, "B")]


async def test_task_queued_before_completion_is_refused_for_good(workspace, connect_socket):
    await workspace.owner.client.post(f"{workspace.path}/complete")
    sender = await connect_socket(workspace.member)

    acknowledgement = await sender.call("task:upsert", workspace, clientId="task", title="Late")

    assert acknowledgement["error"] == {
        "status": 409,
        "code": "collaboration_ended",
        "message": "This collaboration is completed, so it can't be changed.",
    }


async def test_messages_sent_while_disconnected_are_reachable_in_order(workspace, connect_socket):
    receiver = await connect_socket(workspace.owner, workspace)
    await receiver.socket.disconnect()
    sender = await connect_socket(workspace.member)
    bodies = [f"Message {number}" for number in range(120)]

    for body in bodies:
        await sender.send_message(workspace, body)

    messages = await workspace.list_items("messages", limit=50)
    assert [message["body"] for message in reversed(messages)] == bodies


async def test_message_between_join_and_refetch_is_identical_in_both(workspace, connect_socket):
    receiver = await connect_socket(workspace.owner, workspace)

    await workspace.create_message(workspace.member)

    assert await receiver.wait_for_events("message:new") == await workspace.list_items("messages")
