import asyncio
from uuid import uuid4

from tests.support.community import list_answers, list_thread_ids, post_thread

CLIENT_ID = str(uuid4())


async def test_concurrent_retries_create_one_thread(create_member):
    author = await create_member()

    await asyncio.gather(*(post_thread(author, clientId=CLIENT_ID) for _ in range(3)))

    assert len(await list_thread_ids(author)) == 1


async def test_retried_thread_takes_the_latest_text(create_member):
    author = await create_member()
    await post_thread(author, clientId=CLIENT_ID)

    thread = await post_thread(author, clientId=CLIENT_ID, body="Edited before the retry.")

    assert thread["body"] == "Edited before the retry."


async def test_client_id_of_another_member_creates_a_separate_thread(create_member):
    first_thread = await post_thread(await create_member(), clientId=CLIENT_ID)

    second_thread = await post_thread(await create_member(), clientId=CLIENT_ID)

    assert second_thread["id"] != first_thread["id"]


async def test_retried_answer_is_stored_once(create_member):
    author = await create_member()
    thread = await post_thread(await create_member())

    for body in ("First attempt", "Second attempt"):
        answer = {"clientId": CLIENT_ID, "body": body}
        await author.client.post(f"/threads/{thread['id']}/answers", json=answer)

    assert [answer["body"] for answer in await list_answers(author, thread)] == ["Second attempt"]
