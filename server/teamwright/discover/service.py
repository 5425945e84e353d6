"""Ranks first, then loads one page of cards with two more queries."""

from collections import defaultdict
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Row, Uuid, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from teamwright.collaborations.listing_models import Listing
from teamwright.collaborations.matching import (
    compute_match_reasons,
    list_open_skills,
    list_shared_tags,
)
from teamwright.collaborations.models import Collaboration, Role
from teamwright.collaborations.schemas import RoleSummary
from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.discover.filters import ListingFilters
from teamwright.discover.ranking import RankedPage, rank_listings
from teamwright.discover.recommendations import rank_recommendations
from teamwright.discover.schemas import (
    CollaborationCard,
    Recommendation,
    RecommendedCollaboration,
)
from teamwright.members.models import Member
from teamwright.members.visibility import SUMMARY_COLUMNS, build_member_summary
from teamwright.pagination import Page, PageRequest

# More than the two lines that a card shows.
NEED_EXCERPT_LENGTH = 200

PAGE_IDS = bindparam("collaboration_ids", type_=ARRAY(Uuid))
COLLABORATIONS_WITH_OWNERS = (
    select(
        Listing.collaboration_id,
        Listing.published_at,
        Listing.pro_until,
        Collaboration.title,
        Collaboration.type,
        Collaboration.model,
        Collaboration.status,
        func.left(Collaboration.need, NEED_EXCERPT_LENGTH).label("need"),
        Collaboration.topics,
        Collaboration.remote,
        Collaboration.city,
        Collaboration.city_key,
        *SUMMARY_COLUMNS,
    )
    .join_from(Listing, Collaboration)
    .join(Member)
    .where(Listing.collaboration_id == any_(PAGE_IDS))
)
OPEN_ROLES = (
    select(Role.collaboration_id, *(getattr(Role, name) for name in RoleSummary.model_fields))
    .where(
        Role.collaboration_id == any_(PAGE_IDS),
        Role.deleted_at.is_(None),
        Role.filled < Role.seats,
    )
    .order_by(Role.position)
)


class Match(NamedTuple):
    score: int
    # A row of `COLLABORATIONS_WITH_OWNERS`, whose `id` is the owner's.
    collaboration: Row[Any]
    open_roles: list[Row[Any]]


async def load_matches(db: Transaction, ranked_page: RankedPage) -> list[Match]:
    """A collaboration that has closed since the ranking query is left out."""
    scores_by_id = {row.collaboration_id: row.score for row in ranked_page.rows}
    parameters = {PAGE_IDS.key: list(scores_by_id)}
    rows = await db.execute(COLLABORATIONS_WITH_OWNERS, parameters)
    rows_by_id = {row.collaboration_id: row for row in rows.all()}
    roles_by_id: dict[UUID, list[Row[Any]]] = defaultdict(list)
    for role in (await db.execute(OPEN_ROLES, parameters)).all():
        roles_by_id[role.collaboration_id].append(role)
    return [
        Match(score, rows_by_id[collaboration_id], roles_by_id[collaboration_id])
        for collaboration_id, score in scores_by_id.items()
        if collaboration_id in rows_by_id
    ]


def build_collaboration_fields(row: Row[Any]) -> dict[str, Any]:
    return row._asdict() | {"id": row.collaboration_id, "owner": build_member_summary(row)}


def build_card(viewer: Member, match: Match) -> CollaborationCard:
    score, row, roles = match
    return CollaborationCard(
        **build_collaboration_fields(row),
        skills=list_open_skills(roles),
        open_seats=sum(role.seats - role.filled for role in roles),
        is_own=row.id == viewer.id,
        is_pro=row.pro_until is not None and row.pro_until > get_current_time(),
        match_score=score,
        match_reasons=compute_match_reasons(viewer, row, roles),
    )


def build_recommendation(viewer: Member, match: Match) -> Recommendation:
    score, row, roles = match
    best_role = max(roles, key=lambda role: len(list_shared_tags(role.skills, viewer.skills)))
    return Recommendation(
        role=RoleSummary.model_validate(best_role),
        collaboration=RecommendedCollaboration(**build_collaboration_fields(row)),
        match_score=score,
        match_reasons=compute_match_reasons(viewer, row, [best_role]),
    )


async def list_cards(
    db: Transaction, viewer: Member, filters: ListingFilters, page: PageRequest
) -> Page[CollaborationCard]:
    ranked_page = await rank_listings(db, viewer, filters, page)
    cards = [build_card(viewer, match) for match in await load_matches(db, ranked_page)]
    return Page[CollaborationCard](items=cards, next_cursor=ranked_page.next_cursor)


async def list_recommendations(
    db: Transaction, viewer: Member, page: PageRequest
) -> Page[Recommendation]:
    ranked_page = await rank_recommendations(db, viewer, page)
    matches = await load_matches(db, ranked_page)
    # The last free seat can fill after the ranking query.
    items = [build_recommendation(viewer, match) for match in matches if match.open_roles]
    return Page[Recommendation](items=items, next_cursor=ranked_page.next_cursor)
