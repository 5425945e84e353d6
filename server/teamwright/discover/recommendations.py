"""Ranks each collaboration by its best role for the viewer."""

from functools import cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Select,
    Text,
    any_,
    bindparam,
    case,
    func,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY

from teamwright.applications.models import Application
from teamwright.collaborations.listing_models import Listing
from teamwright.collaborations.matching import FAVORED_BY_GOAL, GOAL_POINTS, SKILL_POINTS
from teamwright.collaborations.models import Membership
from teamwright.context import Transaction
from teamwright.discover.models import Dismissal
from teamwright.discover.ranking import RankedPage, fetch_ranked_page, select_page, select_scores
from teamwright.discover.scoring import (
    VIEWER_ID,
    VIEWER_INTEREST_IDS,
    VIEWER_SKILL_IDS,
    award_points,
    build_viewer_parameters,
    count_shared_ids,
    score_interests_and_location,
)
from teamwright.members.models import Member
from teamwright.pagination import PageRequest

# The types and models that the viewer's goals favor.
FAVORED_VALUES = bindparam("favored_values", type_=ARRAY(Text))


def select_known_ids() -> CompoundSelect[Any]:
    """Select the collaborations that the viewer has joined, applied to or dismissed."""
    return union_all(
        *(
            select(table.collaboration_id).where(table.member_id == VIEWER_ID)
            for table in (Membership, Application, Dismissal)
        )
    )


def count_best_role_skills() -> ColumnElement[int]:
    """The most skills that the viewer shares with any one role that has a free seat."""
    matrix = Listing.role_skill_ids
    roles = select(func.generate_subscripts(matrix, 1).label("index")).correlate(Listing).subquery()
    role_skill_ids = matrix[roles.c.index : roles.c.index]
    best_count = select(func.max(count_shared_ids(role_skill_ids, VIEWER_SKILL_IDS)))
    # Most listings share fewer than two skills over all roles, and skip the subquery.
    return case(
        {0: 0, 1: 1},
        value=count_shared_ids(Listing.open_skill_ids, VIEWER_SKILL_IDS),
        else_=best_count.select_from(roles).correlate(Listing).scalar_subquery(),
    )


@cache
def build_recommendation_statement(has_cursor: bool) -> Select[Any]:
    fits_goal = (Listing.type == any_(FAVORED_VALUES)) | (Listing.model == any_(FAVORED_VALUES))
    shares_skill = Listing.open_skill_ids.bool_op("&&")(VIEWER_SKILL_IDS)
    shares_interest = Listing.topic_ids.bool_op("&&")(VIEWER_INTEREST_IDS)
    has_free_seat = func.cardinality(Listing.role_skill_ids) > 0
    score = (
        SKILL_POINTS * count_best_role_skills()
        + score_interests_and_location(Listing)
        + award_points(GOAL_POINTS, fits_goal)
    )
    scores = select_scores(Listing, score).where(
        shares_skill | (fits_goal & shares_interest & has_free_seat),
        Listing.owner_id != VIEWER_ID,
        Listing.collaboration_id.not_in(select_known_ids()),
    )
    return select_page(scores, has_cursor)


async def rank_recommendations(db: Transaction, viewer: Member, page: PageRequest) -> RankedPage:
    favored_values = [value for goal in viewer.goals for value in FAVORED_BY_GOAL[goal]]
    parameters = build_viewer_parameters(viewer) | {FAVORED_VALUES.key: favored_values}
    statement = build_recommendation_statement(bool(page.cursor))
    return await fetch_ranked_page(db, statement, parameters, page)
