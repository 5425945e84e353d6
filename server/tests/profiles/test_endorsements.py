import asyncio

import pytest

from tests.support.community import fetch_trust_score, list_notification_kinds
from tests.support.profiles import (
    complete_workspace,
    fetch_json,
    fetch_trust,
    send_endorsement,
    set_privacy,
)
from tests.support.workspaces import insert_workspace


async def fetch_completion(viewer, workspace):
    return await fetch_json(viewer.client, f"{workspace.path}/completion")


async def test_endorsement_earns_5_points(completed, owner, member):
    await send_endorsement(owner, member, completed)

    assert await fetch_trust_score(member) == 45


async def test_receiver_is_notified(completed, owner, member):
    await send_endorsement(owner, member, completed)

    assert "endorsed" in await list_notification_kinds(member)


async def test_concurrent_endorsements_by_one_giver_count_once(completed, owner, member):
    responses = await asyncio.gather(
        *(send_endorsement(owner, member, completed, skill) for skill in ("Figma", "GIS", "Python"))
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409]
    assert await fetch_trust_score(member) == 45


async def test_spellings_of_a_skill_count_together(context, completed, owner, member):
    second = await insert_workspace(context, owner, member)
    await complete_workspace(second)

    await send_endorsement(owner, member, completed, "ux  RESEARCH ")
    await send_endorsement(owner, member, second, "UX research")

    trust = await fetch_trust(owner.client, member)
    assert trust["endorsedSkills"] == [{"skill": "UX research", "count": 2}]


@pytest.mark.parametrize("status", ["in_progress", "cancelled"])
async def test_only_a_completed_collaboration_allows_endorsing(workspace, owner, member, status):
    await workspace.set_status(status)

    assert (await send_endorsement(owner, member, workspace)).status_code == 409


async def test_nobody_endorses_themselves(completed, owner):
    assert (await send_endorsement(owner, owner, completed)).status_code == 403


async def test_outsider_cannot_endorse(completed, member, create_member):
    assert (await send_endorsement(await create_member(), member, completed)).status_code == 404


async def test_member_removed_before_completion_cannot_be_endorsed(workspace, owner, member):
    await workspace.remove_member()
    await complete_workspace(workspace)

    assert (await send_endorsement(owner, member, workspace)).status_code == 404


async def test_block_prevents_endorsing(completed, owner, member):
    await member.client.put(f"/members/{owner.id}/block")

    assert (await send_endorsement(owner, member, completed)).status_code == 403


async def test_completion_describes_each_teammate(workspace, owner, member):
    await workspace.create_task(assignee=member, state="done")
    await complete_workspace(workspace)

    [teammate] = (await fetch_completion(owner, workspace))["teammates"]

    assert teammate.pop("member")["displayName"] == "Jun Watanabe"
    assert teammate == {
        "roleName": "Designer",
        "doneTaskCount": 1,
        "suggestedSkills": ["Figma", "Writing"],
        "endorsedSkill": None,
    }


async def test_completion_shows_the_skill_already_endorsed(completed, owner, member):
    await send_endorsement(owner, member, completed, "Figma")

    assert (await fetch_completion(owner, completed))["teammates"][0]["endorsedSkill"] == "Figma"


async def test_owner_with_hidden_skills_gets_general_suggestions(completed, owner, member):
    await set_privacy(owner, skills="hidden")

    [teammate] = (await fetch_completion(member, completed))["teammates"]

    assert teammate["suggestedSkills"] == ["Teamwork", "Communication", "Leadership"]


async def test_completion_is_seen_per_member(completed, owner, member):
    await owner.client.put(f"{completed.path}/completion/seen")

    assert (await fetch_completion(owner, completed))["isSeen"]
    assert not (await fetch_completion(member, completed))["isSeen"]
