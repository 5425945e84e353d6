import pytest

from teamwright.collaborations.listing_models import MAX_ROLES
from tests.support.applications import list_items
from tests.support.collaborations import insert_collaboration
from tests.support.discover import list_cards

FIGMA_ROLE = {"skills": ["Figma"]}


async def list_recommendations(member):
    return await list_items(member, "/recommendations")


@pytest.mark.parametrize(
    ("fields", "expected_scores"),
    [
        pytest.param({"roles": [FIGMA_ROLE]}, [3], id="a skill"),
        pytest.param({"roles": [FIGMA_ROLE], "type": "business"}, [5], id="a skill and a goal"),
        pytest.param({"topics": ["Health"], "model": "equity"}, [4], id="an interest and a goal"),
        pytest.param({"topics": ["Health"], "remote": True}, [], id="an interest alone"),
        pytest.param({"type": "business", "remote": True}, [], id="a goal alone"),
        pytest.param(
            {"roles": [FIGMA_ROLE], "type": "business", "model": "equity"},
            [5],
            id="a goal that fits twice",
        ),
    ],
)
async def test_role_needs_a_skill_or_an_interest_with_a_goal(
    viewer, publish, fields, expected_scores
):
    await publish(**fields)

    assert [item["matchScore"] for item in await list_recommendations(viewer)] == expected_scores


async def test_only_the_best_role_is_recommended_and_scored(viewer, publish):
    await publish(
        roles=[
            {"name": "Developer", "skills": ["Python"]},
            {"name": "Designer", "skills": ["Figma", "UX research"]},
        ]
    )

    [item] = await list_recommendations(viewer)

    assert (item["role"]["name"], item["matchScore"]) == ("Designer", 6)


async def test_last_allowed_role_is_considered(viewer, publish):
    await publish(roles=[FIGMA_ROLE] * (MAX_ROLES - 1) + [{"skills": ["Figma", "Python"]}])

    [item] = await list_recommendations(viewer)

    assert item["matchScore"] == 6


async def test_reasons_name_the_roles_skills_and_the_goal(viewer, publish):
    await publish(roles=[FIGMA_ROLE, {"skills": ["Python"]}], type="business")

    [item] = await list_recommendations(viewer)

    reasons = item["matchReasons"]
    assert (reasons["skills"], reasons["goals"]) == (["Figma"], ["start_business"])


async def test_collaboration_without_a_free_seat_is_not_recommended(viewer, publish, create_member):
    full_role = FIGMA_ROLE | {"seats": 1, "members": [await create_member()]}
    await publish(roles=[full_role], topics=["Health"], type="business")

    assert await list_recommendations(viewer) == []


async def test_pro_plan_adds_no_points(context, viewer, create_member):
    await insert_collaboration(context, await create_member(plan="pro"), remote=False)

    [item] = await list_recommendations(viewer)

    assert item["matchScore"] == 3


async def test_own_collaboration_is_not_recommended(context, viewer):
    await insert_collaboration(context, viewer, roles=[FIGMA_ROLE])

    assert await list_recommendations(viewer) == []


async def test_joined_collaboration_is_not_recommended(viewer, publish):
    await publish(roles=[FIGMA_ROLE | {"members": [viewer]}])

    assert await list_recommendations(viewer) == []


async def test_collaboration_applied_to_is_not_recommended(viewer, publish):
    collaboration = await publish(roles=[{"skills": ["Sales"]}, FIGMA_ROLE])

    await viewer.client.post(
        f"/roles/{collaboration.role_ids[0]}/applications", json={"pitch": "I can help."}
    )

    assert await list_recommendations(viewer) == []


async def test_dismissed_collaboration_is_not_recommended(viewer, publish):
    collaboration = await publish(roles=[FIGMA_ROLE])

    await viewer.client.put(f"/collaborations/{collaboration.id}/dismissal")

    assert await list_recommendations(viewer) == []


async def test_dismissed_collaboration_stays_in_discover(viewer, publish):
    collaboration = await publish(roles=[FIGMA_ROLE])

    await viewer.client.put(f"/collaborations/{collaboration.id}/dismissal")

    assert len(await list_cards(viewer)) == 1


async def test_undoing_a_dismissal_restores_the_recommendation(viewer, publish):
    path = f"/collaborations/{(await publish(roles=[FIGMA_ROLE])).id}/dismissal"
    await viewer.client.put(path)

    await viewer.client.delete(path)

    assert len(await list_recommendations(viewer)) == 1
