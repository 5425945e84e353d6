import asyncio

from tests.support.sockets import wait_until


async def test_message_crosses_workers(workspace, remote_socket):
    message = await workspace.create_message()

    assert await remote_socket.wait_for_events("message:new") == [message]


async def test_task_crosses_workers(workspace, remote_socket):
    task = await workspace.create_task()

    assert await remote_socket.wait_for_events("task:changed") == [task]


async def test_notification_crosses_workers(workspace, remote_socket):
    await workspace.create_task(assignee=workspace.member)

    [notification] = await remote_socket.wait_for_events("notification:new")
    assert notification["kind"] == "task_assigned"


async def test_completion_crosses_workers(workspace, remote_socket):
    await workspace.owner.client.post(f"{workspace.path}/complete")

    events = await remote_socket.wait_for_events("collaboration:changed")
    assert events[0] == {"collaborationId": str(workspace.id)}


async def test_concurrent_senders_on_two_workers_see_one_order(
    workspace, remote_socket, worker_urls, connect_socket
):
    clients = [remote_socket, await connect_socket(worker_urls[0], workspace.owner, workspace)]

    await asyncio.gather(*(client.send_message(workspace) for client in clients * 10))

    stored_messages = await workspace.list_items("messages")
    for client in clients:
        messages = await client.wait_for_events("message:new", count=20)
        assert sorted(messages, key=lambda message: -message["sequence"]) == stored_messages


async def test_replay_on_another_worker_is_stored_once(workspace, remote_socket):
    message, acknowledgement = await asyncio.gather(
        workspace.create_message(workspace.member, clientId="same"),
        remote_socket.send_message(workspace, client_id="same"),
    )

    assert await workspace.list_items("messages") == [message] == [acknowledgement["data"]]


async def test_removed_member_on_another_worker_receives_nothing_more(
    workspace, remote_socket, worker_urls, connect_socket
):
    witness = await connect_socket(worker_urls[1], workspace.owner, workspace)
    await workspace.remove_member()
    await witness.wait_for_events("collaboration:changed")
    await remote_socket.wait_for_events("collaboration:changed")
    await remote_socket.wait_for_events("notification:new")
    await remote_socket.drain_events()
    remote_socket.events.clear()

    await workspace.create_milestone()
    await workspace.create_message()

    await witness.wait_for_events("message:new")
    await remote_socket.drain_events()
    assert remote_socket.events == {}


async def test_removed_member_on_another_worker_cannot_send(workspace, remote_socket):
    await workspace.remove_member()

    assert (await remote_socket.send_message(workspace))["error"]["status"] == 404


async def test_sign_out_closes_the_socket_on_another_worker(workspace, remote_socket):
    response = await workspace.member.client.post("/auth/logout")

    await wait_until(lambda: not remote_socket.socket.connected)
    assert response.is_success
