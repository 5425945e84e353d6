import asyncio

import pytest

from tests.support.community import (
    accept_answer,
    fetch_trust_score,
    list_notification_kinds,
    post_answer,
)


async def test_an_accepted_answer_earns_10_points(author, reader, thread):
    await accept_answer(author, await post_answer(reader, thread))

    assert await fetch_trust_score(reader) == 10


async def test_accepting_a_then_b_then_a_leaves_a_with_10_and_b_with_0(
    create_member, author, thread
):
    member_a, member_b = await create_member(), await create_member()
    answer_a, answer_b = await post_answer(member_a, thread), await post_answer(member_b, thread)

    for answer in (answer_a, answer_b, answer_a):
        await accept_answer(author, answer)

    assert [await fetch_trust_score(member_a), await fetch_trust_score(member_b)] == [10, 0]


async def test_concurrent_acceptances_reward_one_answer(create_member, author, thread):
    members = [await create_member() for _ in range(4)]
    answers = [await post_answer(member, thread) for member in members]

    await asyncio.gather(*(accept_answer(author, answer) for answer in answers))

    assert sorted([await fetch_trust_score(member) for member in members]) == [0, 0, 0, 10]


async def test_accepting_ones_own_answer_earns_nothing(author, thread):
    await accept_answer(author, await post_answer(author, thread))

    assert await fetch_trust_score(author) == 0


async def test_unaccepting_removes_the_points(author, reader, thread):
    answer = await accept_answer(author, await post_answer(reader, thread))

    await author.client.delete(f"/answers/{answer['id']}/accept")

    assert await fetch_trust_score(reader) == 0


async def test_unaccepting_another_answer_keeps_the_accepted_one(author, reader, thread):
    await accept_answer(author, await post_answer(reader, thread))
    other_answer = await post_answer(reader, thread)

    await author.client.delete(f"/answers/{other_answer['id']}/accept")

    assert await fetch_trust_score(reader) == 10


@pytest.mark.parametrize("method", ["POST", "DELETE"])
async def test_only_the_threads_author_changes_the_acceptance(reader, thread, method):
    answer = await post_answer(reader, thread)

    response = await reader.client.request(method, f"/answers/{answer['id']}/accept")

    assert response.status_code == 403


async def test_toggling_the_acceptance_leaves_one_notification(author, reader, thread):
    answer = await accept_answer(author, await post_answer(reader, thread))

    await author.client.delete(f"/answers/{answer['id']}/accept")
    await accept_answer(author, answer)

    assert await list_notification_kinds(reader) == ["answer_accepted"]
