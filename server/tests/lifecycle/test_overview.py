from tests.support.collaborations import insert_collaboration
from tests.support.database import record_queries

PATH = "/members/me/collaborations"


async def list_items(member, **params):
    return (await member.client.get(PATH, params=params)).json()["items"]


async def test_the_relation_selects_owned_joined_or_both(context, create_team):
    team = await create_team()
    owned = await insert_collaboration(context, team.member)

    ids_by_filter = [
        {item["id"] for item in await list_items(team.member, **params)}
        for params in ({"relation": "owned"}, {"relation": "joined"}, {})
    ]

    assert ids_by_filter == [{str(owned.id)}, {str(team.id)}, {str(owned.id), str(team.id)}]


async def test_pages_run_from_active_through_drafts_to_ended(context, create_member):
    owner = await create_member()
    for status in ("open", "completed", "draft", "in_progress"):
        await insert_collaboration(context, owner, status=status)

    first_page = (await owner.client.get(PATH, params={"limit": 3})).json()
    remaining_items = await list_items(owner, cursor=first_page["nextCursor"])

    statuses = [item["status"] for item in first_page["items"] + remaining_items]
    assert statuses == ["in_progress", "open", "draft", "completed"]


async def test_a_collaboration_that_the_member_left_is_not_listed(create_team):
    team = await create_team()
    await team.member.client.post(f"{team.path}/leave")

    assert await list_items(team.member) == []


async def test_an_owned_item_counts_seats_and_applicants(create_team, create_member):
    team = await create_team()
    await team.send_application(await create_member())

    [item] = await list_items(team.owner)

    assert (item["filled"], item["seats"], item["pendingApplicationCount"]) == (1, 2, 1)


async def test_a_joined_item_names_the_role_and_the_other_teammates(create_team):
    team = await create_team()

    [item] = await list_items(team.member)

    assert item["roleName"] == "Designer"
    assert [teammate["id"] for teammate in item["teammates"]] == [str(team.owner.id)]


async def test_an_item_counts_unread_messages(create_team):
    team = await create_team()
    await team.owner.client.post(f"{team.path}/messages", json={"clientId": "1", "body": "Hi"})

    [item] = await list_items(team.member)

    assert item["workspace"]["unreadCount"] == 1


async def test_counts_cover_each_segment_and_tile(context, create_team, create_member):
    team, other_team = await create_team(), await create_team()
    await insert_collaboration(context, team.owner, status="draft")
    await insert_collaboration(context, other_team.owner, members=[team.owner])
    await other_team.send_application(team.owner)
    await team.send_application(await create_member())
    task = {"clientId": "1", "title": "Sketch", "assigneeId": str(team.owner.id)}
    await team.owner.client.post(f"{team.path}/tasks", json=task)

    response = await team.owner.client.get(f"{PATH}/counts")

    assert response.json() == {
        "owned": 2,
        "joined": 1,
        "pendingApplications": 1,
        "applicationsToReview": 1,
        "openTasks": 1,
    }


async def test_the_query_count_does_not_grow_with_the_page(context, create_member):
    owner = await create_member()
    for _ in range(5):
        await insert_collaboration(context, owner, members=[await create_member()])

    with record_queries(context) as short_page_queries:
        await list_items(owner, limit=1)
    with record_queries(context) as long_page_queries:
        await list_items(owner, limit=5)

    assert len(long_page_queries) == len(short_page_queries)
