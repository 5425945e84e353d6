from sqlalchemy import func, select

from dev.demo.loader import load_demo_data
from teamwright.members.models import Member
from teamwright.trust.models import TrustEvent
from tests.support.database import execute_statement


async def test_demo_trust_scores_equal_the_sum_of_their_events(context):
    await load_demo_data(context)

    statement = select(Member.trust_score, func.sum(TrustEvent.points)).join(TrustEvent)
    rows = (await execute_statement(context, statement.group_by(Member.id))).all()
    assert rows
    assert [score for score, _ in rows] == [points for _, points in rows]


async def test_demo_data_is_not_added_to_a_database_in_use(context, create_member):
    await create_member()

    await load_demo_data(context)

    assert (await execute_statement(context, select(func.count(Member.id)))).scalar() == 1
