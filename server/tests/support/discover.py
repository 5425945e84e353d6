from tests.support.applications import list_items


async def list_cards(member, **params):
    return await list_items(member, "/collaborations", **params)


async def list_titles(member, **params):
    return [card["title"] for card in await list_cards(member, **params)]


async def list_all_items(member, path="/collaborations", **params):
    """Follow `nextCursor` to the last page."""
    items = []
    while True:
        page = (await member.client.get(path, params=params)).raise_for_status().json()
        items += page["items"]
        if page["nextCursor"] is None:
            return items
        params["cursor"] = page["nextCursor"]
