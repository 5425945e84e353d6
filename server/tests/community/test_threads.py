from dataclasses import replace

import pytest
from sqlalchemy import update

from teamwright.community import threads
from teamwright.community.erasure import ERASED_BODY, ERASED_TITLE, erase_member_posts
from teamwright.context import open_transaction
from teamwright.database import get_current_time
from teamwright.members.models import Member
from tests.support.community import (
    THREAD_CONTENT,
    fetch_thread,
    fetch_trust_score,
    list_answers,
    list_thread_ids,
    post_answer,
    post_thread,
    upvote_post,
)
from tests.support.database import execute_statement


async def test_a_new_thread_is_readable_by_another_member(thread, reader):
    detail = await fetch_thread(reader, thread)

    assert detail.items() >= THREAD_CONTENT.items()
    assert detail["author"]["displayName"] == "Tomás Rivera"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "Hi"),
        ("title", " " * 10),
        ("title", "x" * 121),
        ("body", "x" * 5001),
        ("body", "a\x00b"),
        ("tags", list("abcdef")),
        ("kind", "poll"),
    ],
    ids=lambda value: repr(value)[:20],
)
async def test_invalid_content_is_refused_on_its_field(author, field, value):
    response = await author.client.post("/threads", json=THREAD_CONTENT | {field: value})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [field]


async def test_length_limits_count_code_points(author):
    thread = await post_thread(author, title="🚲" * 120, body="🚲" * 5000)

    assert len(thread["body"]) == 5000


async def test_tags_with_one_key_are_merged(author):
    thread = await post_thread(author, tags=["Seed Round, seed  round ", "Cap table"])

    assert thread["tags"] == ["Seed Round", "Cap table"]


async def test_an_edit_changes_only_the_given_fields(author, thread):
    await author.client.patch(f"/threads/{thread['id']}", json={"title": "A better title"})

    detail = await fetch_thread(author, thread)
    assert (detail["title"], detail["body"]) == ("A better title", THREAD_CONTENT["body"])


@pytest.mark.parametrize(("body", "is_edited"), [("New", True), (THREAD_CONTENT["body"], False)])
async def test_only_a_real_change_marks_a_thread_as_edited(author, thread, body, is_edited):
    response = await author.client.patch(f"/threads/{thread['id']}", json={"body": body})

    assert (response.json()["editedAt"] is not None) == is_edited


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_only_the_author_changes_a_thread(reader, thread, method):
    response = await reader.client.request(method, f"/threads/{thread['id']}", json={})

    assert response.status_code == 403


async def test_a_thread_with_another_members_answer_cannot_be_deleted(author, reader, thread):
    await post_answer(reader, thread)

    response = await author.client.delete(f"/threads/{thread['id']}")

    assert response.json()["code"] == "thread_answered"


async def test_a_thread_with_only_its_authors_answers_can_be_deleted(author, thread):
    await post_answer(author, thread)

    await author.client.delete(f"/threads/{thread['id']}")

    assert (await author.client.get(f"/threads/{thread['id']}")).status_code == 404


async def test_deleting_a_thread_removes_the_points_it_earned(author, reader, thread):
    await upvote_post(reader, thread)
    await upvote_post(reader, await post_answer(author, thread))

    await author.client.delete(f"/threads/{thread['id']}")

    assert await fetch_trust_score(author) == 0


async def test_a_thread_with_a_deleted_author_opens(context, author, reader, thread):
    await execute_statement(
        context, update(Member).where(Member.id == author.id).values(deleted_at=get_current_time())
    )

    detail = await fetch_thread(reader, thread)

    assert detail["author"]["displayName"] == "Former member"


async def test_erasing_a_members_posts_keeps_other_members_answers(context, author, reader, thread):
    await post_answer(author, thread, "Mine")
    await post_answer(reader, thread, "Theirs")

    async with open_transaction(context) as db:
        await erase_member_posts(db, author.id)

    assert (await fetch_thread(reader, thread))["title"] == ERASED_TITLE
    bodies = [answer["body"] for answer in await list_answers(reader, thread)]
    assert bodies == [ERASED_BODY, "Theirs"]


async def test_erased_text_is_not_searchable(context, author, reader, thread):
    async with open_transaction(context) as db:
        await erase_member_posts(db, author.id)

    assert await list_thread_ids(reader, q="equity") == []


async def test_starting_threads_is_rate_limited(monkeypatch, author):
    limit = replace(threads.THREADS_PER_MEMBER, max_requests=1)
    monkeypatch.setattr(threads, "THREADS_PER_MEMBER", limit)
    await post_thread(author)

    response = await author.client.post("/threads", json=THREAD_CONTENT)

    assert response.status_code == 429


async def test_the_community_needs_a_session(client):
    assert (await client.get("/threads")).status_code == 401
