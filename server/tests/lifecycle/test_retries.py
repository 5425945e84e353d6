import asyncio
from uuid import uuid4

from tests.support.collaborations import count_collaborations
from tests.support.drafts import build_draft_body, create_draft, publish_draft


async def test_concurrent_retries_of_a_create_make_one_draft(context, create_member):
    owner = await create_member()
    client_id = str(uuid4())

    drafts = await asyncio.gather(*(create_draft(owner, clientId=client_id) for _ in range(5)))

    assert [len(draft["roles"]) for draft in drafts] == [1] * 5
    assert await count_collaborations(context) == 1


async def test_a_retried_create_keeps_the_latest_text(create_member):
    owner = await create_member()
    client_id = str(uuid4())
    await create_draft(owner, clientId=client_id)

    draft = await create_draft(owner, clientId=client_id, title="A better title")

    assert draft["title"] == "A better title"


async def test_two_owners_can_use_the_same_client_id(context, create_member):
    client_id = str(uuid4())

    for _ in range(2):
        await create_draft(await create_member(), clientId=client_id)

    assert await count_collaborations(context) == 2


async def test_a_retried_create_does_not_overwrite_a_published_collaboration(create_member):
    owner = await create_member()
    client_id = str(uuid4())
    await publish_draft(owner, await create_draft(owner, clientId=client_id))

    response = await owner.client.post("/collaborations", json=build_draft_body(clientId=client_id))

    assert response.json()["code"] == "already_published"


async def test_a_retried_create_does_not_overwrite_an_edited_draft(create_member):
    owner = await create_member()
    client_id = str(uuid4())
    path = f"/collaborations/{(await create_draft(owner, clientId=client_id))['id']}"
    await owner.client.patch(path, json={"title": "A better title"})

    response = await owner.client.post("/collaborations", json=build_draft_body(clientId=client_id))

    assert (response.status_code, response.json()["code"]) == (409, "already_edited")
    assert (await owner.client.get(path)).json()["title"] == "A better title"


async def test_detail_has_the_save_ids_of_the_latest_20_updates(create_member):
    owner = await create_member()
    path = f"/collaborations/{(await create_draft(owner))['id']}"
    save_ids = [str(uuid4()) for _ in range(21)]

    for save_id in save_ids:
        await owner.client.patch(path, json={"saveId": save_id})

    assert (await owner.client.get(path)).json()["saveIds"] == save_ids[1:]


async def test_a_refused_update_does_not_store_its_save_id(create_member):
    owner = await create_member()
    draft = await create_draft(owner)
    await publish_draft(owner, draft)
    path = f"/collaborations/{draft['id']}"

    response = await owner.client.patch(path, json={"saveId": str(uuid4()), "roles": []})

    assert response.status_code == 422
    assert (await owner.client.get(path)).json()["saveIds"] == []


async def test_a_visitor_does_not_receive_the_save_ids(create_member):
    owner, visitor = await create_member(), await create_member()
    draft = await create_draft(owner)
    await publish_draft(owner, draft)

    response = await visitor.client.get(f"/collaborations/{draft['id']}")

    assert response.json()["saveIds"] is None
