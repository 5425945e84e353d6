from uuid import uuid4

import pytest

from tests.support.collaborations import insert_collaboration
from tests.support.community import fetch_thread, list_answers, list_thread_ids, post_answer


async def block_member(blocker, member):
    (await blocker.client.put(f"/members/{member.id}/block")).raise_for_status()


async def list_blocked_ids(member):
    page = (await member.client.get("/members/me/blocks")).json()
    return [blocked_member["id"] for blocked_member in page["items"]]


@pytest.fixture(params=["by the reader", "by the author"])
def block_either_way(request, author, reader):
    members = (reader, author) if request.param == "by the reader" else (author, reader)
    return lambda: block_member(*members)


async def test_a_block_hides_threads_from_the_list(block_either_way, reader, thread):
    await block_either_way()

    assert await list_thread_ids(reader) == []


async def test_a_block_hides_a_threads_direct_link(block_either_way, reader, thread):
    await block_either_way()

    assert (await reader.client.get(f"/threads/{thread['id']}")).status_code == 404


async def test_a_block_hides_answers_and_their_count(block_either_way, author, reader, thread):
    await post_answer(reader, thread)

    await block_either_way()

    assert await list_answers(author, thread) == []
    assert (await fetch_thread(author, thread))["answerCount"] == 0


async def test_a_blocked_member_can_still_delete_their_answer(author, reader, thread):
    answer = await post_answer(reader, thread)
    await block_member(author, reader)

    assert (await reader.client.delete(f"/answers/{answer['id']}")).status_code == 204


async def test_a_block_withdraws_pending_applications(context, block_either_way, author, reader):
    collaboration = await insert_collaboration(context, author)
    path = f"/roles/{collaboration.role_ids[0]}/applications"
    (await reader.client.post(path, json={"pitch": "I can help."})).raise_for_status()

    await block_either_way()

    page = (await author.client.get(f"/collaborations/{collaboration.id}/applications")).json()
    assert [item["status"] for item in page["items"]] == ["withdrawn"]


async def test_unblocking_shows_threads_again(author, reader, thread):
    await block_member(reader, author)

    await reader.client.delete(f"/members/{author.id}/block")

    assert await list_thread_ids(reader) == [thread["id"]]


async def test_the_blocked_member_cannot_lift_the_block(author, reader, thread):
    await block_member(author, reader)

    await reader.client.delete(f"/members/{author.id}/block")

    assert await list_thread_ids(reader) == []


async def test_blocking_twice_lists_the_member_once(author, reader):
    await block_member(reader, author)
    await block_member(reader, author)

    assert await list_blocked_ids(reader) == [str(author.id)]


async def test_the_list_does_not_reveal_who_blocked_the_member(author, reader):
    await block_member(reader, author)

    assert await list_blocked_ids(author) == []


async def test_nobody_blocks_themselves(reader):
    assert (await reader.client.put(f"/members/{reader.id}/block")).status_code == 403


async def test_an_unknown_member_cannot_be_blocked(reader):
    assert (await reader.client.put(f"/members/{uuid4()}/block")).status_code == 404
