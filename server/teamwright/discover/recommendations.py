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
from teamwright.collaborations.listing_models import MAX_ROLES, Listing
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
    inline_integer,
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
    # One term per role costs half of what a subquery over the roles does.
    role_counts = (
        case(
            (
                Listing.open_role_count >= index,
                count_shared_ids(Listing.role_skill_ids[index:index], VIEWER_SKILL_IDS),
            )
        )
        for index in map(inline_integer, range(1, MAX_ROLES + 1))
    )
    # Most listings share fewer than two skills over all their roles, which settles the count.
    return case(
        *((inline_integer(count), inline_integer(count)) for count in (0, 1)),
        value=count_shared_ids(Listing.open_skill_ids, VIEWER_SKILL_IDS),
        else_=func.greatest(*role_counts),
    )


@cache
def build_recommendation_statement(has_cursor: bool) -> Select[Any]:
    fits_goal = (Listing.type == any_(FAVORED_VALUES)) | (Listing.model == any_(FAVORED_VALUES))
    shares_skill = Listing.open_skill_ids.bool_op("&&")(VIEWER_SKILL_IDS)
    shares_interest = Listing.topic_ids.bool_op("&&")(VIEWER_INTEREST_IDS)
    has_free_seat = Listing.open_role_count > 0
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
