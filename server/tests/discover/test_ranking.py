from datetime import timedelta

import pytest
from sqlalchemy import insert, update

from teamwright.collaborations.listings import refresh_owner_listings
from teamwright.context import open_transaction
from teamwright.database import get_current_time
from teamwright.members.models import Block, Member, Plan
from tests.support.applications import list_items
from tests.support.collaborations import insert_collaboration
from tests.support.database import execute_statement, record_queries
from tests.support.discover import list_all_items, list_cards, list_titles


async def update_owner(context, owner, **columns):
    async with open_transaction(context) as db:
        await db.execute(update(Member).where(Member.id == owner.id).values(columns))
        await refresh_owner_listings(db, owner.id)


@pytest.mark.parametrize(
    ("fields", "expected_score"),
    [
        pytest.param({}, 0, id="nothing shared"),
        pytest.param({"roles": [{"skills": ["Figma", "Python", "Sales"]}]}, 6, id="two skills"),
        pytest.param({"roles": [{"skills": ["Figma"]}] * 2}, 3, id="a skill in two roles"),
        pytest.param({"topics": ["Health", "Climate", "Music"]}, 4, id="two interests"),
        pytest.param({"remote": True}, 1, id="remote"),
        pytest.param({"city": "malmo"}, 1, id="same city"),
        pytest.param({"city": "Oslo"}, 0, id="another city"),
        pytest.param({"remote": True, "city": "Malmö"}, 1, id="remote and same city"),
    ],
)
async def test_score_follows_the_formula(viewer, publish, fields, expected_score):
    await publish(**fields)

    [card] = await list_cards(viewer)

    assert card["matchScore"] == expected_score


async def test_full_role_adds_no_points(viewer, publish, create_member):
    await publish(roles=[{"skills": ["Figma"], "seats": 1, "members": [await create_member()]}])

    [card] = await list_cards(viewer)

    assert (card["matchScore"], card["skills"], card["openSeats"]) == (0, [], 0)


async def test_two_missing_cities_are_not_the_same_city(create_member, publish):
    await publish()

    [card] = await list_cards(await create_member())

    assert (card["matchScore"], card["matchReasons"]["sameCity"]) == (0, False)


async def test_higher_score_comes_first_and_ties_go_to_the_newest(viewer, publish):
    await publish(title="Old match", remote=True)
    await publish(title="Older tie")
    await publish(title="Newer tie")

    assert await list_titles(viewer) == ["Old match", "Newer tie", "Older tie"]


async def test_card_says_why_it_matches(viewer, publish):
    await publish(roles=[{"skills": ["Sales", "Figma"]}], topics=["Music", "Health"], city="Malmö")

    [card] = await list_cards(viewer)

    assert card["matchReasons"] == {
        "strength": "good",
        "skills": ["Figma"],
        "interests": ["Health"],
        "goals": [],
        "sameCity": True,
        "remote": False,
    }


@pytest.mark.parametrize(
    ("skills", "topics", "remote", "expected_strength"),
    [
        ([], ["Health"], False, None),
        ([], ["Health"], True, "good"),
        (["Figma", "Python"], [], False, "good"),
        (["Figma", "Python"], [], True, "strong"),
    ],
)
async def test_match_is_good_from_3_and_strong_from_7(
    viewer, publish, skills, topics, remote, expected_strength
):
    await publish(roles=[{"skills": skills}], topics=topics, remote=remote)

    [card] = await list_cards(viewer)

    assert card["matchReasons"]["strength"] == expected_strength


async def test_pro_plan_adds_two_points_but_no_strength(context, viewer, owner, publish):
    await publish(remote=True)

    await update_owner(context, owner, plan=Plan.PRO)

    [card] = await list_cards(viewer)
    assert (card["matchScore"], card["isPro"], card["matchReasons"]["strength"]) == (3, True, None)


async def test_pro_points_end_at_expiry_without_a_refresh(
    context, viewer, create_member, monkeypatch
):
    pro_owner = await create_member(plan=Plan.PRO)
    await insert_collaboration(context, pro_owner, remote=False, roles=[{"skills": []}])
    after_expiry = get_current_time() + timedelta(days=31)

    monkeypatch.setattr("teamwright.discover.scoring.get_current_time", lambda: after_expiry)

    [card] = await list_cards(viewer)
    assert (card["matchScore"], card["isPro"]) == (0, False)


async def test_ranking_follows_a_profile_edit(viewer, publish):
    await publish(title="Selling")
    await publish(title="Designing", roles=[{"skills": ["Figma"]}])

    await viewer.client.patch("/members/me", json={"skills": ["Sales"]})

    assert await list_titles(viewer) == ["Selling", "Designing"]


@pytest.mark.parametrize("status", ["draft", "in_progress", "completed", "cancelled"])
async def test_only_open_collaborations_are_listed(viewer, publish, status):
    await publish(status=status)

    assert await list_cards(viewer) == []


async def test_hidden_collaboration_is_not_listed(viewer, publish):
    await publish(hidden=True)

    assert await list_cards(viewer) == []


@pytest.mark.parametrize("q", ["", "booking"])
async def test_suspended_owner_is_not_listed(context, viewer, owner, publish, q):
    await publish()

    await update_owner(context, owner, suspended_at=get_current_time())

    assert await list_cards(viewer, q=q) == []


@pytest.mark.parametrize("is_viewer_the_blocker", [True, False])
async def test_block_hides_listings_in_both_directions(
    context, viewer, owner, publish, is_viewer_the_blocker
):
    await publish()
    blocker, blocked = (viewer, owner) if is_viewer_the_blocker else (owner, viewer)

    await execute_statement(
        context, insert(Block).values(blocker_id=blocker.id, blocked_id=blocked.id)
    )

    assert await list_cards(viewer) == []


async def test_own_collaboration_is_listed_and_marked(owner, publish):
    await publish()

    [card] = await list_cards(owner)

    assert card["isOwn"] is True


async def test_paging_visits_each_card_once_when_scores_and_times_tie(viewer, publish):
    published_at = get_current_time()
    expected_ids = [str((await publish(published_at=published_at)).id) for _ in range(5)]

    cards = await list_all_items(viewer, limit=2)

    assert [card["id"] for card in cards] == sorted(expected_ids, reverse=True)


@pytest.mark.parametrize("path", ["/collaborations", "/recommendations"])
async def test_query_count_does_not_depend_on_the_card_count(context, viewer, publish, path):
    for _ in range(5):
        await publish(roles=[{"skills": ["Figma"]}])

    with record_queries(context) as one_card_queries:
        await list_items(viewer, path, limit=1)
    with record_queries(context) as five_card_queries:
        await list_items(viewer, path, limit=5)

    assert len(five_card_queries) == len(one_card_queries)


@pytest.mark.parametrize("path", ["/collaborations", "/recommendations", "/match-advice"])
async def test_discover_needs_a_session(client, path):
    assert (await client.get(path)).status_code == 401
