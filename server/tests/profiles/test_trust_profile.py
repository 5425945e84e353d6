from uuid import uuid4

import pytest
from sqlalchemy import update

from teamwright.collaborations.models import Collaboration
from teamwright.database import get_current_time
from teamwright.members.models import Member
from tests.support.community import accept_answer, post_answer, post_thread, upvote_post
from tests.support.database import execute_statement
from tests.support.profiles import complete_workspace, fetch_json, fetch_trust, send_endorsement
from tests.support.workspaces import insert_workspace


async def list_items(client, path):
    return (await fetch_json(client, path))["items"]


async def fetch_latest_event(member):
    return (await list_items(member.client, "/members/me/trust-events"))[0]


@pytest.fixture
async def accepted_answer(owner, member):
    answer = await post_answer(member, await post_thread(owner, title="How to price it?"))
    await accept_answer(owner, answer)
    return answer


async def test_points_are_totalled_by_kind(completed, owner, member):
    await send_endorsement(owner, member, completed)

    trust = await fetch_trust(owner.client, member)

    points = {entry["kind"]: entry["points"] for entry in trust["pointsByKind"] if entry["points"]}
    assert points == {"collab_completed": 40, "endorsement": 5}


async def test_repeated_teammate_counts_once(context, completed, owner, member):
    await complete_workspace(await insert_workspace(context, member, owner))

    trust = await fetch_trust(owner.client, member)

    assert (trust["completedCount"], trust["teammateCount"]) == (2, 1)


async def test_roles_held_include_ownership(context, completed, owner, member):
    await insert_workspace(context, member, owner)

    assert (await fetch_trust(owner.client, member))["rolesHeld"] == [
        {"name": "Designer", "count": 1},
        {"name": None, "count": 1},
    ]


async def test_only_completed_collaborations_are_listed(context, completed, owner, member):
    await insert_workspace(context, owner, member)

    items = await list_items(owner.client, f"/members/{member.id}/completed-collaborations")

    assert [(item["title"], item["roleName"]) for item in items] == [
        ("Urban heat study", "Designer")
    ]


async def test_collaboration_hidden_by_a_moderator_is_not_listed(context, completed, owner, member):
    await execute_statement(context, update(Collaboration).values(hidden=True))

    assert await list_items(owner.client, f"/members/{member.id}/completed-collaborations") == []


async def test_accepted_answer_is_listed_with_its_question(accepted_answer, owner, member):
    items = await list_items(owner.client, f"/members/{member.id}/accepted-answers")

    assert [item["threadTitle"] for item in items] == ["How to price it?"]


async def test_signed_out_reader_sees_no_thread_titles(accepted_answer, client, member):
    assert await list_items(client, f"/members/{member.id}/accepted-answers") == []


async def test_task_event_names_the_task_and_collaboration(workspace, member):
    await workspace.create_task(assignee=member, title="Book the room", state="done")

    event = await fetch_latest_event(member)

    assert (event["detail"], event["subjectTitle"]) == ("Book the room", "Urban heat study")


async def test_endorsement_event_names_the_giver_and_skill(completed, owner, member):
    await send_endorsement(owner, member, completed, "Figma")

    event = await fetch_latest_event(member)

    assert (event["endorser"]["displayName"], event["detail"]) == ("Maya Lindqvist", "Figma")


async def test_acceptance_event_names_the_thread(accepted_answer, member):
    assert (await fetch_latest_event(member))["threadId"] == accepted_answer["threadId"]


async def test_upvote_event_names_the_thread_but_not_the_voter(accepted_answer, owner, member):
    await upvote_post(owner, accepted_answer)

    event = await fetch_latest_event(member)

    assert (event["kind"], event["subjectTitle"]) == ("upvote_received", "How to price it?")
    assert event["endorser"] is None


async def test_events_are_filtered_by_kind(completed, owner, member):
    await send_endorsement(owner, member, completed)

    page = await fetch_json(member.client, "/members/me/trust-events", kind="collab_completed")

    assert [event["points"] for event in page["items"]] == [40]


async def test_unknown_member_is_not_found(client):
    assert (await client.get(f"/members/{uuid4()}/trust")).status_code == 404


async def test_suspended_member_is_not_found(context, client, member):
    await execute_statement(context, update(Member).values(suspended_at=get_current_time()))

    assert (await client.get(f"/members/{member.id}")).status_code == 404
