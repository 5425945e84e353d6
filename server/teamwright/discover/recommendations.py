"""Ranks each collaboration by its best role for the viewer."""

from functools import cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Select,
    Subquery,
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
from teamwright.collaborations.matching import FAVORED_BY_GOAL, GOAL_POINTS
from teamwright.collaborations.models import Membership
from teamwright.context import Transaction
from teamwright.discover.models import Dismissal
from teamwright.discover.ranking import RankedPage, fetch_ranked_page, select_page
from teamwright.discover.scoring import (
    VIEWER_ID,
    VIEWER_INTEREST_IDS,
    VIEWER_SKILL_IDS,
    build_conditional_points,
    build_score,
    build_viewer_parameters,
    compute_once,
    count_shared_ids,
    inline_integer,
    is_remote_or_same_city,
    is_visible_to_viewer,
)
from teamwright.members.models import Member
from teamwright.pagination import PageRequest

# The types and models that the viewer's goals favor.
FAVORED_VALUES = bindparam("favored_values", type_=ARRAY(Text))


def select_excluded_ids() -> CompoundSelect[Any]:
    """Select the collaborations that the viewer has joined, applied to or dismissed."""
    return union_all(
        *(
            select(table.collaboration_id).where(table.member_id == VIEWER_ID)
            for table in (Membership, Application, Dismissal)
        )
    )


def select_candidates() -> Subquery:
    """Select what each listing shares with the viewer, over all of its roles with a free seat."""
    fits_goal = (Listing.type == any_(FAVORED_VALUES)) | (Listing.model == any_(FAVORED_VALUES))
    return compute_once(
        select(
            Listing.published_at,
            Listing.collaboration_id,
            Listing.open_role_count,
            Listing.role_skill_ids,
            count_shared_ids(Listing.open_skill_ids, VIEWER_SKILL_IDS).label("skill_count"),
            count_shared_ids(Listing.topic_ids, VIEWER_INTEREST_IDS).label("interest_count"),
            is_remote_or_same_city(Listing).label("is_remote_or_same_city"),
            fits_goal.label("fits_goal"),
        ).where(
            is_visible_to_viewer(Listing),
            Listing.open_role_count > 0,
            Listing.owner_id != VIEWER_ID,
            Listing.collaboration_id.not_in(select_excluded_ids()),
        )
    )


def count_best_role_skills(candidates: Subquery) -> ColumnElement[int]:
    """The most skills that the viewer shares with any one role."""
    columns = candidates.columns
    # Nested terms, one per role, cost half of what a subquery over the roles does.
    best_count: ColumnElement[int] = inline_integer(0)
    for index in map(inline_integer, range(MAX_ROLES, 0, -1)):
        role_count = count_shared_ids(columns.role_skill_ids[index:index], VIEWER_SKILL_IDS)
        best_count = case((columns.open_role_count >= index, func.greatest(role_count, best_count)))
    # For most listings, the count over all roles is also the count of one role.
    is_single_role_count = (columns.skill_count <= 1) | (columns.open_role_count == 1)
    return case((is_single_role_count, columns.skill_count), else_=best_count)


@cache
def build_recommendation_statement(has_cursor: bool) -> Select[Any]:
    candidates = select_candidates()
    columns = candidates.columns
    score = build_score(
        count_best_role_skills(candidates), columns.interest_count, columns.is_remote_or_same_city
    ) + build_conditional_points(GOAL_POINTS, columns.fits_goal)
    scores = select(score.label("score"), columns.published_at, columns.collaboration_id).where(
        (columns.skill_count > 0) | (columns.fits_goal & (columns.interest_count > 0))
    )
    return select_page(scores, has_cursor)


async def rank_recommendations(db: Transaction, viewer: Member, page: PageRequest) -> RankedPage:
    favored_values = [value for goal in viewer.goals for value in FAVORED_BY_GOAL[goal]]
    parameters = build_viewer_parameters(viewer) | {FAVORED_VALUES.key: favored_values}
    statement = build_recommendation_statement(bool(page.cursor))
    return await fetch_ranked_page(db, statement, parameters, page)
