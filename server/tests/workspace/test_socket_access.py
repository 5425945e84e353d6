import asyncio
import json
from types import SimpleNamespace

import pytest
import socketio
from sqlalchemy import delete, select, update

from teamwright.collaborations.models import Membership, MembershipStatus
from teamwright.context import open_transaction
from teamwright.members.models import Session
from teamwright.members.sessions import revoke_sessions
from teamwright.realtime.models import SocketConnection
from teamwright.workspace import sockets
from tests.support.database import execute_statement
from tests.support.sockets import TIMEOUT_SECONDS, wait_until

EVENTS = ["workspace:join", "message:send", "task:upsert", "task:delete"]
MALFORMED_ARGUMENTS = [(), None, 7, "text", [], b"\x00", {}, ({}, {}), {"collaborationId": [1]}]


async def end_membership(workspace, departure):
    if departure == "removed":
        await workspace.remove_member()
    else:
        (await workspace.member.client.post(f"{workspace.path}/leave")).raise_for_status()


@pytest.mark.parametrize("token", [None, "", "not-a-token", {"nested": 1}, "\ud800"])
async def test_invalid_token_is_refused(connect_socket, token):
    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket(SimpleNamespace(token=token))


async def test_bearer_header_authenticates_the_handshake(workspace, connect_socket, server_url):
    client = await connect_socket(workspace.owner)
    await client.socket.disconnect()
    headers = {"Authorization": f"Bearer {workspace.member.token}"}

    await client.socket.connect(
        server_url, headers=headers, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
    )

    assert (await client.send_message(workspace))["data"]["authorId"] == str(workspace.member.id)


async def test_client_with_the_default_transports_connects(workspace, connect_socket, server_url):
    client = await connect_socket(workspace.owner)
    await client.socket.disconnect()

    await client.socket.connect(
        server_url, auth={"token": workspace.member.token}, wait_timeout=TIMEOUT_SECONDS
    )

    assert (await client.send_message(workspace))["ok"]


async def test_refusal_tells_the_client_that_the_session_ended(
    workspace, connect_socket, server_url
):
    client = await connect_socket(workspace.owner)
    await client.socket.disconnect()
    await workspace.member.client.post("/auth/logout")

    with pytest.raises(socketio.exceptions.ConnectionError):
        await client.connect(server_url, workspace.member.token)

    assert client.events["connect_error"][0]["data"]["status"] == 401


async def test_sign_out_closes_the_socket(workspace, connect_socket):
    client = await connect_socket(workspace.member, workspace)
    other_client = await connect_socket(workspace.owner, workspace)

    await workspace.member.client.post("/auth/logout")

    await wait_until(lambda: not client.socket.connected)
    assert other_client.socket.connected


async def test_socket_cannot_connect_while_its_session_is_revoked(
    context, workspace, connect_socket
):
    async with open_transaction(context) as db:
        await revoke_sessions(db, Session.member_id == workspace.member.id)
        connection = asyncio.create_task(connect_socket(workspace.member))
        await wait_until(lambda: context.engine.pool.checkedout() > 1)

    with pytest.raises(socketio.exceptions.ConnectionError):
        await connection


async def test_session_is_checked_on_every_event(context, workspace, connect_socket):
    client = await connect_socket(workspace.member, workspace)
    await execute_statement(context, delete(Session))

    acknowledgements = [await client.call(event, workspace) for event in EVENTS]

    assert {row["error"]["status"] for row in acknowledgements} == {401}


async def test_disconnect_removes_the_connection_row(context, workspace, connect_socket):
    client = await connect_socket(workspace.member)

    await context.socket_server.disconnect(client.socket.get_sid())

    assert (await execute_statement(context, select(SocketConnection))).all() == []


async def test_non_member_cannot_join_the_room(workspace, connect_socket, create_member):
    outsider = await connect_socket(await create_member())

    acknowledgement = await outsider.call("workspace:join", workspace)

    await workspace.create_message()
    await outsider.drain_events()
    assert (acknowledgement["error"]["status"], outsider.list_bodies()) == (404, [])


@pytest.mark.parametrize("departure", ["left", "removed"])
async def test_former_member_receives_nothing_more(workspace, connect_socket, departure):
    clients = [await connect_socket(workspace.member, workspace) for _ in range(2)]
    await end_membership(workspace, departure)
    for client in clients:
        await client.drain_events()
        client.events.clear()

    await workspace.create_message()
    await workspace.create_task()
    await workspace.create_milestone()

    for client in clients:
        await client.drain_events()
    assert [client.events for client in clients] == [{}, {}]


@pytest.mark.parametrize("departure", ["left", "removed"])
async def test_former_member_cannot_send(workspace, connect_socket, departure):
    client = await connect_socket(workspace.member, workspace)
    await end_membership(workspace, departure)

    assert (await client.send_message(workspace))["error"]["status"] == 404


async def test_removed_member_is_told_to_refetch(workspace, connect_socket):
    client = await connect_socket(workspace.member)

    await workspace.remove_member()

    events = await client.wait_for_events("collaboration:changed")
    assert events == [{"collaborationId": str(workspace.id)}]


async def test_former_member_still_in_the_room_receives_no_message(
    context, workspace, connect_socket
):
    client = await connect_socket(workspace.member, workspace)
    await execute_statement(context, update(Membership).values(status=MembershipStatus.REMOVED))

    await workspace.create_message()

    await client.drain_events()
    assert client.list_bodies() == []


async def test_member_who_returns_receives_messages_again(context, workspace, connect_socket):
    membership = await execute_statement(context, select(Membership))
    role_id = membership.scalar_one().role_id
    await workspace.remove_member()
    async with open_transaction(context) as db:
        db.add(
            Membership(
                collaboration_id=workspace.id, member_id=workspace.member.id, role_id=role_id
            )
        )
    client = await connect_socket(workspace.member, workspace)

    message = await workspace.create_message()

    assert await client.wait_for_events("message:new") == [message]


async def test_removal_during_a_join_leaves_the_socket_outside_the_room(
    context, workspace, connect_socket, monkeypatch
):
    client = await connect_socket(workspace.member)
    enter_room = context.socket_server.enter_room
    removals = []

    async def enter_room_during_removal(*arguments):
        removals.append(asyncio.create_task(workspace.remove_member()))
        # Without the lock, the removal would finish within this interval.
        await asyncio.wait(removals, timeout=0.3)
        await enter_room(*arguments)

    monkeypatch.setattr(context.socket_server, "enter_room", enter_room_during_removal)
    await client.call("workspace:join", workspace)
    await removals[0]

    assert f"collab:{workspace.id}" not in context.socket_server.rooms(client.socket.get_sid())


@pytest.mark.parametrize("event", EVENTS)
async def test_malformed_event_is_refused_and_the_socket_goes_on(workspace, connect_socket, event):
    client = await connect_socket(workspace.member)

    acknowledgements = [await client.socket.call(event, data) for data in MALFORMED_ARGUMENTS]

    assert {row["error"]["status"] for row in acknowledgements} == {422}
    assert (await client.send_message(workspace))["ok"]


@pytest.mark.parametrize(
    ("field", "value"),
    [("body", "\ud800"), ("body", b"a\x00b"), ("clientId", "\x00"), ("clientId", "\ud800")],
)
async def test_unstorable_text_is_refused(workspace, connect_socket, field, value):
    client = await connect_socket(workspace.member)

    fields = {"clientId": "a", "body": "Hello", field: value}
    acknowledgement = await client.call("message:send", workspace, **fields)

    assert acknowledgement["error"]["status"] == 422


async def test_deeply_nested_payload_is_refused(workspace, connect_socket):
    client = await connect_socket(workspace.member)

    acknowledgement = await client.send_message(workspace, json.loads("[" * 250 + "]" * 250))

    assert acknowledgement["error"]["status"] == 422


@pytest.mark.parametrize("packet", ["", "9", "2", "2[]", "2{", "2[7]", "2" + "[" * 5000])
async def test_socket_goes_on_after_an_unreadable_packet(workspace, connect_socket, packet):
    client = await connect_socket(workspace.member)

    await client.socket.eio.send(packet)

    assert (await client.send_message(workspace))["ok"]


async def test_event_named_disconnect_does_not_unregister_the_socket(workspace, connect_socket):
    client = await connect_socket(workspace.member, workspace)
    await client.call("disconnect", workspace)

    await workspace.remove_member()
    await workspace.create_message()

    await client.drain_events()
    assert client.list_bodies() == []


async def test_event_named_connect_does_not_change_the_sender(workspace, connect_socket):
    client = await connect_socket(workspace.member)

    await client.socket.call("connect", ({}, {"token": workspace.owner.token}), timeout=5)

    assert (await client.send_message(workspace))["data"]["authorId"] == str(workspace.member.id)


@pytest.mark.parametrize("event", ["message:shout", "connect", "disconnect"])
async def test_unknown_event_is_refused(workspace, connect_socket, event):
    client = await connect_socket(workspace.member)

    assert (await client.call(event, workspace))["error"]["status"] == 404


async def test_unexpected_failure_is_acknowledged_as_retryable(
    workspace, connect_socket, monkeypatch
):
    async def raise_error(*_):
        raise RuntimeError("private detail")

    monkeypatch.setattr(sockets, "send_message", raise_error)
    client = await connect_socket(workspace.member)

    assert (await client.send_message(workspace))["error"] == {
        "status": 500,
        "code": "internal_error",
        "message": "Something went wrong on our side. Try again.",
    }
