from datetime import UTC, date, datetime

import pytest
from sqlalchemy import select

from dev.demo.loader import load_demo_data
from teamwright.members.models import Member
from tests.support.database import execute_statement
from tests.support.profiles import award_events, fetch_trust

NOW = datetime(2026, 6, 30, 12, tzinfo=UTC)
FIRST_DAY = "2026-04-02"


@pytest.fixture
async def member(create_member, monkeypatch):
    monkeypatch.setattr("teamwright.trust.history.get_current_time", lambda: NOW)
    return await create_member()


async def fetch_scores_by_date(client, member):
    return {day["date"]: day["score"] for day in (await fetch_trust(client, member))["history"]}


async def award_on(context, member, kind, timestamp):
    await award_events(context, member, kind, created_at=datetime.fromisoformat(timestamp))


async def test_history_has_one_point_for_each_of_90_days(client, member):
    dates = list(await fetch_scores_by_date(client, member))

    assert (len(dates), dates[0], dates[-1]) == (90, FIRST_DAY, str(date(2026, 6, 30)))


async def test_score_rises_on_the_utc_day_of_the_event(context, client, member):
    await award_on(context, member, "answer_accepted", "2026-05-10T23:30-02:00")

    scores = await fetch_scores_by_date(client, member)

    assert (scores["2026-05-10"], scores["2026-05-11"], scores["2026-05-12"]) == (0, 10, 10)


async def test_older_events_set_the_first_point(context, client, member):
    await award_on(context, member, "collab_completed", "2025-01-01T00:00Z")

    assert (await fetch_scores_by_date(client, member))[FIRST_DAY] == 40


async def test_each_point_is_the_clamped_running_total(context, client, member):
    await award_on(context, member, "report_upheld", "2026-05-01T12:00Z")
    await award_on(context, member, "collab_completed", "2026-05-02T12:00Z")
    await award_on(context, member, "collab_completed", "2026-05-03T12:00Z")

    scores = await fetch_scores_by_date(client, member)

    assert [scores[f"2026-05-0{day}"] for day in (1, 2, 3)] == [0, 0, 30]


async def test_event_from_a_clock_that_is_ahead_counts_today(context, client, member):
    await award_on(context, member, "endorsement", "2026-07-01T00:00:01Z")

    assert (await fetch_scores_by_date(client, member))["2026-06-30"] == 5


async def test_every_demo_member_earned_points_within_the_90_days(context, client):
    await load_demo_data(context)

    members = (await execute_statement(context, select(Member))).scalars()
    flat_emails = [
        member.email
        for member in members
        if len(set((await fetch_scores_by_date(client, member)).values())) == 1
    ]
    assert flat_emails == []
