import asyncio

import pytest

from teamwright.moderation.schemas import Decision
from tests.support.collaborations import insert_collaboration
from tests.support.community import (
    accept_answer,
    fetch_thread,
    fetch_trust_score,
    list_queue,
    list_thread_ids,
    post_answer,
    post_message,
    post_thread,
    report_as_new_members,
    send_decision,
    send_report,
)


@pytest.fixture
async def hidden_thread(create_member, thread):
    await report_as_new_members(create_member, "thread", thread["id"], 3)
    return thread


@pytest.mark.parametrize("decision", Decision)
async def test_only_a_moderator_decides(reader, hidden_thread, decision):
    response = await send_decision(reader, decision, "thread", hidden_thread["id"])

    assert response.status_code == 403


@pytest.mark.parametrize("decision", Decision)
async def test_nobody_reviews_a_report_about_themselves(moderator, reader, decision):
    own_thread = await post_thread(moderator)
    await send_report(reader, "thread", own_thread["id"])

    response = await send_decision(moderator, decision, "thread", own_thread["id"])

    assert response.json()["code"] == "own_item"


@pytest.mark.parametrize("decision", Decision)
async def test_a_decision_removes_the_item_from_the_queue(moderator, hidden_thread, decision):
    await send_decision(moderator, decision, "thread", hidden_thread["id"])

    assert await list_queue(moderator) == []


async def test_upholding_three_reports_costs_the_author_50_once(moderator, author, hidden_thread):
    await send_decision(moderator, "uphold", "thread", hidden_thread["id"])

    assert await fetch_trust_score(author) == 70


async def test_upholding_one_item_twice_costs_the_author_50_once(create_member, moderator, author):
    for _ in range(2):
        await report_as_new_members(create_member, "member", author.id)
        (await send_decision(moderator, "uphold", "member", author.id)).raise_for_status()

    assert await fetch_trust_score(author) == 70


async def test_upholding_a_single_report_hides_the_thread(moderator, reader, thread):
    await send_report(reader, "thread", thread["id"])

    await send_decision(moderator, "uphold", "thread", thread["id"])

    assert await list_thread_ids(reader) == []


async def test_a_removed_thread_cannot_be_edited(moderator, author, hidden_thread):
    await send_decision(moderator, "uphold", "thread", hidden_thread["id"])

    response = await author.client.patch(f"/threads/{hidden_thread['id']}", json={"body": "x"})

    assert response.json()["code"] == "post_removed"


async def test_deleting_a_reported_post_does_not_avoid_the_penalty(
    moderator, author, reader, thread
):
    answer = await post_answer(author, thread)
    await send_report(reader, "answer", answer["id"])
    (await author.client.delete(f"/answers/{answer['id']}")).raise_for_status()

    await send_decision(moderator, "uphold", "answer", answer["id"])

    assert await fetch_trust_score(author) == 70


async def test_deleting_a_removed_thread_keeps_the_penalty(moderator, author, hidden_thread):
    await send_decision(moderator, "uphold", "thread", hidden_thread["id"])

    (await author.client.delete(f"/threads/{hidden_thread['id']}")).raise_for_status()

    assert await fetch_trust_score(author) == 70


async def test_a_removed_answer_is_no_longer_accepted(moderator, author, reader, thread):
    answer = await accept_answer(author, await post_answer(reader, thread))
    await send_report(author, "answer", answer["id"])

    await send_decision(moderator, "uphold", "answer", answer["id"])

    assert (await fetch_thread(author, thread))["acceptedAnswerId"] is None


async def test_upholding_deletes_a_message(context, moderator, author, reader):
    collaboration = await insert_collaboration(context, author, members=[reader])
    message = await post_message(author, collaboration, "An insult")
    await send_report(reader, "message", message["id"])

    await send_decision(moderator, "uphold", "message", message["id"])

    page = (await reader.client.get(f"/collaborations/{collaboration.id}/messages")).json()
    assert [item["body"] for item in page["items"]] == [""]


async def test_upholding_hides_a_collaboration(context, moderator, author, reader):
    collaboration = await insert_collaboration(context, author)
    await send_report(reader, "collaboration", collaboration.id)

    await send_decision(moderator, "uphold", "collaboration", collaboration.id)

    assert (await reader.client.get(f"/collaborations/{collaboration.id}")).status_code == 404


async def test_dismissing_shows_the_thread_again(moderator, reader, hidden_thread):
    await send_decision(moderator, "dismiss", "thread", hidden_thread["id"])

    assert await list_thread_ids(reader) == [hidden_thread["id"]]


async def test_dismissing_costs_the_author_nothing(moderator, author, hidden_thread):
    await send_decision(moderator, "dismiss", "thread", hidden_thread["id"])

    assert await fetch_trust_score(author) == 120


@pytest.mark.parametrize(("new_report_count", "is_hidden"), [(2, False), (3, True)])
async def test_dismissed_reports_do_not_count_towards_hiding_again(
    create_member, moderator, author, hidden_thread, new_report_count, is_hidden
):
    await send_decision(moderator, "dismiss", "thread", hidden_thread["id"])

    await report_as_new_members(create_member, "thread", hidden_thread["id"], new_report_count)

    assert (await fetch_thread(author, hidden_thread))["hidden"] == is_hidden


async def test_only_one_of_two_concurrent_decisions_applies(moderator, hidden_thread):
    responses = await asyncio.gather(
        send_decision(moderator, "uphold", "thread", hidden_thread["id"]),
        send_decision(moderator, "dismiss", "thread", hidden_thread["id"]),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]
