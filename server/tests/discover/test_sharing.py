from uuid import uuid4


async def test_share_url_serves_a_page_that_opens_the_app(context, client, viewer, publish):
    collaboration = await publish()
    detail = (await viewer.client.get(f"/collaborations/{collaboration.id}")).json()

    page = await client.get(detail["shareUrl"].removeprefix(str(context.settings.public_url)))

    assert f'href="teamwright://collaborations/{collaboration.id}"' in page.text


async def test_page_is_the_same_for_an_existing_and_an_unknown_id(client, publish):
    ids = [str((await publish()).id), str(uuid4())]

    pages = [(await client.get(f"/share/collaborations/{id}")).text.replace(id, "") for id in ids]

    assert pages[0] == pages[1]
