"""What a member could add to their profile to match more collaborations."""

from typing import Any

from sqlalchemy import BindParameter, Select, SQLColumnExpression, all_, func, select

from teamwright.collaborations.listing_models import Listing
from teamwright.context import Transaction
from teamwright.discover.schemas import MatchAdvice
from teamwright.discover.scoring import (
    VIEWER_ID,
    VIEWER_INTEREST_IDS,
    VIEWER_SKILL_IDS,
    build_viewer_parameters,
    is_visible_to_viewer,
)
from teamwright.members.models import Member
from teamwright.tags.models import Tag

RECENT_LISTING_COUNT = 500
SUGGESTION_COUNT = 3


def select_missing_tags(
    column: SQLColumnExpression[list[int]], known_ids: BindParameter[Any]
) -> Select[tuple[str]]:
    """Select the most frequent tags in `column` of other members' recent listings."""
    recent_listings = (
        select(column.label("tag_ids"))
        .where(is_visible_to_viewer(Listing), Listing.owner_id != VIEWER_ID)
        .order_by(Listing.published_at.desc())
        .limit(RECENT_LISTING_COUNT)
        .subquery()
    )
    uses = select(func.unnest(recent_listings.c.tag_ids).label("tag_id")).subquery()
    return (
        select(Tag.name)
        .join(uses, uses.c.tag_id == Tag.id)
        .where(Tag.id != all_(known_ids))
        .group_by(Tag.id)
        .order_by(func.count().desc(), Tag.id)
        .limit(SUGGESTION_COUNT)
    )


MISSING_SKILLS = select_missing_tags(Listing.open_skill_ids, VIEWER_SKILL_IDS)
MISSING_INTERESTS = select_missing_tags(Listing.topic_ids, VIEWER_INTEREST_IDS)


async def build_match_advice(db: Transaction, viewer: Member) -> MatchAdvice:
    parameters = build_viewer_parameters(viewer)
    return MatchAdvice(
        skills=list(await db.scalars(MISSING_SKILLS, parameters)),
        interests=list(await db.scalars(MISSING_INTERESTS, parameters)),
    )
