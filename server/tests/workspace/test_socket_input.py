import json

import pytest

from teamwright.workspace import sockets
from tests.workspace.events import CLIENT_EVENTS

MALFORMED_ARGUMENTS = [(), None, 7, "text", [], b"\x00", {}, ({}, {}), {"collaborationId": [1]}]


@pytest.mark.parametrize("event", CLIENT_EVENTS)
async def test_malformed_event_is_refused_and_the_socket_stays_usable(
    workspace, connect_socket, event
):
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
async def test_socket_stays_usable_after_an_unreadable_packet(workspace, connect_socket, packet):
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
