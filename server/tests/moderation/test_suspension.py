import pytest

from tests.support.applications import create_application, list_own_statuses
from tests.support.collaborations import insert_collaboration
from tests.support.community import list_queue, send_decision, send_report
from tests.support.mail import read_code


@pytest.fixture
def suspend_member(moderator, reader):
    async def report_and_suspend(member):
        await send_report(reader, "member", member.id)
        return await send_decision(moderator, "suspend", "member", member.id)

    return report_and_suspend


async def test_suspension_ends_the_members_sessions(suspend_member, author):
    await suspend_member(author)

    assert (await author.client.get("/members/me")).status_code == 401


async def test_a_suspended_member_is_told_so_at_sign_in(context, client, suspend_member, author):
    await suspend_member(author)
    challenge = (await client.post("/auth/code/request", json={"email": author.email})).json()
    code = await read_code(context, author.email)

    response = await client.post("/auth/code/verify", json={**challenge, "code": code})

    assert response.json()["code"] == "account_suspended"


async def test_suspension_removes_the_members_listings(context, suspend_member, author, reader):
    await insert_collaboration(context, author)

    await suspend_member(author)

    assert (await reader.client.get("/collaborations")).json()["items"] == []


async def test_suspension_withdraws_pending_applications(context, suspend_member, author, reader):
    collaboration = await insert_collaboration(context, reader)
    path = f"/roles/{collaboration.role_ids[0]}/applications"
    (await author.client.post(path, json={"pitch": "I can help."})).raise_for_status()

    await suspend_member(author)

    page = (await reader.client.get(f"/collaborations/{collaboration.id}/applications")).json()
    assert [item["status"] for item in page["items"]] == ["withdrawn"]


async def test_a_moderator_cannot_be_suspended(create_member, suspend_member, moderator):
    response = await suspend_member(await create_member(is_moderator=True))

    assert response.json()["code"] == "author_is_moderator"
    assert len(await list_queue(moderator)) == 1


async def test_suspension_closes_applications_to_the_members_collaborations(
    context, suspend_member, author, reader
):
    [role_id] = (await insert_collaboration(context, author)).role_ids
    await create_application(reader, role_id)

    await suspend_member(author)

    assert await list_own_statuses(reader) == ["declined"]


async def test_a_link_to_a_suspended_members_collaboration_does_not_open(
    context, suspend_member, author, reader
):
    collaboration = await insert_collaboration(context, author)

    await suspend_member(author)

    assert (await reader.client.get(f"/collaborations/{collaboration.id}")).status_code == 404


async def test_a_suspended_owners_team_keeps_the_collaboration(
    context, suspend_member, author, reader
):
    collaboration = await insert_collaboration(context, author, members=[reader])

    await suspend_member(author)

    assert (await reader.client.get(f"/collaborations/{collaboration.id}")).status_code == 200


async def test_a_deleted_author_stays_a_former_member(author, reader, moderator, thread):
    await send_report(reader, "thread", thread["id"])
    await author.client.delete("/members/me")

    (await send_decision(moderator, "suspend", "thread", thread["id"])).raise_for_status()

    profile = (await reader.client.get(f"/members/{author.id}")).json()
    assert profile.get("displayName") == "Former member"
