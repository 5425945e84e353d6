import asyncio

import pytest

from teamwright.workspace.read_markers import MAX_UNREAD_COUNT
from tests.support.workspaces import insert_workspace


async def fetch_unread_count(workspace, member):
    return (await member.client.get(f"{workspace.path}/workspace")).json()["unreadCount"]


async def mark_read(workspace, sequence):
    body = {"lastReadSequence": sequence}
    return (await workspace.member.client.put(f"{workspace.path}/read-marker", json=body)).json()


async def test_concurrent_messages_are_numbered_without_gaps(workspace):
    authors = [workspace.owner, workspace.member] * 6

    await asyncio.gather(*map(workspace.create_message, authors))

    messages = await workspace.list_items("messages", limit=5)
    assert [message["sequence"] for message in messages] == list(range(12, 0, -1))


async def test_each_collaboration_has_its_own_sequence(context, workspace):
    other_workspace = await insert_workspace(context, workspace.owner, workspace.member)
    await workspace.create_message()

    assert (await other_workspace.create_message())["sequence"] == 1


async def test_new_message_does_not_shift_the_next_page(workspace):
    for body in "abcd":
        await workspace.create_message(body=body)
    first_page = (await workspace.owner.client.get(f"{workspace.path}/messages?limit=2")).json()
    await workspace.create_message(body="e")

    older_messages = await workspace.list_items("messages", cursor=first_page["nextCursor"])

    assert [message["body"] for message in older_messages] == ["b", "a"]


async def test_concurrent_replays_store_one_message(workspace):
    await asyncio.gather(*(workspace.create_message(clientId="same") for _ in range(5)))

    assert len(await workspace.list_items("messages")) == 1


async def test_two_authors_can_use_the_same_client_id(workspace):
    await workspace.create_message(workspace.owner, clientId="same")
    await workspace.create_message(workspace.member, clientId="same")

    assert len(await workspace.list_items("messages")) == 2


async def test_replay_succeeds_after_the_collaboration_ended(workspace):
    message = await workspace.create_message(clientId="same")
    await workspace.set_status("completed")

    assert await workspace.create_message(clientId="same") == message


async def test_replay_does_not_restore_a_deleted_message(workspace):
    message = await workspace.create_message(clientId="same")
    await workspace.owner.client.delete(f"/messages/{message['id']}")

    assert (await workspace.create_message(clientId="same"))["isDeleted"]


@pytest.mark.parametrize("body", ["🌳" * 2000, "<b>a</b> & '; --", "line one\n\nline two"])
async def test_body_is_stored_as_typed(workspace, body):
    await workspace.create_message(body=body)

    assert (await workspace.list_items("messages"))[0]["body"] == body


@pytest.mark.parametrize("body", ["", " \n ", "x" * 2001, "a\x00b"])
async def test_invalid_body_is_reported_on_its_field(workspace, body):
    path = f"{workspace.path}/messages"
    response = await workspace.owner.client.post(path, json={"clientId": "a", "body": body})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["body"])


async def test_deleting_erases_the_body_and_keeps_the_position(workspace):
    message = await workspace.create_message(workspace.member)

    await workspace.member.client.delete(f"/messages/{message['id']}")

    assert await workspace.list_items("messages") == [message | {"body": "", "isDeleted": True}]


async def test_owner_cannot_delete_another_members_message(workspace):
    message = await workspace.create_message(workspace.member)

    assert (await workspace.owner.client.delete(f"/messages/{message['id']}")).status_code == 403


async def test_own_messages_are_not_unread(workspace):
    await workspace.create_message(workspace.owner)

    assert await fetch_unread_count(workspace, workspace.owner) == 0


async def test_deleted_messages_are_not_unread(workspace):
    message = await workspace.create_message()
    await workspace.owner.client.delete(f"/messages/{message['id']}")

    assert await fetch_unread_count(workspace, workspace.member) == 0


async def test_messages_after_the_marker_are_unread(workspace):
    for _ in range(3):
        await workspace.create_message()

    assert await mark_read(workspace, 1) == {"lastReadSequence": 1, "unreadCount": 2}


async def test_marker_belongs_to_one_member(workspace):
    await workspace.create_message(workspace.member)

    await mark_read(workspace, 1)

    assert await fetch_unread_count(workspace, workspace.owner) == 1


async def test_marker_does_not_move_backward(workspace):
    for _ in range(2):
        await workspace.create_message()
    await mark_read(workspace, 2)

    assert (await mark_read(workspace, 1))["lastReadSequence"] == 2


async def test_marker_cannot_skip_future_messages(workspace):
    await mark_read(workspace, 999)

    await workspace.create_message()

    assert await fetch_unread_count(workspace, workspace.member) == 1


async def test_marker_moves_in_a_read_only_workspace(workspace):
    await workspace.create_message()
    await workspace.set_status("completed")

    assert (await mark_read(workspace, 1))["unreadCount"] == 0


async def test_unread_count_stops_at_its_limit(workspace):
    for _ in range(MAX_UNREAD_COUNT + 1):
        await workspace.create_message()

    assert await fetch_unread_count(workspace, workspace.member) == MAX_UNREAD_COUNT
