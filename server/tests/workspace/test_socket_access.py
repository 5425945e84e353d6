import asyncio

import pytest
from sqlalchemy import select, update

from teamwright.collaborations.models import Membership, MembershipStatus
from teamwright.context import open_transaction
from tests.support.database import execute_statement


async def end_membership(workspace, departure):
    if departure == "removed":
        await workspace.remove_member()
    else:
        (await workspace.member.client.post(f"{workspace.path}/leave")).raise_for_status()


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
