import asyncio
from dataclasses import replace

import pytest

from teamwright.community import answers
from tests.support.community import (
    accept_answer,
    fetch_thread,
    fetch_trust_score,
    list_answers,
    list_notification_kinds,
    post_answer,
    upvote_post,
)


async def test_an_answer_notifies_the_threads_author(author, reader, thread):
    await post_answer(reader, thread)

    assert await list_notification_kinds(author) == ["answer_posted"]


async def test_concurrent_answers_are_all_counted(author, reader, thread):
    await asyncio.gather(post_answer(author, thread), post_answer(reader, thread))

    assert (await author.client.get("/threads")).json()["items"][0]["answerCount"] == 2


@pytest.mark.parametrize("body", ["", "   ", "x" * 3001], ids=["empty", "blank", "too long"])
async def test_an_invalid_answer_is_refused(reader, thread, body):
    response = await reader.client.post(f"/threads/{thread['id']}/answers", json={"body": body})

    assert list(response.json()["fields"]) == ["body"]


async def test_answers_are_ordered_by_acceptance_upvotes_and_age(author, reader, thread):
    _, _, upvoted, accepted = [
        await post_answer(reader, thread, body) for body in ("old", "new", "upvoted", "accepted")
    ]
    await upvote_post(author, upvoted)
    await accept_answer(author, accepted)

    bodies = [answer["body"] for answer in await list_answers(reader, thread)]

    assert bodies == ["accepted", "upvoted", "old", "new"]


@pytest.mark.parametrize("is_accepted", [True, False])
async def test_the_second_page_continues_the_first(author, reader, thread, is_accepted):
    first_answer = await post_answer(reader, thread, "first")
    await post_answer(reader, thread, "second")
    if is_accepted:
        await accept_answer(author, first_answer)
    path = f"/threads/{thread['id']}/answers"
    cursor = (await reader.client.get(path, params={"limit": 1})).json()["nextCursor"]

    page = (await reader.client.get(path, params={"cursor": cursor})).json()

    assert [answer["body"] for answer in page["items"]] == ["second"]


async def test_a_pinned_answer_comes_first_and_is_not_repeated(author, reader, thread):
    accepted, _, pinned = [
        await post_answer(reader, thread, body) for body in ("accepted", "old", "pinned")
    ]
    await accept_answer(author, accepted)
    path = f"/threads/{thread['id']}/answers"
    params = {"pinnedId": pinned["id"]}

    first_page = (await reader.client.get(path, params={**params, "limit": 1})).json()
    params["cursor"] = first_page["nextCursor"]
    second_page = (await reader.client.get(path, params=params)).json()

    bodies = [answer["body"] for answer in first_page["items"] + second_page["items"]]
    assert bodies == ["pinned", "accepted", "old"]


async def test_an_edited_answer_is_marked(reader, thread):
    answer = await post_answer(reader, thread)

    await reader.client.patch(f"/answers/{answer['id']}", json={"body": "Use vesting."})

    [edited] = await list_answers(reader, thread)
    assert edited["body"] == "Use vesting."
    assert edited["editedAt"] is not None


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_only_the_author_changes_an_answer(author, reader, thread, method):
    answer = await post_answer(reader, thread)

    response = await author.client.request(method, f"/answers/{answer['id']}", json={"body": "x"})

    assert response.status_code == 403


async def test_deleting_an_answer_removes_the_points_it_earned(author, reader, thread):
    answer = await post_answer(reader, thread)
    await upvote_post(author, answer)
    await accept_answer(author, answer)

    await reader.client.delete(f"/answers/{answer['id']}")

    assert await fetch_trust_score(reader) == 0


async def test_deleting_the_accepted_answer_reopens_the_thread(author, reader, thread):
    answer = await accept_answer(author, await post_answer(reader, thread))

    await reader.client.delete(f"/answers/{answer['id']}")

    detail = await fetch_thread(author, thread)
    assert (detail["acceptedAnswerId"], detail["answerCount"]) == (None, 0)


async def test_answering_is_rate_limited(monkeypatch, reader, thread):
    limit = replace(answers.ANSWERS_PER_MEMBER, max_requests=1)
    monkeypatch.setattr(answers, "ANSWERS_PER_MEMBER", limit)
    await post_answer(reader, thread)

    response = await reader.client.post(f"/threads/{thread['id']}/answers", json={"body": "More"})

    assert response.status_code == 429
