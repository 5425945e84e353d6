from tests.support.collaborations import insert_collaboration
from tests.support.community import (
    THREAD_CONTENT,
    list_queue,
    post_answer,
    post_message,
    post_thread,
    report_as_new_members,
    send_decision,
    send_report,
)
from tests.support.database import record_queries


async def test_the_queue_refuses_a_member_who_is_not_a_moderator(reader):
    assert (await reader.client.get("/moderation/queue")).status_code == 403


async def test_the_queue_needs_a_session(client):
    assert (await client.get("/moderation/queue")).status_code == 401


async def test_reports_are_grouped_by_item_with_the_oldest_first(
    create_member, moderator, author, thread
):
    await report_as_new_members(create_member, "thread", thread["id"])
    await report_as_new_members(create_member, "member", author.id)
    await report_as_new_members(create_member, "thread", thread["id"])

    items = await list_queue(moderator)

    counts = [(item["targetType"], len(item["reports"])) for item in items]
    assert counts == [("thread", 2), ("member", 1)]


async def test_the_second_page_continues_the_first(moderator, author, reader, thread):
    await send_report(reader, "thread", thread["id"])
    await send_report(reader, "member", author.id)
    first_page = (await moderator.client.get("/moderation/queue?limit=1")).json()

    response = await moderator.client.get(
        "/moderation/queue", params={"cursor": first_page["nextCursor"]}
    )

    assert [item["targetType"] for item in response.json()["items"]] == ["member"]


async def test_the_queue_omits_reports_about_the_moderator(moderator, reader):
    await send_report(reader, "thread", (await post_thread(moderator))["id"])
    await send_report(reader, "member", moderator.id)

    assert await list_queue(moderator) == []


async def test_an_answer_is_shown_with_its_thread(moderator, author, reader, thread):
    await send_report(author, "answer", (await post_answer(reader, thread))["id"])

    [item] = await list_queue(moderator)

    assert item["parentTitle"] == THREAD_CONTENT["title"]
    assert [entry["body"] for entry in item["context"]] == [THREAD_CONTENT["body"]]


async def test_a_message_is_shown_with_the_three_before_it(context, moderator, author, reader):
    collaboration = await insert_collaboration(context, author, members=[reader])
    messages = [await post_message(author, collaboration, body) for body in "abcdef"]
    await send_report(reader, "message", messages[4]["id"])

    [item] = await list_queue(moderator)

    assert [entry["body"] for entry in item["context"]] == ["b", "c", "d"]


async def test_a_member_report_omits_hidden_fields(create_member, moderator, reader):
    member = await create_member(headline="Designer", bio="Private")
    response = await member.client.patch("/members/me/privacy", json={"bio": "hidden"})
    response.raise_for_status()
    await send_report(reader, "member", member.id)

    [item] = await list_queue(moderator)

    assert item["versions"] == [{"title": "Sam Lee", "body": "Designer\n\nWriting"}]


async def test_an_edit_does_not_erase_the_reported_text(create_member, moderator, author, thread):
    await report_as_new_members(create_member, "thread", thread["id"], 2)
    await author.client.patch(f"/threads/{thread['id']}", json={"body": "Edited"})
    await report_as_new_members(create_member, "thread", thread["id"])

    [item] = await list_queue(moderator)

    assert [version["body"] for version in item["versions"]] == [THREAD_CONTENT["body"], "Edited"]


async def test_a_deletion_does_not_erase_the_reported_text(moderator, author, reader, thread):
    await send_report(reader, "thread", thread["id"])
    await author.client.delete(f"/threads/{thread['id']}")

    [item] = await list_queue(moderator)

    assert (item["isDeleted"], item["versions"][0]["body"]) == (True, THREAD_CONTENT["body"])


async def test_an_item_counts_its_authors_upheld_items(create_member, moderator, author, thread):
    await report_as_new_members(create_member, "thread", thread["id"], 2)
    await send_decision(moderator, "uphold", "thread", thread["id"])
    await report_as_new_members(create_member, "member", author.id)

    [item] = await list_queue(moderator)

    assert item["upheldItemCount"] == 1


async def test_the_query_count_does_not_grow_with_the_page(context, moderator, author, reader):
    for _ in range(4):
        answer = await post_answer(author, await post_thread(author))
        await send_report(reader, "answer", answer["id"])

    with record_queries(context) as short_page_queries:
        await moderator.client.get("/moderation/queue?limit=1")
    with record_queries(context) as long_page_queries:
        await moderator.client.get("/moderation/queue?limit=4")

    assert len(long_page_queries) == len(short_page_queries)
