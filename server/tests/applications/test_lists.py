import pytest
from sqlalchemy import insert

from teamwright.members.models import PrivacySetting
from tests.support.applications import (
    create_application,
    list_items,
    post_action,
    post_invitation,
)
from tests.support.collaborations import insert_collaboration
from tests.support.database import execute_statement, record_queries


async def list_ids(member, path, **params):
    return [item["id"] for item in await list_items(member, path, **params)]


async def list_ids_page_by_page(member, path, **params):
    ids, cursor_params = [], {}
    while True:
        response = await member.client.get(path, params={"limit": 1, **params, **cursor_params})
        page = response.raise_for_status().json()
        ids += [item["id"] for item in page["items"]]
        if page["nextCursor"] is None:
            return ids
        cursor_params = {"cursor": page["nextCursor"]}


async def test_an_applicant_comes_with_matched_skills_and_a_track_record(
    owner, applicant, collaboration, role_id
):
    await create_application(applicant, role_id)

    [item] = await list_items(owner, f"/collaborations/{collaboration.id}/applications")

    assert item["applicant"]["displayName"] == "Maya Lindqvist"
    assert item["matchedSkills"] == ["Figma"]
    assert item["trackRecord"]["completedCount"] == 0


async def test_hidden_skills_are_not_revealed_as_matches(context, owner, applicant, role_id):
    setting = {"member_id": applicant.id, "field": "skills", "visibility": "hidden"}
    await execute_statement(context, insert(PrivacySetting).values(setting))
    await create_application(applicant, role_id)

    [item] = await list_items(owner, "/members/me/applicants")

    assert (item["applicant"]["skills"], item["matchedSkills"]) == (None, [])


async def test_applications_filter_by_role(context, owner, applicant):
    collaboration = await insert_collaboration(context, owner, roles=[{}, {}])
    application_ids = [await create_application(applicant, id) for id in collaboration.role_ids]

    path = f"/collaborations/{collaboration.id}/applications"

    assert await list_ids(owner, path, roleId=str(collaboration.role_ids[1])) == application_ids[1:]


async def test_pending_applications_page_from_the_oldest(
    create_member, owner, collaboration, role_id
):
    ids = [await create_application(await create_member(), role_id) for _ in range(3)]
    await post_action(owner, ids[1], "decline")

    path = f"/collaborations/{collaboration.id}/applications"

    assert await list_ids_page_by_page(owner, path, status="pending") == [ids[0], ids[2]]


async def test_past_decisions_page_from_the_latest(create_member, owner, collaboration, role_id):
    ids = [await create_application(await create_member(), role_id) for _ in range(3)]
    await post_action(owner, ids[2], "decline")
    await post_action(owner, ids[0], "accept")

    path = f"/collaborations/{collaboration.id}/applications"

    assert await list_ids_page_by_page(owner, path, status="decided") == [ids[0], ids[2]]


async def test_own_applications_page_from_the_pending_ones(context, owner, applicant):
    collaboration = await insert_collaboration(context, owner, roles=[{}] * 3)
    ids = [await create_application(applicant, role_id) for role_id in collaboration.role_ids]
    await post_action(owner, ids[2], "decline")

    listed_ids = await list_ids_page_by_page(applicant, "/members/me/applications")

    assert listed_ids == [ids[1], ids[0], ids[2]]


async def test_to_review_spans_the_owners_collaborations_only(
    context, create_member, owner, applicant
):
    owners = [owner, await create_member(), owner]
    collaborations = [await insert_collaboration(context, member) for member in owners]
    ids = [await create_application(applicant, item.role_ids[0]) for item in collaborations]

    assert await list_ids(owner, "/members/me/applicants") == [ids[0], ids[2]]


async def test_staffing_counts_pending_applications_per_role(context, owner, applicant):
    collaboration = await insert_collaboration(context, owner, roles=[{}, {}])
    ids = [await create_application(applicant, role_id) for role_id in collaboration.role_ids]
    await post_action(applicant, ids[0], "withdraw")

    response = await owner.client.get(f"/collaborations/{collaboration.id}/staffing")

    assert [role["pendingCount"] for role in response.json()["roles"]] == [0, 1]


@pytest.mark.parametrize(
    "path",
    [
        "/collaborations/{collaboration_id}/applications",
        "/roles/{role_id}/suggested-members",
        "/members/me/applicants",
        "/members/me/applications",
        "/members/me/invitations",
        "/notifications",
    ],
)
async def test_a_longer_page_takes_no_more_queries(
    context, create_member, owner, collaboration, role_id, path
):
    for _ in range(3):
        await create_member(skills=["Figma"])
        other_member = await create_member()
        other_collaboration = await insert_collaboration(context, other_member, roles=[{}, {}])
        await create_application(other_member, role_id)
        await create_application(owner, other_collaboration.role_ids[0])
        await post_invitation(other_member, other_collaboration.role_ids[1], owner)
    path = path.format(collaboration_id=collaboration.id, role_id=role_id)

    with record_queries(context) as short_page_queries:
        await list_items(owner, path, limit=1)
    with record_queries(context) as long_page_queries:
        items = await list_items(owner, path, limit=3)

    assert (len(items), len(long_page_queries)) == (3, len(short_page_queries))
