import asyncio
from types import SimpleNamespace

import pytest
import socketio
from sqlalchemy import delete, select

from teamwright.context import open_transaction
from teamwright.members.models import Session
from teamwright.members.sessions import revoke_sessions
from teamwright.realtime.models import SocketConnection
from tests.support.database import execute_statement
from tests.support.sockets import TIMEOUT_SECONDS, wait_until
from tests.workspace.events import CLIENT_EVENTS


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

    acknowledgements = [await client.call(event, workspace) for event in CLIENT_EVENTS]

    assert {row["error"]["status"] for row in acknowledgements} == {401}


async def test_disconnect_removes_the_connection_row(context, workspace, connect_socket):
    client = await connect_socket(workspace.member)

    await context.socket_server.disconnect(client.socket.get_sid())

    assert (await execute_statement(context, select(SocketConnection))).all() == []
