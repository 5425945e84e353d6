"""The match score as SQL.

The viewer enters through bind parameters, so each statement is built and compiled only once.
"""

from typing import Any

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    DateTime,
    Integer,
    Select,
    SQLColumnExpression,
    Subquery,
    Text,
    Uuid,
    and_,
    bindparam,
    case,
    func,
    literal_column,
)
from sqlalchemy.dialects.postgresql import ARRAY

from teamwright.collaborations.listing_models import ListingColumns
from teamwright.collaborations.matching import INTEREST_POINTS, LOCATION_POINTS, SKILL_POINTS
from teamwright.database import get_current_time
from teamwright.members.blocks import select_blocked_ids
from teamwright.members.models import Member

VIEWER_ID = bindparam("viewer_id", type_=Uuid)
VIEWER_SKILL_IDS = bindparam("viewer_skill_ids", type_=ARRAY(Integer))
VIEWER_INTEREST_IDS = bindparam("viewer_interest_ids", type_=ARRAY(Integer))
VIEWER_CITY_KEY = bindparam("viewer_city_key", type_=Text)
CURRENT_TIME = bindparam("current_time", type_=DateTime(timezone=True))


def build_viewer_parameters(viewer: Member) -> dict[str, Any]:
    return {
        VIEWER_ID.key: viewer.id,
        # intarray sorts both operands for each row, which is fastest when they are sorted already.
        VIEWER_SKILL_IDS.key: sorted(viewer.skill_ids),
        VIEWER_INTEREST_IDS.key: sorted(viewer.interest_ids),
        VIEWER_CITY_KEY.key: viewer.city_key,
        CURRENT_TIME.key: get_current_time(),
    }


def inline_integer(value: int) -> ColumnElement[int]:
    """A constant in the SQL text, which costs less per row than a bind parameter."""
    return literal_column(str(value), Integer)


def count_shared_ids(
    ids: SQLColumnExpression[Any], viewer_ids: BindParameter[Any]
) -> ColumnElement[int]:
    return func.cardinality(ids.op("&")(viewer_ids), type_=Integer)


def build_conditional_points(points: int, condition: ColumnElement[bool]) -> ColumnElement[int]:
    return case((condition, inline_integer(points)), else_=inline_integer(0))


def is_remote_or_same_city(table: type[ListingColumns]) -> ColumnElement[bool]:
    return table.remote | (table.city_key == VIEWER_CITY_KEY)


def build_score(
    skill_count: ColumnElement[int],
    interest_count: ColumnElement[int],
    has_location_match: ColumnElement[bool],
) -> ColumnElement[int]:
    """The part of the score that Discover and recommendations have in common."""
    return (
        inline_integer(SKILL_POINTS) * skill_count
        + inline_integer(INTEREST_POINTS) * interest_count
        + build_conditional_points(LOCATION_POINTS, has_location_match)
    )


def compute_once(statement: Select[Any]) -> Subquery:
    """OFFSET 0 keeps the planner from inlining a computed column into each of its uses."""
    return statement.offset(inline_integer(0)).subquery()


def is_visible_to_viewer(table: type[ListingColumns]) -> ColumnElement[bool]:
    return and_(~table.is_owner_suspended, table.owner_id.not_in(select_blocked_ids(VIEWER_ID)))
