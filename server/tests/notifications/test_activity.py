import asyncio
from types import SimpleNamespace
from uuid import uuid4

import pytest
from sqlalchemy import update

from teamwright.context import open_transaction
from teamwright.database import get_current_time
from teamwright.members.locking import lock_members
from teamwright.members.models import Member
from teamwright.notifications.delivery import notify_members
from teamwright.notifications.models import NotificationKind
from tests.support.applications import list_items
from tests.support.community import post_answer, post_thread
from tests.support.database import execute_statement
from tests.support.races import TIMEOUT_SECONDS, wait_for_blocked_connections
from tests.support.sockets import open_socket_factory, serve_app


async def add_notification(db, member, *, title="Urban heat study", actor=None):
    await notify_members(
        db,
        [member.id],
        NotificationKind.COLLABORATION_STARTED,
        SimpleNamespace(id=uuid4(), title=title),
        actor=actor and await db.get(Member, actor.id),
    )


async def commit_notification(context, member, **options):
    async with open_transaction(context) as db:
        await add_notification(db, member, **options)


async def count_unread(member):
    return (await member.client.get("/notifications/unread-count")).json()["unreadCount"]


@pytest.fixture
async def member(create_member):
    return await create_member()


@pytest.fixture
async def socket(app, member):
    async with serve_app(app) as url, open_socket_factory() as connect_socket:
        yield await connect_socket(url, member)


async def test_activity_lists_the_newest_first(context, member):
    for title in ("First", "Second"):
        await commit_notification(context, member, title=title)

    items = await list_items(member, "/notifications")

    assert [item["subjectTitle"] for item in items] == ["Second", "First"]


async def test_a_member_sees_only_their_own_activity(context, create_member, member):
    await commit_notification(context, await create_member())

    assert await list_items(member, "/notifications") == []


async def test_an_actor_is_not_notified_of_their_own_action(context, member):
    await commit_notification(context, member, actor=member)

    assert await count_unread(member) == 0


async def test_a_deleted_actor_appears_as_a_former_member(context, create_member, member):
    actor = await create_member()
    await commit_notification(context, member, actor=actor)
    deletion = update(Member).where(Member.id == actor.id).values(deleted_at=get_current_time())
    await execute_statement(context, deletion)

    [item] = await list_items(member, "/notifications")

    assert item["actor"]["displayName"] == "Former member"


async def test_marking_one_item_read_leaves_the_others_unread(context, member):
    for _ in range(2):
        await commit_notification(context, member)
    newest = (await list_items(member, "/notifications"))[0]

    response = await member.client.post(f"/notifications/{newest['id']}/read")

    assert response.json() == {"unreadCount": 1}
    assert [item["isRead"] for item in await list_items(member, "/notifications")] == [True, False]


async def test_mark_all_read_affects_only_the_caller(context, create_member, member):
    other_member = await create_member()
    for recipient in (member, member, other_member):
        await commit_notification(context, recipient)

    await member.client.post("/notifications/read")

    assert (await count_unread(member), await count_unread(other_member)) == (0, 1)


async def test_mark_all_read_does_not_wait_for_an_account_deletion(context, create_member, member):
    await commit_notification(context, member)
    await post_answer(await create_member(), await post_thread(member))

    async with open_transaction(context) as db, asyncio.timeout(TIMEOUT_SECONDS):
        # This stops the deletion after it has locked the answer's notification only.
        await lock_members(db, [member.id])
        deletion = asyncio.create_task(member.client.delete("/members/me?eraseText=true"))
        await wait_for_blocked_connections(context, 1)

        response = await member.client.post("/notifications/read")

    assert (response.status_code, (await deletion).status_code) == (200, 204)


async def test_another_members_item_cannot_be_marked_read(context, create_member, member):
    await commit_notification(context, member)
    [item] = await list_items(member, "/notifications")

    response = await (await create_member()).client.post(f"/notifications/{item['id']}/read")

    assert response.status_code == 404


async def test_a_new_item_reaches_the_members_socket(context, create_member, member, socket):
    await commit_notification(context, member, actor=await create_member())

    events = await socket.wait_for_events("notification:new")

    assert events == await list_items(member, "/notifications")


async def test_nothing_is_emitted_before_the_commit(context, member, socket):
    async with open_transaction(context) as db:
        await add_notification(db, member)
        await socket.drain_events()

        assert socket.events["notification:new"] == []
