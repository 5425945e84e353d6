from sqlalchemy import insert

from teamwright.members.models import Block, PrivacySetting
from tests.support.collaborations import insert_collaboration
from tests.support.database import execute_statement, record_queries


async def hide_collaborations(context, member):
    setting = {"member_id": member.id, "field": "collaborations", "visibility": "hidden"}
    await execute_statement(context, insert(PrivacySetting).values(setting))


async def block_member(context, blocker, blocked):
    await execute_statement(
        context, insert(Block).values(blocker_id=blocker.id, blocked_id=blocked.id)
    )


async def test_each_viewer_gets_their_relation(create_team, create_member):
    team = await create_team()
    viewers = [team.owner, team.member, await create_member()]

    relations = [(await team.fetch_detail(viewer))["viewerRelation"] for viewer in viewers]

    assert relations == ["owner", "member", "visitor"]


async def test_a_teammate_carries_no_profile_field(create_team, create_member):
    team = await create_team()

    detail = await team.fetch_detail(await create_member())

    summary_fields = {"id", "displayName", "avatarUrl", "trustScore", "isDeleted"}
    assert detail["team"][0]["member"].keys() == detail["owner"].keys() == summary_fields


async def test_a_member_who_hides_collaborations_is_hidden_from_visitors(
    context, create_team, create_member
):
    team = await create_team()
    await hide_collaborations(context, team.member)

    assert (await team.fetch_detail(await create_member()))["team"] == []


async def test_a_member_who_hides_collaborations_is_shown_to_the_team(context, create_team):
    team = await create_team()
    await hide_collaborations(context, team.member)

    assert len((await team.fetch_detail(team.owner))["team"]) == 1


async def test_an_owner_who_hides_collaborations_has_no_completed_count(context, create_team):
    team = await create_team()
    await hide_collaborations(context, team.owner)

    assert (await team.fetch_detail(team.member))["ownerCompletedCount"] is None


async def test_a_blocked_teammate_is_hidden_from_a_visitor(context, create_team, create_member):
    team, visitor = await create_team(), await create_member()
    await block_member(context, team.member, visitor)

    assert (await team.fetch_detail(visitor))["team"] == []


async def test_a_visitor_blocked_by_the_owner_gets_404(context, create_team, create_member):
    team, visitor = await create_team(), await create_member()
    await block_member(context, team.owner, visitor)

    assert (await visitor.client.get(team.path)).status_code == 404


async def test_only_the_owner_gets_the_pending_count(create_team, create_member):
    team, applicant = await create_team(), await create_member()
    await team.send_application(applicant)

    details = [await team.fetch_detail(viewer) for viewer in (team.owner, team.member, applicant)]

    assert [detail["pendingApplicationCount"] for detail in details] == [1, None, None]


async def test_a_declined_applicant_sees_the_note(create_team, create_member):
    team, applicant = await create_team(), await create_member()
    application = await team.send_application(applicant)
    note = {"note": "We need someone local."}
    await team.owner.client.post(f"/applications/{application['id']}/decline", json=note)

    detail = await team.fetch_detail(applicant)

    assert detail["roles"][0]["application"]["declineNote"] == "We need someone local."


async def test_match_reasons_name_the_shared_skills(create_team, create_member):
    team = await create_team()

    detail = await team.fetch_detail(await create_member(skills=["Figma", "Sales"]))

    assert detail["matchReasons"]["skills"] == ["Figma"]


async def test_the_query_count_does_not_grow_with_the_team(context, create_member):
    owner = await create_member()
    query_counts = []
    for role_count in (1, 5):
        roles = [{"members": [await create_member()]} for _ in range(role_count)]
        collaboration = await insert_collaboration(context, owner, roles=roles)
        with record_queries(context) as queries:
            await owner.client.get(f"/collaborations/{collaboration.id}")
        query_counts.append(len(queries))

    assert query_counts[0] == query_counts[1]
