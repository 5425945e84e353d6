"""Ranks first, then loads one page of cards by id."""

from collections import defaultdict
from types import SimpleNamespace
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from teamwright.collaborations.listing_models import ListingDocument
from teamwright.collaborations.matching import (
    build_match_reasons,
    list_shared_tags,
)
from teamwright.collaborations.models import Collaboration, Role
from teamwright.collaborations.schemas import RoleSummary
from teamwright.context import Transaction
from teamwright.discover.filters import ListingFilters
from teamwright.discover.ranking import RankedPage, rank_listings
from teamwright.discover.recommendations import rank_recommendations
from teamwright.discover.schemas import (
    CollaborationCard,
    Recommendation,
    RecommendedCollaboration,
)
from teamwright.discover.scoring import CURRENT_TIME, build_viewer_parameters
from teamwright.members.models import Member
from teamwright.members.visibility import SUMMARY_COLUMNS, build_member_summary
from teamwright.pagination import Page, PageRequest

# More than the two lines that a card shows.
NEED_EXCERPT_LENGTH = 200

PAGE_IDS = bindparam("collaboration_ids", type_=ARRAY(Uuid))
CARD_ROWS = (
    select(
        ListingDocument.collaboration_id,
        ListingDocument.published_at,
        ListingDocument.open_seats,
        ListingDocument.open_skills.label("skills"),
        func.coalesce(ListingDocument.pro_until > CURRENT_TIME, False).label("is_pro"),
        Collaboration.owner_id,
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
    .join_from(ListingDocument, Collaboration)
    .join(Member)
    .where(ListingDocument.collaboration_id == any_(PAGE_IDS))
)
OPEN_ROLES = (
    select(Role)
    .where(
        Role.collaboration_id == any_(PAGE_IDS),
        Role.deleted_at.is_(None),
        Role.filled < Role.seats,
    )
    .order_by(Role.position)
)


async def load_card_fields(
    db: Transaction, viewer: Member, ranked_page: RankedPage
) -> list[SimpleNamespace]:
    """Return the fields in rank order, without a collaboration that closed since the ranking.

    A namespace is faster to read than a `Row`, and takes the derived fields too.
    """
    scores_by_id = {collaboration_id: score for score, _, collaboration_id in ranked_page.rows}
    parameters = build_viewer_parameters(viewer) | {PAGE_IDS.key: list(scores_by_id)}
    result = await db.execute(CARD_ROWS, parameters)
    names = list(result.keys())
    fields_by_id = {}
    for row in result.all():
        fields = SimpleNamespace(**dict(zip(names, row, strict=True)))
        fields.id = fields.collaboration_id
        fields.owner = build_member_summary(row)
        fields.match_score = scores_by_id[fields.id]
        fields_by_id[fields.id] = fields
    return [fields_by_id[key] for key in scores_by_id if key in fields_by_id]


async def load_open_roles(db: Transaction, collaboration_ids: list[UUID]) -> dict[UUID, list[Role]]:
    roles_by_id = defaultdict(list)
    for role in await db.scalars(OPEN_ROLES, {PAGE_IDS.key: collaboration_ids}):
        roles_by_id[role.collaboration_id].append(role)
    return roles_by_id


def build_card(viewer: Member, fields: SimpleNamespace) -> CollaborationCard:
    return CollaborationCard(
        **vars(fields),
        is_own=fields.owner_id == viewer.id,
        match_reasons=build_match_reasons(viewer, fields, fields.skills),
    )


def build_recommendation(
    viewer: Member, fields: SimpleNamespace, open_roles: list[Role]
) -> Recommendation:
    best_role = max(open_roles, key=lambda role: len(list_shared_tags(role.skills, viewer.skills)))
    return Recommendation(
        id=fields.id,
        role=RoleSummary.model_validate(best_role),
        collaboration=RecommendedCollaboration.model_validate(fields),
        match_score=fields.match_score,
        match_reasons=build_match_reasons(viewer, fields, best_role.skills),
    )


async def list_cards(
    db: Transaction, viewer: Member, filters: ListingFilters, page: PageRequest
) -> Page[CollaborationCard]:
    ranked_page = await rank_listings(db, viewer, filters, page)
    card_fields = await load_card_fields(db, viewer, ranked_page)
    cards = [build_card(viewer, fields) for fields in card_fields]
    return Page[CollaborationCard](items=cards, next_cursor=ranked_page.next_cursor)


async def list_recommendations(
    db: Transaction, viewer: Member, page: PageRequest
) -> Page[Recommendation]:
    ranked_page = await rank_recommendations(db, viewer, page)
    cards = await load_card_fields(db, viewer, ranked_page)
    roles_by_id = await load_open_roles(db, [fields.id for fields in cards])
    items = [
        build_recommendation(viewer, fields, roles_by_id[fields.id])
        for fields in cards
        # The last free seat can fill after the ranking query.
        if fields.id in roles_by_id
    ]
    return Page[Recommendation](items=items, next_cursor=ranked_page.next_cursor)
