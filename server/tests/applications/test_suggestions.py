import pytest
from sqlalchemy import insert, update

from teamwright.database import get_current_time
from teamwright.members.models import Block, Member, PrivacySetting
from tests.support.applications import create_application, list_items, post_invitation
from tests.support.collaborations import insert_collaboration
from tests.support.database import execute_statement


async def list_suggestions(owner, role_id, **params):
    return await list_items(owner, f"/roles/{role_id}/suggested-members", **params)


async def update_member(context, member, **columns):
    await execute_statement(context, update(Member).where(Member.id == member.id).values(columns))


@pytest.fixture
async def ranked_role_id(context, create_member, owner):
    """A role whose candidates rank Ada, Ben, Cleo. Dev shares no skill with it."""
    for name, skills, trust_score in [
        ("Cleo", ["GIS"], 10),
        ("Ada", ["GIS", "figma"], 0),
        ("Dev", ["Sales"], 1000),
        ("Ben", ["Figma"], 900),
    ]:
        member = await create_member(display_name=name, skills=skills)
        await update_member(context, member, trust_score=trust_score)
    roles = [{"skills": ["Figma", "GIS"]}]
    return (await insert_collaboration(context, owner, roles=roles)).role_ids[0]


async def test_members_rank_by_shared_skills_and_then_trust_score(owner, ranked_role_id):
    items = await list_suggestions(owner, ranked_role_id)

    assert [(item["displayName"], item["matchedSkills"]) for item in items] == [
        ("Ada", ["Figma", "GIS"]),
        ("Ben", ["Figma"]),
        ("Cleo", ["GIS"]),
    ]


async def test_the_next_page_continues_the_ranking(owner, ranked_role_id):
    path = f"/roles/{ranked_role_id}/suggested-members"
    cursor = (await owner.client.get(path, params={"limit": 1})).json()["nextCursor"]

    items = await list_suggestions(owner, ranked_role_id, cursor=cursor)

    assert [item["displayName"] for item in items] == ["Ben", "Cleo"]


async def test_hidden_skills_are_never_used(context, owner, applicant, role_id):
    setting = {"member_id": applicant.id, "field": "skills", "visibility": "hidden"}
    await execute_statement(context, insert(PrivacySetting).values(setting))

    assert await list_suggestions(owner, role_id) == []


async def test_the_team_is_not_suggested(context, create_member, applicant):
    owner = await create_member(skills=["Figma"])
    collaboration = await insert_collaboration(context, owner, members=[applicant])

    assert await list_suggestions(owner, collaboration.role_ids[0]) == []


async def test_an_applicant_is_not_suggested(owner, applicant, role_id):
    await create_application(applicant, role_id)

    assert await list_suggestions(owner, role_id) == []


async def test_a_blocking_member_is_not_suggested(context, owner, applicant, role_id):
    block = insert(Block).values(blocker_id=applicant.id, blocked_id=owner.id)
    await execute_statement(context, block)

    assert await list_suggestions(owner, role_id) == []


@pytest.mark.parametrize("column", ["suspended_at", "deleted_at"])
async def test_an_inactive_account_is_not_suggested(context, owner, applicant, role_id, column):
    await update_member(context, applicant, **{column: get_current_time()})

    assert await list_suggestions(owner, role_id) == []


async def test_a_role_without_skills_has_no_suggestions(context, owner):
    collaboration = await insert_collaboration(context, owner, roles=[{"skills": []}])

    assert await list_suggestions(owner, collaboration.role_ids[0]) == []


async def test_an_invited_member_is_marked(owner, applicant, role_id):
    await post_invitation(owner, role_id, applicant)

    assert [item["isInvited"] for item in await list_suggestions(owner, role_id)] == [True]
