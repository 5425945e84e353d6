import asyncio

import pytest

from tests.support.community import (
    fetch_thread,
    fetch_trust_score,
    get_post_path,
    post_answer,
    upvote_post,
)


@pytest.fixture(params=["thread", "answer"])
async def post(request, author, thread):
    return thread if request.param == "thread" else await post_answer(author, thread)


async def test_vote_unvote_vote_gives_1(author, reader, post):
    await upvote_post(reader, post)
    await reader.client.delete(f"{get_post_path(post)}/upvote")
    upvoted_post = await upvote_post(reader, post)

    assert (upvoted_post["upvotes"], await fetch_trust_score(author)) == (1, 1)


async def test_removing_an_upvote_removes_its_point(author, reader, post):
    await upvote_post(reader, post)

    response = await reader.client.delete(f"{get_post_path(post)}/upvote")

    assert (response.json()["upvotes"], await fetch_trust_score(author)) == (0, 0)


async def test_removing_an_absent_upvote_changes_nothing(reader, post):
    response = await reader.client.delete(f"{get_post_path(post)}/upvote")

    assert response.json()["upvotes"] == 0


async def test_concurrent_upvotes_count_once_per_member(create_member, author, post):
    voters = [await create_member() for _ in range(3)]

    results = await asyncio.gather(*(upvote_post(voter, post) for voter in voters * 2))

    assert max(result["upvotes"] for result in results) == 3
    assert await fetch_trust_score(author) == 3


async def test_nobody_upvotes_their_own_post(author, post):
    response = await author.client.put(f"{get_post_path(post)}/upvote")

    assert response.status_code == 403


async def test_is_upvoted_belongs_to_the_viewer(author, reader, thread):
    await upvote_post(reader, thread)

    assert (await fetch_thread(reader, thread))["isUpvoted"]
    assert not (await fetch_thread(author, thread))["isUpvoted"]
