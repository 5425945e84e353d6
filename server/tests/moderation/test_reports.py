import asyncio
from dataclasses import replace
from uuid import uuid4

import pytest

from teamwright.moderation import reports
from teamwright.moderation.models import ReportTargetType
from tests.support.collaborations import insert_collaboration
from tests.support.community import (
    fetch_thread,
    list_answers,
    list_notification_kinds,
    list_thread_ids,
    post_answer,
    post_message,
    post_thread,
    report_as_new_members,
    send_report,
)


@pytest.fixture
async def hidden_thread(create_member, thread):
    await report_as_new_members(create_member, "thread", thread["id"], 3)
    return thread


@pytest.fixture
async def hidden_answer(create_member, reader, thread):
    answer = await post_answer(reader, thread)
    await report_as_new_members(create_member, "answer", answer["id"], 3)
    return answer


async def test_two_reports_hide_nothing(create_member, reader, thread):
    await report_as_new_members(create_member, "thread", thread["id"], 2)

    assert await list_thread_ids(reader) == [thread["id"]]


@pytest.mark.parametrize("params", [{}, {"sort": "useful"}, {"q": "equity"}])
async def test_three_reports_hide_a_thread_from_lists_and_search(reader, hidden_thread, params):
    assert await list_thread_ids(reader, **params) == []


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("GET", "/answers"), ("POST", "/answers"), ("PUT", "/upvote")],
)
async def test_a_hidden_thread_has_no_direct_link(reader, hidden_thread, method, suffix):
    path = f"/threads/{hidden_thread['id']}{suffix}"

    assert (await reader.client.request(method, path, json={"body": "x"})).status_code == 404


async def test_the_author_still_sees_a_hidden_thread_as_under_review(author, hidden_thread):
    detail = await fetch_thread(author, hidden_thread)

    assert (detail["hidden"], detail["removed"]) == (True, False)


async def test_the_author_is_told_that_a_thread_is_hidden(author, hidden_thread):
    assert await list_notification_kinds(author) == ["post_hidden"]


async def test_three_reports_hide_an_answer(author, thread, hidden_answer):
    assert await list_answers(author, thread) == []


async def test_a_hidden_answer_is_not_counted(author, hidden_answer):
    assert (await author.client.get("/threads")).json()["items"][0]["answerCount"] == 0


async def test_the_author_still_sees_a_hidden_answer(reader, thread, hidden_answer):
    assert [answer["hidden"] for answer in await list_answers(reader, thread)] == [True]


async def test_a_hidden_answer_cannot_be_accepted(author, hidden_answer):
    assert (await author.client.post(f"/answers/{hidden_answer['id']}/accept")).status_code == 404


async def test_editing_does_not_show_a_hidden_thread_again(author, reader, hidden_thread):
    await author.client.patch(f"/threads/{hidden_thread['id']}", json={"body": "Harmless"})

    assert await list_thread_ids(reader) == []


async def test_one_member_reporting_three_times_hides_nothing(reader, thread):
    responses = [await send_report(reader, "thread", thread["id"]) for _ in range(3)]

    assert [response.status_code for response in responses] == [201, 409, 409]
    assert await list_thread_ids(reader) == [thread["id"]]


async def test_three_concurrent_reports_hide_a_thread(create_member, reader, thread):
    reporters = [await create_member() for _ in range(3)]

    await asyncio.gather(*(send_report(reporter, "thread", thread["id"]) for reporter in reporters))

    assert await list_thread_ids(reader) == []


async def test_three_reports_leave_a_collaboration_visible(context, create_member, author, reader):
    collaboration = await insert_collaboration(context, author)

    await report_as_new_members(create_member, "collaboration", collaboration.id, 3)

    assert (await reader.client.get(f"/collaborations/{collaboration.id}")).status_code == 200


async def test_nobody_reports_their_own_post(author, thread):
    assert (await send_report(author, "thread", thread["id"])).status_code == 403


async def test_a_report_needs_a_reason(reader, thread):
    response = await send_report(reader, "thread", thread["id"], reason=" ")

    assert list(response.json()["fields"]) == ["reason"]


@pytest.mark.parametrize("target_type", ReportTargetType)
async def test_an_absent_item_cannot_be_reported(reader, target_type):
    assert (await send_report(reader, target_type, uuid4())).status_code == 404


async def test_a_hidden_thread_cannot_be_reported(reader, hidden_thread):
    assert (await send_report(reader, "thread", hidden_thread["id"])).status_code == 404


async def test_a_draft_cannot_be_reported(context, author, reader):
    draft = await insert_collaboration(context, author, status="draft")

    assert (await send_report(reader, "collaboration", draft.id)).status_code == 404


async def test_only_the_team_can_report_a_message(context, author, reader):
    message = await post_message(author, await insert_collaboration(context, author), "Hello")

    assert (await send_report(reader, "message", message["id"])).status_code == 404


async def test_blocking_the_reporter_does_not_prevent_a_member_report(author, reader):
    await author.client.put(f"/members/{reader.id}/block")

    assert (await send_report(reader, "member", author.id)).status_code == 201


async def test_reporting_is_rate_limited(monkeypatch, author, reader, thread):
    limit = replace(reports.REPORTS_PER_MEMBER, max_requests=1)
    monkeypatch.setattr(reports, "REPORTS_PER_MEMBER", limit)
    await send_report(reader, "thread", thread["id"])

    response = await send_report(reader, "thread", (await post_thread(author))["id"])

    assert response.status_code == 429
