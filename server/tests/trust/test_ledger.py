import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from teamwright.context import open_transaction
from teamwright.trust.ledger import award_points, revoke_points
from teamwright.trust.models import TrustEventKind
from tests.support.collaborations import insert_collaboration
from tests.support.community import fetch_trust_score
from tests.support.profiles import award_events

END_OF_MARCH = datetime(2026, 3, 31, 23, 59, 59, tzinfo=UTC)
START_OF_APRIL = datetime(2026, 4, 1, tzinfo=UTC)


@pytest.fixture
async def member(create_member):
    return await create_member()


async def award_answer(context, member, source_id):
    async with open_transaction(context) as db:
        await award_points(db, member.id, TrustEventKind.ANSWER_ACCEPTED, source_id)


async def revoke_answer(context, source_id):
    async with open_transaction(context) as db:
        await revoke_points(db, TrustEventKind.ANSWER_ACCEPTED, source_id)


@pytest.mark.parametrize(
    ("kind", "expected_points"),
    [
        ("collab_completed", 40),
        ("task_done", 2),
        ("answer_accepted", 10),
        ("upvote_received", 1),
        ("endorsement", 5),
        ("report_upheld", -50),
    ],
)
async def test_each_kind_has_its_points(context, member, kind, expected_points):
    await award_events(context, member, "answer_accepted", 10)

    await award_events(context, member, kind)

    assert await fetch_trust_score(member) == 100 + expected_points


async def test_score_stops_at_1000(context, member):
    await award_events(context, member, "collab_completed", 26)

    assert await fetch_trust_score(member) == 1000


async def test_penalty_below_zero_offsets_later_points(context, member):
    await award_events(context, member, "report_upheld")

    await award_events(context, member, "collab_completed", 2)

    assert await fetch_trust_score(member) == 30


async def test_task_cap_is_per_collaboration(context, member):
    for _ in range(2):
        collaboration = await insert_collaboration(context, member)
        await award_events(context, member, "task_done", 11, collaboration_id=collaboration.id)

    assert await fetch_trust_score(member) == 40


async def test_upvote_cap_restarts_with_the_utc_month(context, member):
    await award_events(context, member, "upvote_received", 52, created_at=END_OF_MARCH)

    await award_events(context, member, "upvote_received", created_at=START_OF_APRIL)

    assert await fetch_trust_score(member) == 51


async def test_concurrent_awards_for_one_source_count_once(context, member):
    source_id = uuid4()

    await asyncio.gather(*(award_answer(context, member, source_id) for _ in range(8)))

    assert await fetch_trust_score(member) == 10


async def test_concurrent_awards_do_not_pass_the_upvote_cap(context, member):
    await award_events(context, member, "upvote_received", 47, created_at=END_OF_MARCH)

    await asyncio.gather(
        *(
            award_events(context, member, "upvote_received", created_at=END_OF_MARCH)
            for _ in range(8)
        )
    )

    assert await fetch_trust_score(member) == 50


async def test_concurrent_revocations_remove_one_event(context, member):
    source_id, _ = await award_events(context, member, "answer_accepted", 2)

    await asyncio.gather(*(revoke_answer(context, source_id) for _ in range(4)))

    assert await fetch_trust_score(member) == 10


async def test_rollback_of_the_cause_discards_the_event(context, member):
    async with open_transaction(context) as db:
        await award_points(db, member.id, TrustEventKind.ANSWER_ACCEPTED, uuid4())
        await db.rollback()

    assert await fetch_trust_score(member) == 0
